import { getWeekday, listDays, WEEKDAYS, type LocalDay } from '../../lib/domain/calendar';
import { JOB_COLORS } from '../../lib/domain/job';
import type { PayRules } from '../../lib/domain/pay-rules';
import type { Shift } from '../../lib/domain/shift';
import { getLocalDay } from '../../lib/domain/time-zone';
import {
  buildJob,
  buildShift,
  createRandom,
  type SampleContext,
  type SampleData,
} from './builders';

const HOUR_MIN = 60;
const STUDIO_NOTES = [
  'Logo revisions',
  'Homepage layout',
  'Call and style guide',
  'Icon set',
  null,
];

export const NURSE_PAY_RULES: PayRules = {
  overtime: {
    multiplierPercent: 150,
    dailyAfterMin: 10 * HOUR_MIN,
    weeklyAfterMin: 38 * HOUR_MIN,
    workweekStart: 1,
  },
  premiums: [
    {
      kind: 'percent',
      amount: 2500,
      weekdays: [...WEEKDAYS],
      startMin: 21 * HOUR_MIN,
      endMin: 6 * HOUR_MIN,
    },
    { kind: 'flat', amount: 300, weekdays: [7], startMin: 0, endMin: 0 },
  ],
  premiumsApplyToOvertime: true,
  autoBreak: { afterMin: 6 * HOUR_MIN, breakMin: 30 },
  rounding: { mode: 'nearest', stepMin: 15 },
};

function listPastDays({ now, timeZone }: SampleContext, dayCount: number): LocalDay[] {
  const today = getLocalDay(now, timeZone);
  return listDays({ startDay: today - dayCount, endDay: today + 1 });
}

function keepFinished(shifts: Shift[], { now }: SampleContext): Shift[] {
  return shifts.filter(({ endUtc }) => endUtc !== null && endUtc <= now);
}

/** Three months of cafe work, tutoring and a design client, with two finished jobs. */
function buildMixedWork(context: SampleContext): SampleData {
  const random = createRandom(7);
  const cafe = buildJob(context, {
    name: 'Cafe',
    limitDailyMin: 6 * HOUR_MIN,
    limitWeeklyMin: 24 * HOUR_MIN,
    lastUsedAt: context.now - 1,
  });
  const tutoring = buildJob(context, {
    name: 'Tutoring',
    colorHex: JOB_COLORS.violet,
    hourlyRateMinor: 3200,
    lastUsedAt: context.now - 2,
  });
  const studio = buildJob(context, {
    name: 'Design studio',
    colorHex: JOB_COLORS.teal,
    hourlyRateMinor: 5500,
    currency: 'USD',
    limitWeeklyMin: 10 * HOUR_MIN,
  });
  const bookshop = buildJob(context, {
    name: 'Bookshop',
    colorHex: JOB_COLORS.blue,
    hourlyRateMinor: 1450,
    archived: true,
  });
  const festival = buildJob(context, {
    name: 'Festival bar',
    colorHex: JOB_COLORS.pink,
    hourlyRateMinor: 1700,
    archived: true,
  });

  const days = listPastDays(context, 92);
  const shifts = days.flatMap((day, index) => {
    const weekday = getWeekday(day);
    const isToday = index === days.length - 1;
    const dayShifts: Shift[] = [];
    if (weekday === 2 || weekday === 4) {
      dayShifts.push(
        buildShift(context, tutoring, {
          day,
          startMin: 8.5 * HOUR_MIN,
          lengthMin: 90 + 30 * (isToday ? 0 : random(2)),
        }),
      );
    }
    if ([1, 3, 4, 6].includes(weekday) && !isToday && random(10) > 0) {
      dayShifts.push(
        buildShift(context, cafe, {
          day,
          startMin: 11 * HOUR_MIN - 4 + random(7),
          lengthMin: 255 + random(120),
          breakMin: 15 + 15 * random(2),
        }),
      );
    }
    if ([2, 3, 5].includes(weekday) && random(5) > 0) {
      dayShifts.push(
        buildShift(context, studio, {
          day,
          startMin: 18 * HOUR_MIN,
          lengthMin: 90 + 15 * random(7),
          note: STUDIO_NOTES[random(STUDIO_NOTES.length)],
        }),
      );
    }
    if (index < 21 && weekday === 7)
      dayShifts.push(
        buildShift(context, bookshop, { day, startMin: 12 * HOUR_MIN, lengthMin: 300 }),
      );
    if (index < 14 && weekday === 6)
      dayShifts.push(
        buildShift(context, festival, {
          day,
          startMin: 20 * HOUR_MIN,
          lengthMin: 390,
          breakMin: 20,
        }),
      );
    return dayShifts;
  });
  return {
    jobs: [cafe, tutoring, studio, bookshop, festival],
    shifts: keepFinished(shifts, context),
  };
}

/** Three months of night shifts with every kind of pay rule. */
function buildNightNurse(context: SampleContext): SampleData {
  const random = createRandom(11);
  const ward = buildJob(context, {
    name: 'Night ward',
    colorHex: JOB_COLORS.indigo,
    hourlyRateMinor: 2450,
    payPeriod: { kind: 'monthly', firstDayOfMonth: 15 },
    payRules: NURSE_PAY_RULES,
  });
  const shifts = listPastDays(context, 92)
    .filter((day) => day % 8 < 4)
    .map((day) =>
      buildShift(context, ward, {
        day,
        startMin: 19.5 * HOUR_MIN + random(10),
        lengthMin: 700 + random(50),
      }),
    );
  return { jobs: [ward], shifts: keepFinished(shifts, context) };
}

/** The largest values that every screen must hold: 50 jobs, long names and long amounts. */
function buildExtremeValues(context: SampleContext): SampleData {
  const colors = Object.values(JOB_COLORS);
  const jobs = Array.from({ length: 50 }, (_, index) =>
    buildJob(context, {
      name: `Internationale Übersetzungsagentur No ${String(index + 1).padStart(2, '0')}`,
      colorHex: colors[index % colors.length],
      hourlyRateMinor: index % 2 === 0 ? 987_654_300 : 12_345,
      currency: ['IDR', 'CAD', 'IDR', 'USD'][index % 4],
      limitMonthlyMin: 744 * HOUR_MIN,
    }),
  );
  const note =
    'Translated the full appendix, then checked every table against the source document twice';
  const shifts = listPastDays(context, 40).flatMap((day) =>
    jobs
      .slice(0, 8)
      .map((job, index) =>
        buildShift(context, job, { day, startMin: 30 * index, lengthMin: 776, breakMin: 25, note }),
      ),
  );
  return { jobs, shifts: keepFinished(shifts, context) };
}

/** Three shifts a day with a break in each. One passes midnight. */
export function buildYears(
  context: SampleContext,
  yearCount: number,
  firstJobRules: PayRules | null = null,
): SampleData {
  const random = createRandom(42);
  const jobs = [
    buildJob(context, {
      name: 'Cafe',
      limitDailyMin: 8 * HOUR_MIN,
      limitWeeklyMin: 40 * HOUR_MIN,
      payRules: firstJobRules,
    }),
    buildJob(context, { name: 'Tutoring', colorHex: JOB_COLORS.violet, hourlyRateMinor: 3225 }),
    buildJob(context, {
      name: 'Bar',
      colorHex: JOB_COLORS.teal,
      hourlyRateMinor: 1875,
      currency: 'USD',
    }),
  ];
  const shifts = listPastDays(context, Math.round(yearCount * 365.25)).flatMap((day) =>
    jobs.map((job, index) =>
      buildShift(context, job, {
        day,
        startMin: (7 + 7 * index) * HOUR_MIN + random(60),
        lengthMin: 120 + random(200),
        breakMin: 5 + random(25),
      }),
    ),
  );
  return { jobs, shifts: keepFinished(shifts, context) };
}

export const SCENARIOS = {
  mixedWork: buildMixedWork,
  nightNurse: buildNightNurse,
  extremeValues: buildExtremeValues,
  tenYears: (context: SampleContext): SampleData => buildYears(context, 10),
};

export type ScenarioName = keyof typeof SCENARIOS;
