import fc from 'fast-check';
import type { Job } from '../../lib/domain/job';
import type { PayRules } from '../../lib/domain/pay-rules';
import type { Shift } from '../../lib/domain/shift';
import { completeShift, createRunningShift } from '../../lib/domain/shift-transitions';
import { BERLIN } from './builders';

export const SEED = 20270114;
export const MINUTE_MS = 60_000;
/** Shortly before clocks change in the northern and the southern hemisphere. */
const FIRST_START_UTC = Date.parse('2024-03-25T00:00:00Z');

export const timeZoneArbitrary = fc.constantFrom(
  BERLIN,
  'America/New_York',
  'America/Santiago',
  'Australia/Lord_Howe',
  'Asia/Kathmandu',
  'Pacific/Kiritimati',
  'UTC',
);

const weekdayArbitrary = fc.constantFrom(1, 2, 3, 4, 5, 6, 7);
const minuteOfDayArbitrary = fc.integer({ min: 0, max: 1439 });

export const payRulesArbitrary = fc.option(
  fc.record({
    overtime: fc.option(
      fc.record({
        multiplierPercent: fc.integer({ min: 101, max: 300 }),
        dailyAfterMin: fc.option(fc.integer({ min: 60, max: 600 })),
        weeklyAfterMin: fc.integer({ min: 300, max: 2400 }),
        workweekStart: weekdayArbitrary,
      }),
    ),
    premiums: fc.array(
      fc.record({
        kind: fc.constantFrom('percent', 'flat'),
        amount: fc.integer({ min: 1, max: 9999 }),
        weekdays: fc.uniqueArray(weekdayArbitrary, { minLength: 1 }),
        startMin: minuteOfDayArbitrary,
        endMin: minuteOfDayArbitrary,
      }),
      { maxLength: 2 },
    ),
    premiumsApplyToOvertime: fc.boolean(),
    autoBreak: fc.constant(null),
    rounding: fc.option(
      fc.record({
        mode: fc.constantFrom('nearest', 'up', 'down'),
        stepMin: fc.constantFrom(5, 6, 10, 15, 30),
      }),
    ),
  }),
  { freq: 3 },
) as fc.Arbitrary<PayRules | null>;

/** Each plan is a gap, then alternating lengths of work and break, in units of `unitMs`. */
export function createShiftPlansArbitrary(unitMs: number) {
  const createLength = (maxHours: number) =>
    fc
      .integer({ min: 1, max: (maxHours * 60 * MINUTE_MS) / unitMs })
      .map((count) => count * unitMs);
  const plan = fc.record({
    gapMs: createLength(30),
    workMs: createLength(20),
    breaks: fc.array(fc.tuple(createLength(2), createLength(8)), { maxLength: 2 }),
  });
  return fc.array(plan, { minLength: 1, maxLength: 12, size: 'max' });
}

/** Lays the plans end to end, so that the shifts never overlap. */
export function layOutShifts(
  job: Job,
  plans: { gapMs: number; workMs: number; breaks: [number, number][] }[],
  timeZone = BERLIN,
): Shift[] {
  let instant = FIRST_START_UTC;
  return plans.map((plan, index) => {
    const running = createRunningShift(`${job.id}-${index}`, job, instant + plan.gapMs, timeZone);
    instant = running.startUtc + plan.workMs;
    const breaks = plan.breaks.map(([breakMs, workMs], breakIndex) => {
      const shiftBreak = {
        id: `${running.id}-${breakIndex}`,
        startUtc: instant,
        endUtc: instant + breakMs,
        isAutomatic: false,
      };
      instant += breakMs + workMs;
      return shiftBreak;
    });
    return completeShift({ ...running, breaks }, instant, timeZone);
  });
}

export function sumValues(values: number[]) {
  return values.reduce((sum, value) => sum + value, 0);
}
