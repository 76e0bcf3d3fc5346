import { openMemoryConnection } from '../../dev/stand-ins/memory-connection';
import migrations from '../../drizzle/migrations.json';
import { openDatabase } from '../../lib/db/database';
import { insertJobs } from '../../lib/db/jobs';
import { NewerSchemaError } from '../../lib/db/migrate';
import { insertShifts, listAllShifts } from '../../lib/db/shifts';
import { createJob, createShift } from '../support/builders';

/** The form in which drizzle-kit changes a column. */
const TABLE_REBUILD = `
  PRAGMA foreign_keys=OFF;
  CREATE TABLE __new_jobs (id text PRIMARY KEY NOT NULL, name text NOT NULL);
  INSERT INTO __new_jobs SELECT id, name FROM jobs;
  DROP TABLE jobs;
  ALTER TABLE __new_jobs RENAME TO jobs;
  PRAGMA foreign_keys=ON;`;

const job = createJob();
const shift = createShift('09:00', '17:00', { job, breaks: [['12:00', '12:30']] });

async function createPopulatedConnection() {
  const connection = await openMemoryConnection();
  await (
    await openDatabase(connection)
  ).runTransaction(async (orm) => {
    await insertJobs(orm, [job]);
    await insertShifts(orm, [shift]);
  });
  return connection;
}

test('a table rebuild keeps the shifts', async () => {
  const database = await openDatabase(await createPopulatedConnection(), [
    ...migrations,
    TABLE_REBUILD,
  ]);
  expect(await database.runQuery(listAllShifts)).toEqual([shift]);
});

test.each([
  ['invalid SQL', 'DELETE FROM breaks; NOT SQL'],
  ['a foreign key violation', 'DELETE FROM jobs'],
])('a migration with %s changes nothing', async (_name, migration) => {
  const connection = await createPopulatedConnection();
  await expect(openDatabase(connection, [...migrations, migration])).rejects.toThrow();
  expect(await (await openDatabase(connection)).runQuery(listAllShifts)).toEqual([shift]);
});

test('a database from a newer version is refused before any write', async () => {
  const connection = await createPopulatedConnection();
  await connection.executeScript('PRAGMA user_version = 99');
  const executeScript = jest.spyOn(connection, 'executeScript');

  await expect(openDatabase(connection)).rejects.toThrow(NewerSchemaError);

  expect(executeScript.mock.calls).toEqual([[expect.stringContaining('busy_timeout')]]);
});

test.each([
  [
    'a second active shift',
    [createShift('18:00', null, { job }), createShift('19:00', null, { job })],
  ],
  ['a shift of no length', [createShift('18:00', '18:00', { job })]],
  ['a shift of over 7 days', [createShift('2027-01-01 09:00', '2027-01-08 09:01', { job })]],
  ['a shift of an unknown job', [createShift('18:00', '19:00')]],
  ['a reversed break', [createShift('18:00', '19:00', { job, breaks: [['18:30', '18:10']] })]],
])('the schema rejects %s', async (_name, shifts) => {
  const database = await openDatabase(await createPopulatedConnection());
  await expect(database.runTransaction((orm) => insertShifts(orm, shifts))).rejects.toThrow(
    /constraint failed/,
  );
});

test('SQL in a note is stored as text', async () => {
  const database = await openDatabase(await createPopulatedConnection());
  const note = `'); DROP TABLE shifts; -- "quoted" \\ 😀\n{"a":1}`;
  await database.runTransaction((orm) =>
    insertShifts(orm, [createShift('18:00', '19:00', { job, note })]),
  );
  expect((await database.runQuery(listAllShifts))[1].note).toBe(note);
});
