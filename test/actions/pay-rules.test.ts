import fc from 'fast-check';
import { loadSampleData } from '../../dev/sample-data/load-sample-data';
import { saveJob } from '../../lib/actions/jobs';
import { planReprice, repriceShifts } from '../../lib/actions/reprice-shifts';
import { saveShift } from '../../lib/actions/save-shift';
import { parseIsoDate } from '../../lib/domain/calendar';
import { EMPTY_PAY_RULES } from '../../lib/domain/pay-rules';
import {
  createShiftPlansArbitrary,
  layOutShifts,
  payRulesArbitrary,
  SEED,
  sumValues,
  timeZoneArbitrary,
} from '../support/arbitraries';
import { createJob, createShift, parseRange, parseTime } from '../support/builders';
import { Phone } from '../support/phone';

const WEEKLY = {
  multiplierPercent: 150,
  dailyAfterMin: null,
  weeklyAfterMin: 2400,
  workweekStart: 1,
};
const DAILY = { ...WEEKLY, dailyAfterMin: 480, weeklyAfterMin: null };
const NIGHT = {
  kind: 'percent',
  amount: 2500,
  weekdays: [1, 2, 3, 4, 5, 6, 7],
  startMin: 1260,
  endMin: 360,
};
const SUNDAY = { kind: 'flat', amount: 300, weekdays: [7], startMin: 0, endMin: 0 };
const AUTO_BREAK = { afterMin: 360, breakMin: 30 };
/** Monday to Friday. */
const FIVE_LONG_DAYS = [4, 5, 6, 7, 8].map((day) => [`${day} 08:00`, `${day} 17:00`]);

/** Saves shifts whose times are given as "4 08:00", on that day of January 2027. */
async function recordShifts(rules, times, breaks = []) {
  const phone = await Phone.launch();
  const job = await phone.addJob({ payRules: { ...EMPTY_PAY_RULES, ...rules } });
  const addMonth = (pair) => pair.map((time) => `2027-01-${time}`);
  for (const pair of times) {
    await phone.run(saveShift, {
      shift: createShift(...addMonth(pair), { job, breaks: breaks.map(addMonth) }),
      original: null,
    });
  }
  return phone;
}

const sumEarnings = (segments) => sumValues(segments.map(({ earningsMinor }) => earningsMinor));

test.each([
  ['weekly overtime', { overtime: WEEKLY }, FIVE_LONG_DAYS, 95_000],
  [
    'weekly and daily overtime',
    { overtime: { ...WEEKLY, dailyAfterMin: 480 } },
    FIVE_LONG_DAYS,
    95_000,
  ],
  [
    'a workweek from Wednesday',
    { overtime: { ...WEEKLY, workweekStart: 3 } },
    FIVE_LONG_DAYS,
    90_000,
  ],
  ['daily overtime across midnight', { overtime: DAILY }, [['4 20:00', '5 08:00']], 28_000],
  [
    'daily overtime over two shifts',
    { overtime: DAILY },
    [
      ['4 06:00', '4 12:00'],
      ['4 14:00', '4 18:00'],
    ],
    22_000,
  ],
  ['a night premium', { premiums: [NIGHT] }, [['4 20:00', '4 23:00']], 7000],
  [
    'a premium on overtime',
    { overtime: DAILY, premiums: [NIGHT] },
    [['4 12:00', '4 23:00']],
    26_000,
  ],
  [
    'a premium that skips overtime',
    { overtime: DAILY, premiums: [NIGHT], premiumsApplyToOvertime: false },
    [['4 12:00', '4 23:00']],
    25_000,
  ],
  ['a flat Sunday premium', { premiums: [SUNDAY] }, [['9 22:00', '10 06:00']], 17_800],
  ['two premiums', { premiums: [NIGHT, SUNDAY] }, [['10 22:00', '10 23:00']], 2800],
  [
    'a window that opened the day before',
    { premiums: [{ ...NIGHT, weekdays: [5] }] },
    [['9 04:00', '9 08:00']],
    9000,
  ],
  [
    'rounding to the nearest 15 minutes',
    { rounding: { mode: 'nearest', stepMin: 15 } },
    [['4 09:00', '4 16:53']],
    16_000,
  ],
  ['rounding down', { rounding: { mode: 'down', stepMin: 15 } }, [['4 09:00', '4 16:59']], 15_500],
  ['rounding up', { rounding: { mode: 'up', stepMin: 6 } }, [['4 09:00', '4 10:01']], 2200],
])('pay with %s', async (_name, rules, times, expectedMinor) => {
  expect(sumEarnings(await (await recordShifts(rules, times)).listSegments())).toBe(expectedMinor);
});

test('a day reported alone keeps its weekly overtime', async () => {
  const phone = await recordShifts({ overtime: WEEKLY }, FIVE_LONG_DAYS);
  expect(sumEarnings(await phone.listSegments(parseRange('2027-01-08')))).toBe(23_000);
});

test('rounding down takes from earlier days so that none goes below zero', async () => {
  const phone = await recordShifts({ rounding: { mode: 'down', stepMin: 30 } }, [
    ['4 22:40', '5 00:05'],
  ]);
  expect((await phone.listSegments()).map(({ earningsMinor }) => earningsMinor)).toEqual([2000, 0]);
});

test('rounding leaves the worked time unchanged', async () => {
  const phone = await recordShifts({ rounding: { mode: 'nearest', stepMin: 15 } }, [
    ['4 09:00', '4 16:53'],
  ]);
  expect(await phone.listSegments()).toMatchObject([{ workedMin: 473 }]);
});

describe('the automatic break', () => {
  test.each([
    ['17:00', [['4 10:00', '4 10:10']], 450],
    ['15:00', [], 360],
    ['15:01', [], 331],
  ])('from 09:00 to %s with breaks %j leaves %i minutes', async (end, breaks, workedMin) => {
    const phone = await recordShifts({ autoBreak: AUTO_BREAK }, [['4 09:00', `4 ${end}`]], breaks);
    expect(await phone.listSegments()).toMatchObject([{ workedMin }]);
  });

  test('is added at Stop, in the middle of the longest stretch', async () => {
    const phone = await Phone.launch({ now: '17:00' });
    const job = await phone.addJob({ payRules: { ...EMPTY_PAY_RULES, autoBreak: AUTO_BREAK } });
    await phone.addShift(job, '09:00', null, { breaks: [['10:00', '10:10']] });
    expect((await phone.stop()).shift.breaks[1]).toMatchObject({
      startUtc: parseTime('13:25'),
      endUtc: parseTime('13:45'),
      isAutomatic: true,
    });
  });
});

describe('after a raise', () => {
  async function giveRaise() {
    const phone = await recordShifts({}, FIVE_LONG_DAYS);
    const [job] = phone.overview.jobs;
    await phone.run(saveJob, { jobId: job.id, details: { ...job, hourlyRateMinor: 2200 } });
    return { phone, request: { jobId: job.id, startDay: parseIsoDate('2027-01-07') } };
  }

  test('past shifts keep their pay', async () => {
    expect(sumEarnings(await (await giveRaise()).phone.listSegments())).toBe(90_000);
  });

  test('the plan gives the count and the difference', async () => {
    const { phone, request } = await giveRaise();
    const { changedShifts, differences } = await phone.runtime.query((scope) =>
      planReprice(scope, request),
    );
    expect([changedShifts.length, differences]).toEqual([
      2,
      [{ currency: 'EUR', amountMinor: 3600 }],
    ]);
  });

  test('only shifts from the chosen day take the new rate', async () => {
    const { phone, request } = await giveRaise();
    await phone.run(repriceShifts, request);
    expect((await phone.listShifts()).map((shift) => shift.rateMinorSnapshot)).toEqual([
      2000, 2000, 2000, 2200, 2200,
    ]);
  });
});

test('a shift’s pay depends on neither the report’s range nor the device’s zone', async () => {
  const sumByShift = (segments) =>
    segments.reduce(
      (totals, { shift, earningsMinor }) => ({
        ...totals,
        [shift.id]: (totals[shift.id] ?? 0) + earningsMinor,
      }),
      {},
    );
  const phone = await Phone.launch();
  await fc.assert(
    fc.asyncProperty(
      payRulesArbitrary,
      createShiftPlansArbitrary(1000),
      timeZoneArbitrary,
      async (payRules, plans, timeZone) => {
        const job = createJob({ hourlyRateMinor: 2347, payRules });
        await phone.changeZone('Europe/Berlin');
        await phone.run(loadSampleData, () => ({ jobs: [job], shifts: layOutShifts(job, plans) }));
        const expected = sumByShift(await phone.listSegments());

        await phone.changeZone(timeZone);
        const daySegments = [];
        for (const day of new Set((await phone.listSegments()).map((segment) => segment.day))) {
          daySegments.push(...(await phone.listSegments({ startDay: day, endDay: day + 1 })));
        }
        expect(sumByShift(daySegments)).toEqual(expected);
      },
    ),
    { seed: SEED, numRuns: 60 },
  );
});
