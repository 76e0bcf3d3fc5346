import { createRandom } from '../../dev/sample-data/builders';
import { deleteShift } from '../../lib/actions/delete-shift';
import { saveJob } from '../../lib/actions/jobs';
import { saveShift } from '../../lib/actions/save-shift';
import { startShift } from '../../lib/actions/start-shift';
import { stopShift } from '../../lib/actions/stop-shift';
import { Phone } from '../support/phone';

// The model counts worked quarter hours one by one, and shares no code with the app.
const SLOT_MIN = 15;
const SLOT_MS = SLOT_MIN * 60_000;
const dateFormats = Object.fromEntries(
  ['Europe/Berlin', 'America/New_York', 'Asia/Kathmandu'].map((timeZone) => [
    timeZone,
    new Intl.DateTimeFormat('sv-SE', { timeZone }),
  ]),
);
const datesBySlot = new Map();

function getPeriodId(period: string, instant: number, { timeZone, settings }) {
  const key = `${timeZone}${instant}`;
  if (!datesBySlot.has(key)) datesBySlot.set(key, dateFormats[timeZone].format(instant));
  const date = datesBySlot.get(key);
  if (period !== 'week') return period === 'day' ? date : date.slice(0, 7);
  return (
    Date.parse(date) - ((new Date(date).getUTCDay() + 7 - settings.weekStart) % 7) * 86_400_000
  );
}

function listWorkedSlots(shifts, untilUtc: number): number[] {
  const slots = new Set<number>();
  for (const { startUtc, endUtc, breaks } of shifts) {
    for (let slot = startUtc; slot < (endUtc ?? untilUtc); slot += SLOT_MS) {
      if (!breaks.some((item) => slot >= item.startUtc && slot < (item.endUtc ?? Infinity)))
        slots.add(slot);
    }
  }
  return [...slots];
}

/** Returns the alerts that are due while the clock advances from `fromUtc` to `toUtc` untouched. */
function listExpectedAlerts(overview, shifts, fromUtc: number, toUtc: number) {
  if (overview.activeShift?.state !== 'running') return [];
  const job = overview.jobs.find(({ id }) => id === overview.activeShift.jobId);
  const limits = [
    [job.id, 'day', job.limitDailyMin],
    [job.id, 'week', job.limitWeeklyMin],
    [job.id, 'month', job.limitMonthlyMin],
    ['all-jobs', 'week', overview.settings.allJobsWeeklyLimitMin],
  ];
  const alerts = [];
  for (const [scope, period, limitMin] of limits) {
    const slots = listWorkedSlots(
      shifts.filter(({ jobId }) => scope === 'all-jobs' || jobId === scope),
      toUtc,
    );
    for (let instant = fromUtc + SLOT_MS; instant <= toUtc; instant += SLOT_MS) {
      const periodId = getPeriodId(period, instant, overview);
      const slotCount = slots.filter(
        (slot) => slot < instant && getPeriodId(period, slot, overview) === periodId,
      ).length;
      if (slotCount * SLOT_MIN === limitMin) alerts.push(`${scope}:${period}@${instant}`);
    }
  }
  return alerts.sort();
}

function performRandomStep(phone: Phone, shifts, random) {
  const pick = (items) => items[random(items.length)];
  const pickLimit = (maxSlotCount: number) =>
    random(4) === 0 ? null : (1 + random(maxSlotCount)) * SLOT_MIN;
  const { activeShift, jobs } = phone.overview;
  const job = pick(jobs);
  const stop = { shiftId: activeShift?.id, endUtc: phone.services.clock.getNow() };
  const anyStateSteps = [
    () => phone.execute(startShift, { jobId: job.id, stop }),
    () => phone.execute(startShift, { jobId: job.id, stop }),
    () =>
      phone.run(saveJob, {
        jobId: job.id,
        details: {
          ...job,
          limitDailyMin: pickLimit(32),
          limitWeeklyMin: pickLimit(120),
          limitMonthlyMin: pickLimit(300),
        },
      }),
    () => phone.setSettings({ allJobsWeeklyLimitMin: pickLimit(200), weekStart: pick([1, 7]) }),
    () => phone.changeZone(pick(Object.keys(dateFormats))),
    () => phone.execute(deleteShift, pick(shifts)?.id ?? 'none'),
  ];
  const activeSteps = [
    () => phone.takeBreak(),
    () => phone.resume(),
    () => phone.sendCommand('resume::'),
    () => phone.execute(stopShift, stop),
    () =>
      phone.execute(saveShift, {
        shift: { ...activeShift, startUtc: activeShift.startUtc - 2 * SLOT_MS },
        original: activeShift,
        previousShift: 'keep',
      }),
  ];
  return pick(activeShift ? [...anyStateSteps, ...activeSteps] : anyStateSteps)();
}

test.each([11, 12, 13])(
  'alerts fire exactly at the crossings that the model finds (seed %i)',
  async (seed) => {
    const random = createRandom(seed * 7919);
    const phone = await Phone.launch({ now: '2027-03-10 09:00' });
    await phone.setSettings({ firstLaunchUtc: Date.UTC(2100, 0) });
    for (const name of ['Cafe', 'Bar']) await phone.addJob({ name, limitDailyMin: 240 });

    for (let step = 0; step < 200; step++) {
      await performRandomStep(phone, await phone.listShifts(), random);
      const fromUtc = phone.services.clock.getNow();
      const toUtc = fromUtc + random(40) * SLOT_MS;
      const expected = listExpectedAlerts(phone.overview, await phone.listShifts(), fromUtc, toUtc);
      const earlierCount = phone.listFiredAlerts().length;

      const isKilled = random(3) === 0;
      if (isKilled) phone.kill();
      await phone.advanceMs(toUtc - fromUtc);
      if (isKilled) await phone.relaunch();

      const fired = phone
        .listFiredAlerts()
        .slice(earlierCount)
        .map(({ id, atMs }) => `${id.split(':').slice(1, 3).join(':')}@${atMs}`);
      expect(fired.sort()).toEqual(expected);
    }
    expect(phone.listFiredAlerts().length).toBeGreaterThan(10);
  },
);
