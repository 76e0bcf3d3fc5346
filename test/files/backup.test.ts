import fc from 'fast-check';
import { loadSampleData } from '../../dev/sample-data/load-sample-data';
import { isBackupDue, shareBackup } from '../../lib/actions/backup';
import { loadRestorePreview, restoreBackup } from '../../lib/actions/restore-backup';
import { readBackup } from '../../lib/backup/read-backup';
import { FileProblem } from '../../lib/import/file-text';
import {
  createShiftPlansArbitrary,
  layOutShifts,
  payRulesArbitrary,
  SEED,
  timeZoneArbitrary,
} from '../support/arbitraries';
import { createJob, parseTime } from '../support/builders';
import { openContent, readFixture } from '../support/import-csv';
import { Phone } from '../support/phone';

const RECORD_TABLES = ['jobs', 'shifts', 'breaks'];
const VERSION_1_TEXT = readFixture('backup-version-1.json').toString();

async function createBackupText(phone: Phone) {
  await shareBackup(phone.runtime);
  return phone.services.files.sharedTexts.pop().text;
}

async function restore(phone: Phone, text: string, request = {}) {
  return phone.execute(restoreBackup, {
    backup: await readBackup(text),
    shouldKeepMissing: true,
    ...request,
  });
}

test('backup then restore is the identity', async () => {
  const readState = async (phone: Phone) => {
    const { weekStart, allJobsWeeklyLimitMin, reminderAfterMin, exportSenderName } =
      phone.overview.settings;
    return [
      phone.overview.jobs,
      await phone.listShifts(),
      weekStart,
      allJobsWeeklyLimitMin,
      reminderAfterMin,
      exportSenderName,
    ];
  };
  const preferencesArbitrary = fc.record({
    weekStart: fc.constantFrom(1, 7),
    allJobsWeeklyLimitMin: fc.option(fc.integer({ min: 15, max: 4000 })),
    reminderAfterMin: fc.option(fc.constant(480)),
    exportSenderName: fc.string(),
  });
  await fc.assert(
    fc.asyncProperty(
      payRulesArbitrary,
      createShiftPlansArbitrary(1),
      fc.string({ unit: 'grapheme', minLength: 1 }),
      preferencesArbitrary,
      timeZoneArbitrary,
      fc.boolean(),
      async (payRules, plans, note, preferences, timeZone, archived) => {
        const [source, target] = [await Phone.launch(), await Phone.launch()];
        const job = createJob({
          payRules,
          archived,
          limitWeeklyMin: 1200,
          payPeriod: { kind: 'biweekly', anchorDay: 20_000 },
        });
        await source.run(loadSampleData, () => ({
          jobs: [job],
          shifts: layOutShifts(job, plans, timeZone).map((shift) => ({ ...shift, note })),
        }));
        await source.setSettings(preferences);
        await restore(target, await createBackupText(source));
        expect(await readState(target)).toEqual(await readState(source));
      },
    ),
    { seed: SEED, numRuns: 50 },
  );
});

test('a version 1 file restores', async () => {
  const phone = await Phone.launch();
  await restore(phone, VERSION_1_TEXT);
  expect(await phone.listSegments()).toMatchObject([
    { workedMin: 510, earningsMinor: 17_500 },
    { workedMin: 60, earningsMinor: 2000 },
  ]);
});

test('a backup holds no trial date or entitlement', async () => {
  expect(await createBackupText(await Phone.launch())).not.toMatch(
    /firstLaunch|trial|entitlement/i,
  );
});

test('a restore works in read-only mode and leaves it read-only', async () => {
  const phone = await Phone.launch();
  await phone.endTrial();
  expect(await restore(phone, VERSION_1_TEXT)).toMatchObject({ ok: true });
  expect(phone.widget.state).toBe('expired');
});

test('a restore accepts shifts that are ahead of the clock', async () => {
  expect(
    await restore(await Phone.launch({ now: '2020-01-01 09:00' }), VERSION_1_TEXT),
  ).toMatchObject({ ok: true });
});

test.each([
  ['cut off', (text) => text.slice(0, -40), 'backupCutOff'],
  ['from another app', () => '{"entries":[]}', 'notBackup'],
  ['from a newer version', (text) => text.replace('"version":1', '"version":2'), 'newerBackup'],
  ['with an unknown currency', (text) => text.replace('"EUR"', '"XXX"'), 'damagedBackup'],
  ['with an unknown zone', (text) => text.replace('Europe/Berlin', 'Nowhere'), 'damagedBackup'],
  [
    'with a shift of an unknown job',
    (text) => text.replace('"jobId":"cafe"', '"jobId":"other"'),
    'damagedBackup',
  ],
  [
    'with a repeated id',
    (text) => text.replace('"id":"shift-2"', '"id":"shift-1"'),
    'damagedBackup',
  ],
  [
    'with overlapping shifts',
    (text) => text.replace('"startUtc":1799136000000', '"startUtc":1799060000000'),
    'damagedBackup',
  ],
  [
    'with a state that contradicts the end',
    (text) => text.replace('"completed"', '"running"'),
    'damagedBackup',
  ],
])('a file %s is refused', async (_name, damage, code) => {
  await expect(openContent(damage(VERSION_1_TEXT))).rejects.toMatchObject({ code });
});

test('a corrupted backup is refused or restores whole', async () => {
  const phone = await Phone.launch();
  await fc.assert(
    fc.asyncProperty(
      fc.nat(VERSION_1_TEXT.length),
      fc.nat(12),
      fc.string({ maxLength: 2 }),
      async (index, removedCount, insertion) => {
        const text =
          VERSION_1_TEXT.slice(0, index) + insertion + VERSION_1_TEXT.slice(index + removedCount);
        return restore(phone, text, { shouldKeepMissing: false }).then(
          ({ ok }) => ok,
          (error) => error instanceof FileProblem,
        );
      },
    ),
    { seed: SEED, numRuns: 1000 },
  );
});

describe('with shifts that the backup lacks', () => {
  let phone: Phone;
  beforeEach(async () => {
    phone = await Phone.launch();
    const cafe = await phone.addJob({ name: 'CAFE' });
    await phone.addShift(cafe, '2027-01-04 10:00', '2027-01-04 11:00');
    await phone.addShift(cafe, '2027-01-12 10:00', '2027-01-12 11:00');
    await phone.addShift(
      await phone.addJob({ name: 'Bar' }),
      '2027-01-13 10:00',
      '2027-01-13 11:00',
    );
  });

  test('the preview counts the ones that can and cannot be kept', async () => {
    const backup = await readBackup(VERSION_1_TEXT);
    expect(await phone.runtime.query((scope) => loadRestorePreview(scope, backup))).toMatchObject({
      missingShiftCount: 2,
      conflictCount: 1,
    });
  });

  test.each([
    [true, ['Cafe', 'Bar'], 4],
    [false, ['Cafe'], 2],
  ])(
    'shouldKeepMissing %s leaves the jobs %j and %i shifts',
    async (shouldKeepMissing, jobNames, shiftCount) => {
      await restore(phone, VERSION_1_TEXT, { shouldKeepMissing });
      expect([
        phone.overview.jobs.map(({ name }) => name),
        (await phone.listShifts()).length,
      ]).toEqual([jobNames, shiftCount]);
    },
  );
});

test('a restore waits for the active shift to be stopped', async () => {
  const phone = await Phone.launch();
  await phone.start(await phone.addJob());
  const tablesBefore = await phone.dumpTables(RECORD_TABLES);
  expect(await restore(phone, VERSION_1_TEXT)).toMatchObject({ error: { code: 'shiftActive' } });
  expect(await phone.dumpTables(RECORD_TABLES)).toEqual(tablesBefore);
});

test('a shift that was active in the backup ends at the given time', async () => {
  const [source, target] = [await Phone.launch(), await Phone.launch({ now: '18:00' })];
  await source.start(await source.addJob());
  await restore(target, await createBackupText(source), { openShiftEndUtc: parseTime('17:00') });
  expect(await target.listShifts()).toMatchObject([
    { state: 'completed', endUtc: parseTime('17:00') },
  ]);
});

test.each([
  ['2027-02-13 09:59', false],
  ['2027-02-13 10:00', true],
])('with a shift on 14 January at 10:00, a backup is due on %s: %s', async (time, expected) => {
  const phone = await Phone.launch();
  await phone.addShift(await phone.addJob(), '10:00', '11:00');
  await phone.setTime(time);
  expect(await phone.runtime.query(isBackupDue)).toBe(expected);
});
