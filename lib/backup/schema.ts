import { z } from 'zod/mini';
import { WEEKDAYS } from '../domain/calendar';
import { isCurrencyCode } from '../domain/currencies';
import { LIMIT_BOUNDS_MIN, type Job } from '../domain/job';
import type { PayPeriod } from '../domain/pay-period';
import {
  PAY_RULE_BOUNDS,
  ROUNDING_MODES,
  ROUNDING_STEPS_MIN,
  type PayRules,
} from '../domain/pay-rules';
import type { Preferences } from '../domain/settings';
import { SHIFT_STATES, type Shift } from '../domain/shift';
import { MINUTES_PER_DAY } from '../domain/time';

export const BACKUP_FORMAT = 'hourwick-backup';
export const BACKUP_VERSION = 1;

export interface Backup {
  createdAt: number;
  preferences: Preferences;
  jobs: Job[];
  shifts: Shift[];
}

function createIntegerSchema({ min, max }: { min: number; max: number }): z.ZodMiniType<number> {
  return z.int().check(z.gte(min), z.lte(max));
}

/** The file omits null and false values to stay small. */
function defaultToNull<T>(schema: z.ZodMiniType<T>): z.ZodMiniType<T | null> {
  return z._default(z.nullable(schema), null);
}

const flag = z._default(z.boolean(), false);
const id = z.string().check(z.regex(/^[\w-]{1,64}$/));
const instant = createIntegerSchema({ min: Date.UTC(1900, 0, 2), max: Date.UTC(4000, 0) });
const offsetMin = createIntegerSchema({ min: -MINUTES_PER_DAY, max: MINUTES_PER_DAY });
const minuteOfDay = createIntegerSchema({ min: 0, max: MINUTES_PER_DAY - 1 });
const amountMinor = createIntegerSchema({ min: 0, max: 1e10 });
const currency = z.string().check(z.refine(isCurrencyCode));
const limitMin = defaultToNull(createIntegerSchema(LIMIT_BOUNDS_MIN));
const weekday = z.literal(WEEKDAYS);

const payRules: z.ZodMiniType<PayRules> = z.object({
  overtime: defaultToNull(
    z.object({
      multiplierPercent: createIntegerSchema(PAY_RULE_BOUNDS.multiplierPercent),
      dailyAfterMin: defaultToNull(createIntegerSchema(PAY_RULE_BOUNDS.dailyAfterMin)),
      weeklyAfterMin: defaultToNull(createIntegerSchema(PAY_RULE_BOUNDS.weeklyAfterMin)),
      workweekStart: weekday,
    }),
  ),
  premiums: z.array(
    z.object({
      kind: z.enum(['percent', 'flat']),
      amount: amountMinor,
      weekdays: z.array(weekday),
      startMin: minuteOfDay,
      endMin: minuteOfDay,
    }),
  ),
  premiumsApplyToOvertime: flag,
  autoBreak: defaultToNull(
    z.object({
      afterMin: createIntegerSchema(PAY_RULE_BOUNDS.autoBreakAfterMin),
      breakMin: createIntegerSchema(PAY_RULE_BOUNDS.autoBreakMin),
    }),
  ),
  rounding: defaultToNull(
    z.object({ mode: z.enum(ROUNDING_MODES), stepMin: z.literal(ROUNDING_STEPS_MIN) }),
  ),
});

const payPeriod: z.ZodMiniType<PayPeriod> = z.discriminatedUnion('kind', [
  z.object({ kind: z.literal('weekly'), firstWeekday: weekday }),
  z.object({
    kind: z.literal('biweekly'),
    anchorDay: createIntegerSchema({ min: -100_000, max: 1_000_000 }),
  }),
  z.object({ kind: z.literal('semimonthly') }),
  z.object({
    kind: z.literal('monthly'),
    firstDayOfMonth: createIntegerSchema({ min: 1, max: 31 }),
  }),
]);

const job: z.ZodMiniType<Job> = z.object({
  id,
  name: z.string(),
  colorHex: z.string().check(z.regex(/^#[0-9A-F]{6}$/i)),
  hourlyRateMinor: amountMinor,
  currency,
  limitDailyMin: limitMin,
  limitWeeklyMin: limitMin,
  limitMonthlyMin: limitMin,
  payRules: defaultToNull(payRules),
  payPeriod: defaultToNull(payPeriod),
  archived: flag,
  createdAt: instant,
  lastUsedAt: defaultToNull(instant),
});

export const shiftSchema: z.ZodMiniType<Shift> = z.object({
  id,
  jobId: id,
  startUtc: instant,
  endUtc: defaultToNull(instant),
  startTzOffsetMin: offsetMin,
  endTzOffsetMin: defaultToNull(offsetMin),
  timeZoneSnapshot: z.string(),
  state: z.enum(SHIFT_STATES),
  note: defaultToNull(z.string()),
  rateMinorSnapshot: amountMinor,
  currencySnapshot: currency,
  payRulesSnapshot: defaultToNull(payRules),
  isAutoBreakOverridden: flag,
  breaks: z.array(
    z.object({ id, startUtc: instant, endUtc: defaultToNull(instant), isAutomatic: flag }),
  ),
});

/** Read first, so that a newer version is reported as such and not as damage. */
export const headerSchema = z.object({
  format: z.literal(BACKUP_FORMAT),
  version: z.int().check(z.gte(1)),
});

/** The shifts are validated separately, in batches. */
export const contentSchema = z.object({
  createdAt: instant,
  preferences: z.object({
    weekStart: z.literal([1, 7]),
    allJobsWeeklyLimitMin: limitMin,
    reminderAfterMin: limitMin,
    exportSenderName: z.string(),
  }),
  jobs: z.array(job),
  shifts: z.array(z.unknown()),
});
