import { deleteAllData } from '../../lib/actions/delete-all-data';
import { deleteShift } from '../../lib/actions/delete-shift';
import { archiveJob, deleteJob, saveJob } from '../../lib/actions/jobs';
import { saveShift } from '../../lib/actions/save-shift';
import { stopShift } from '../../lib/actions/stop-shift';
import { findActiveLimit, findReachedLimit } from '../../lib/domain/overview';
import { createShift, parseTime } from '../support/builders';
import { Phone } from '../support/phone';

const HOUR_MIN = 60;
const listFiredTimes = (phone: Phone) => phone.listFiredAlerts().map(({ atMs }) => atMs);

async function startWithLimits(limits, now = '09:00') {
  const phone = await Phone.launch({ now });
  const job = await phone.addJob(limits);
  return { phone, job, shift: await phone.start(job) };
}

test('a period that resets first moves the alert into the next period', async () => {
  const phone = await Phone.launch({ now: '23:00' });
  const job = await phone.addJob({ limitDailyMin: 8 * HOUR_MIN });
  await phone.addShift(job, '09:00', '15:00');
  await phone.start(job);
  phone.kill();

  await phone.setTime('2027-01-15 12:00');

  expect(listFiredTimes(phone)).toEqual([parseTime('2027-01-15 08:00')]);
});

describe('with the daily limit passed and 2 hours of the weekly one left', () => {
  let phone: Phone;
  beforeEach(async () => {
    phone = await Phone.launch({ now: '12:00' });
    const job = await phone.addJob({ limitDailyMin: 2 * HOUR_MIN, limitWeeklyMin: 5 * HOUR_MIN });
    await phone.addShift(job, '08:00', '11:00');
    await phone.start(job);
  });

  test('the daily limit is reported as reached', () => {
    expect(findReachedLimit(phone.overview)).toMatchObject({ period: 'day' });
  });

  test('the weekly alert comes in 2 hours', () => {
    expect(phone.listScheduledAlertTimes()[0]).toBe(parseTime('14:00'));
  });
});

test('a break postpones the alert by its length', async () => {
  const { phone } = await startWithLimits({ limitDailyMin: 15 });
  await phone.setTime('09:10');
  await phone.takeBreak();
  await phone.setTime('09:40');
  await phone.resume();

  await phone.setTime('20:00');

  expect(listFiredTimes(phone)).toEqual([parseTime('09:45')]);
});

test('correcting a forgotten shift re-arms the alert', async () => {
  const { phone, job, shift } = await startWithLimits({ limitWeeklyMin: 10 * HOUR_MIN });
  await phone.setTime('2027-01-15 09:00');
  await phone.run(stopShift, { shiftId: shift.id, endUtc: parseTime('13:00') });
  await phone.start(job);

  await phone.setTime('2027-01-15 16:00');

  expect(listFiredTimes(phone)).toEqual([parseTime('19:00'), parseTime('2027-01-15 15:00')]);
});

test('moving the start earlier moves the alert', async () => {
  const { phone, shift } = await startWithLimits({ limitDailyMin: 4 * HOUR_MIN });
  await phone.run(saveShift, {
    shift: { ...shift, startUtc: parseTime('08:30') },
    original: shift,
  });
  expect(phone.listScheduledAlertTimes()[0]).toBe(parseTime('12:30'));
});

test('raising a reached limit re-arms the alert', async () => {
  const { phone, job } = await startWithLimits({ limitDailyMin: HOUR_MIN });
  await phone.setTime('10:30');
  await phone.run(saveJob, { jobId: job.id, details: { ...job, limitDailyMin: 2 * HOUR_MIN } });
  expect(phone.listScheduledAlertTimes()[0]).toBe(parseTime('11:00'));
});

test('a restart after the alert does not repeat it', async () => {
  const { phone } = await startWithLimits({ limitDailyMin: HOUR_MIN });
  await phone.setTime('10:30');
  await phone.relaunch();
  await phone.setTime('20:00');
  expect(listFiredTimes(phone)).toEqual([parseTime('10:00')]);
});

test('a fired alert is recorded with its time', async () => {
  const { phone } = await startWithLimits({ limitDailyMin: HOUR_MIN });
  await phone.setTime('10:30');
  await phone.stop();
  const rows = await phone.services.connection.queryRows(
    'select period, period_key, fired_at from limit_alerts',
    [],
  );
  expect(rows).toEqual([['day', '2027-01-14', parseTime('10:00')]]);
});

test.each([
  ['stopping', ({ phone }) => phone.stop()],
  ['a widget Break', ({ phone }) => phone.pressWidgetButton('Break')],
  ['deleting the shift', ({ phone, shift }) => phone.run(deleteShift, shift.id)],
  ['deleting the job', ({ phone, job }) => phone.run(deleteJob, job.id)],
  [
    'archiving the job',
    ({ phone, job, shift }) =>
      phone.run(archiveJob, { jobId: job.id, stop: { shiftId: shift.id } }),
  ],
  [
    'removing the limit',
    ({ phone, job }) =>
      phone.run(saveJob, { jobId: job.id, details: { ...job, limitDailyMin: null } }),
  ],
  ['deleting all data', ({ phone }) => deleteAllData(phone.runtime)],
])('%s cancels every alert', async (_name, performStep) => {
  const fixture = await startWithLimits({ limitDailyMin: HOUR_MIN });
  await fixture.phone.setTime('09:30');
  await performStep(fixture);
  expect(fixture.phone.listScheduledAlertTimes()).toEqual([]);
});

test('a changed week start moves the alert', async () => {
  const phone = await Phone.launch({ now: '2027-01-11 09:00' });
  const job = await phone.addJob({ limitWeeklyMin: 10 * HOUR_MIN });
  await phone.addShift(job, '2027-01-10 09:00', '2027-01-10 17:00');
  await phone.start(job);
  await phone.setSettings({ weekStart: 7 });
  expect(phone.listScheduledAlertTimes()[0]).toBe(parseTime('2027-01-11 11:00'));
});

test('a zone change moves the alert with the day', async () => {
  const { phone } = await startWithLimits({ limitDailyMin: 4 * HOUR_MIN }, '18:00');
  await phone.changeZone('Asia/Dubai');
  expect(phone.listScheduledAlertTimes()[0]).toBe(parseTime('2027-01-15 04:00', 'Asia/Dubai'));
});

test('the running card gets the limit with the least time left', async () => {
  const { phone } = await startWithLimits({
    limitDailyMin: 8 * HOUR_MIN,
    limitMonthlyMin: 3 * HOUR_MIN,
  });
  expect(findActiveLimit(phone.overview, parseTime('10:00'))).toMatchObject({
    period: 'month',
    remainingMs: 2 * 3_600_000,
  });
});

test('the limit across all jobs counts shared time once', async () => {
  const phone = await Phone.launch({ now: '12:00' });
  const [cafe, bar] = [await phone.addJob(), await phone.addJob({ name: 'Bar' })];
  await phone.addShift(cafe, '06:00', '09:00');
  await phone.addShift(bar, '08:00', '10:00');
  await phone.setSettings({ allJobsWeeklyLimitMin: 5 * HOUR_MIN });
  await phone.start(bar);
  expect(phone.listScheduledAlertTimes()[0]).toBe(parseTime('13:00'));
});

test('a manual shift that passes an earlier week’s limit reports it', async () => {
  const phone = await Phone.launch();
  const job = await phone.addJob({ limitWeeklyMin: 10 * HOUR_MIN });
  await phone.addShift(job, '2026-12-07 09:00', '2026-12-07 17:00');
  const outcome = await phone.run(saveShift, {
    shift: createShift('2026-12-09 09:00', '2026-12-09 12:00', { job }),
    original: null,
  });
  expect(outcome.exceededLimit).toMatchObject({ period: 'week', remainingMs: -3_600_000 });
});

describe('a faulty notifier', () => {
  test.each([
    ['throws', () => Promise.reject(new Error('unavailable'))],
    ['never answers', () => new Promise(() => {})],
  ])('that %s does not block or undo an action', async (_name, fault) => {
    const phone = await Phone.launch();
    const job = await phone.addJob({ limitDailyMin: HOUR_MIN });
    Object.assign(phone.services.notifier, { schedule: fault, cancel: fault });
    await phone.start(job);
    await phone.setTime('09:30');
    await phone.stop();
    expect(await phone.listShifts()).toMatchObject([{ state: 'completed' }]);
  });

  test('gets a failed cancellation again at the next foreground', async () => {
    const { phone } = await startWithLimits({ limitDailyMin: HOUR_MIN });
    const cancel = jest
      .spyOn(phone.services.notifier, 'cancel')
      .mockRejectedValue(new Error('unavailable'));
    await phone.takeBreak();
    cancel.mockRestore();
    await phone.enterForeground();
    expect(phone.listScheduledAlertTimes()).toEqual([]);
  });
});

describe('the "Still working?" reminder', () => {
  test.each([
    [14 * HOUR_MIN, parseTime('23:00')],
    [8 * HOUR_MIN, parseTime('17:00')],
    [null, undefined],
  ])('with reminderAfterMin %s is due at %s', async (reminderAfterMin, expected) => {
    const { phone } = await startWithLimits({});
    await phone.setSettings({ reminderAfterMin });
    expect(phone.services.notifier.scheduled.get('still-working')?.atMs).toBe(expected);
  });

  test('is cancelled by Stop', async () => {
    const { phone } = await startWithLimits({});
    await phone.stop();
    expect(phone.services.notifier.scheduled.size).toBe(0);
  });
});
