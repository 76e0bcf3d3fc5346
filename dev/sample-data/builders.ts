import { applyAutoBreak } from '../../lib/domain/auto-break';
import type { LocalDay } from '../../lib/domain/calendar';
import { JOB_COLORS, type Job } from '../../lib/domain/job';
import type { Shift } from '../../lib/domain/shift';
import { completeShift, createRunningShift } from '../../lib/domain/shift-transitions';
import { MINUTE_MS } from '../../lib/domain/time';
import { resolveLocalTime, type TimeContext } from '../../lib/domain/time-zone';

export interface SampleContext extends TimeContext {
  createId(): string;
}

export interface SampleData {
  jobs: Job[];
  shifts: Shift[];
}

export interface ShiftPlan {
  day: LocalDay;
  startMin: number;
  lengthMin: number;
  breakMin?: number;
  note?: string | null;
}

/** Returns an integer from 0 to `count` - 1. */
export type RandomInteger = (count: number) => number;

/** A Park–Miller generator, so that the same seed gives the same data everywhere. */
export function createRandom(seed: number): RandomInteger {
  let state = seed;
  return (count) => {
    state = (state * 48_271) % 2_147_483_647;
    return Math.floor((state / 2_147_483_647) * count);
  };
}

export function buildJob(
  { createId, now }: SampleContext,
  fields: Partial<Job> & Pick<Job, 'name'>,
): Job {
  return {
    id: createId(),
    colorHex: JOB_COLORS.amber,
    hourlyRateMinor: 2000,
    currency: 'EUR',
    limitDailyMin: null,
    limitWeeklyMin: null,
    limitMonthlyMin: null,
    payRules: null,
    payPeriod: null,
    archived: false,
    createdAt: now,
    lastUsedAt: null,
    ...fields,
  };
}

export function buildShift(
  { createId, timeZone }: SampleContext,
  job: Job,
  { day, startMin, lengthMin, breakMin, note = null }: ShiftPlan,
): Shift {
  const startUtc = resolveLocalTime(day, startMin, timeZone);
  const breakStartUtc = startUtc + Math.floor(lengthMin / 10) * 5 * MINUTE_MS;
  const breaks = breakMin
    ? [
        {
          id: createId(),
          startUtc: breakStartUtc,
          endUtc: breakStartUtc + breakMin * MINUTE_MS,
          isAutomatic: false,
        },
      ]
    : [];
  const running = { ...createRunningShift(createId(), job, startUtc, timeZone), breaks, note };
  return applyAutoBreak(
    completeShift(running, startUtc + lengthMin * MINUTE_MS, timeZone),
    createId,
  );
}
