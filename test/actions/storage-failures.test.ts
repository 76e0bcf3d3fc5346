import { loadBackup } from '../../lib/actions/backup';
import { resumeShift, startBreak } from '../../lib/actions/break-shift';
import { continueShift } from '../../lib/actions/continue-shift';
import { deleteShift } from '../../lib/actions/delete-shift';
import { importShifts } from '../../lib/actions/import-shifts';
import { archiveJob, deleteJob, saveJob, unarchiveJob } from '../../lib/actions/jobs';
import { repriceShifts } from '../../lib/actions/reprice-shifts';
import { restoreBackup } from '../../lib/actions/restore-backup';
import { saveShift } from '../../lib/actions/save-shift';
import { deleteAllRecords, saveSettings } from '../../lib/actions/settings';
import { startShift } from '../../lib/actions/start-shift';
import { stopShift } from '../../lib/actions/stop-shift';
import { undoAction } from '../../lib/actions/undo';
import { createJob, createShift, parseTime } from '../support/builders';
import { parseCsv } from '../support/import-csv';
import { Phone } from '../support/phone';

async function prepareFixture() {
  const phone = await Phone.launch({ now: '12:00' });
  const cafe = await phone.addJob();
  const bar = await phone.addJob({ name: 'Bar' });
  const past = await phone.addShift(cafe, '06:00', '09:00', { breaks: [['07:00', '07:10']] });
  const addActiveShift = (breaks = []) => phone.addShift(cafe, '10:00', null, { breaks });
  return { phone, cafe, bar, past, addActiveShift };
}

/** Each returns the action and its input, after any preparation. */
const CASES = {
  startShift: async ({ cafe }) => [startShift, { jobId: cafe.id }],
  'startShift with a switch': async ({ bar, addActiveShift }) => [
    startShift,
    { jobId: bar.id, stop: { shiftId: (await addActiveShift()).id } },
  ],
  startBreak: async ({ addActiveShift }) => [startBreak, (await addActiveShift()).id],
  resumeShift: async ({ addActiveShift }) => [
    resumeShift,
    (await addActiveShift([['11:00', null]])).id,
  ],
  stopShift: async ({ addActiveShift }) => [
    stopShift,
    { shiftId: (await addActiveShift([['11:00', null]])).id },
  ],
  'saveShift for a new shift': async ({ bar }) => [
    saveShift,
    {
      shift: createShift('09:00', '11:00', { job: bar, breaks: [['10:00', '10:10']] }),
      original: null,
    },
  ],
  'saveShift that shortens the previous shift': async ({ addActiveShift }) => {
    const original = await addActiveShift();
    return [
      saveShift,
      { shift: { ...original, startUtc: parseTime('08:00') }, original, previousShift: 'shorten' },
    ];
  },
  deleteShift: async ({ past }) => [deleteShift, past.id],
  continueShift: async ({ past }) => [continueShift, past.id],
  undoAction: async ({ phone, past }) => [undoAction, await phone.run(deleteShift, past.id)],
  'saveJob for a new job': async () => [
    saveJob,
    { jobId: null, details: createJob({ name: 'Shop' }) },
  ],
  saveJob: async ({ cafe }) => [saveJob, { jobId: cafe.id, details: { ...cafe, name: 'Renamed' } }],
  archiveJob: async ({ cafe, addActiveShift }) => [
    archiveJob,
    { jobId: cafe.id, stop: { shiftId: (await addActiveShift()).id } },
  ],
  unarchiveJob: async ({ phone }) => [
    unarchiveJob,
    (await phone.addJob({ name: 'Old', archived: true })).id,
  ],
  deleteJob: async ({ cafe }) => [deleteJob, cafe.id],
  repriceShifts: async ({ phone, cafe }) => {
    await phone.run(saveJob, { jobId: cafe.id, details: { ...cafe, hourlyRateMinor: 2500 } });
    return [repriceShifts, { jobId: cafe.id, startDay: 0 }];
  },
  saveSettings: async () => [saveSettings, { weekStart: 7 }],
  deleteAllRecords: async () => [deleteAllRecords, 1],
  importShifts: async () => [
    importShifts,
    { file: await parseCsv('Date,Job,Start,End,Break\n2025-03-17,Shop,09:00,17:00,30') },
  ],
  restoreBackup: async ({ phone }) => [
    restoreBackup,
    { backup: await phone.runtime.query(loadBackup), shouldKeepMissing: true },
  ],
};

test.each(Object.keys(CASES))('a failure at any statement of %s changes nothing', async (name) => {
  const fixture = await prepareFixture();
  const { phone } = fixture;
  const [action, input] = await CASES[name](fixture);
  const tablesBefore = await phone.dumpTables();

  let failedRunCount = 0;
  for (; ; failedRunCount++) {
    let remainingCount = failedRunCount;
    phone.services.connection.beforeStatement = () => {
      if (remainingCount-- === 0) throw new Error('disk I/O error');
    };
    const result = await phone.execute(action, input);
    phone.repairStorage();
    if (result.ok) break;
    expect(result.error).toEqual({ code: 'storage' });
    expect(await phone.dumpTables()).toEqual(tablesBefore);
  }
  expect(failedRunCount).toBeGreaterThan(5);
});

test('a briefly locked database is retried', async () => {
  const { phone, cafe } = await prepareFixture();
  let lockedCount = 2;
  phone.services.connection.beforeStatement = (sql) => {
    if (sql.startsWith('BEGIN') && lockedCount-- > 0) throw new Error('database is locked');
  };
  expect(await phone.execute(startShift, { jobId: cafe.id })).toMatchObject({ ok: true });
});

test('a database that stays locked gives a storage error', async () => {
  const { phone, cafe } = await prepareFixture();
  phone.failStatements(/^BEGIN/, 'database is locked');
  expect(await phone.execute(startShift, { jobId: cafe.id })).toEqual({
    ok: false,
    error: { code: 'storage' },
  });
});

test('a failure after the commit is reported and keeps the commit', async () => {
  const { phone, cafe } = await prepareFixture();
  phone.services.connection.beforeStatement = (sql) => {
    if (sql === 'COMMIT') phone.failStatements(/select/);
  };

  await phone.start(cafe);
  phone.repairStorage();

  expect(phone.runtime.store.getState().loadError).toBe('storage');
  expect((await phone.listShifts()).at(-1).state).toBe('running');
});
