import { getWeekday } from './calendar';
import { calculateEarnings, calculateEarningsShare } from './money';
import type { PayRules, PremiumRule, RoundingRule } from './pay-rules';
import { getWorkedMs, getWorkIntervals, type Shift } from './shift';
import { getDurationMs, MINUTE_MS, roundToMinutes, sumOverlapMs, type Interval } from './time';
import { getLocalDay, resolveLocalTime } from './time-zone';

export type PayLineRule =
  | { kind: 'overtime'; multiplierPercent: number }
  | { kind: 'premium'; premium: PremiumRule }
  | { kind: 'rounding' };

/** What one rule adds to the base earnings. A rounding line can be negative. */
export interface PayLine {
  rule: PayLineRule;
  minutes: number;
  amountMinor: number;
}

export interface Pay {
  workedMs: number;
  workedMin: number;
  baseMinor: number;
  /** One line per rule, in the same order for any `untilUtc`. */
  lines: PayLine[];
}

/** Returns only the part above the base rate. */
export function calculateOvertimePay(
  minutes: number,
  rateMinor: number,
  multiplierPercent: number,
): number {
  return calculateEarningsShare(minutes, rateMinor, (multiplierPercent - 100) * 100);
}

export function calculatePremiumPay(
  minutes: number,
  rateMinor: number,
  premium: PremiumRule,
): number {
  return premium.kind === 'flat'
    ? calculateEarnings(minutes, premium.amount)
    : calculateEarningsShare(minutes, rateMinor, premium.amount);
}

/** Returns the instant at which `workedMs` have been worked, or Infinity if they never are. */
function findInstantAfterWork(work: readonly Interval[], workedMs: number): number {
  let remainingMs = workedMs;
  for (const interval of work) {
    if (remainingMs <= getDurationMs(interval)) return interval.startUtc + remainingMs;
    remainingMs -= getDurationMs(interval);
  }
  return Infinity;
}

function calculatePremiumLine(
  shift: Shift,
  premium: PremiumRule,
  work: readonly Interval[],
  untilUtc: number,
): PayLine {
  const timeZone = shift.timeZoneSnapshot;
  const closingDayOffset = premium.endMin <= premium.startMin ? 1 : 0;
  const firstDay = getLocalDay(shift.startUtc, timeZone) - closingDayOffset;
  const lastDay = getLocalDay(untilUtc, timeZone);
  let premiumMs = 0;
  for (let day = firstDay; day <= lastDay; day++) {
    if (!premium.weekdays.includes(getWeekday(day))) continue;
    const closesUtc = resolveLocalTime(day + closingDayOffset, premium.endMin, timeZone);
    if (closesUtc <= shift.startUtc) continue;
    premiumMs += sumOverlapMs(work, {
      startUtc: resolveLocalTime(day, premium.startMin, timeZone),
      endUtc: Math.min(closesUtc, untilUtc),
    });
  }
  const minutes = roundToMinutes(premiumMs);
  const amountMinor = calculatePremiumPay(minutes, shift.rateMinorSnapshot, premium);
  return { rule: { kind: 'premium', premium }, minutes, amountMinor };
}

export function roundPaidMinutes(workedMin: number, { mode, stepMin }: RoundingRule): number {
  const round = { nearest: Math.round, up: Math.ceil, down: Math.floor }[mode];
  return round(workedMin / stepMin) * stepMin;
}

function calculateExtraLines(
  shift: Shift,
  rules: PayRules,
  { work, workedMin, untilUtc }: { work: Interval[]; workedMin: number; untilUtc: number },
  overtimeAfterMin: number,
): PayLine[] {
  const rateMinor = shift.rateMinorSnapshot;
  const lines: PayLine[] = [];

  if (rules.overtime) {
    const { multiplierPercent } = rules.overtime;
    const minutes = Math.max(0, workedMin - overtimeAfterMin);
    const amountMinor = calculateOvertimePay(minutes, rateMinor, multiplierPercent);
    lines.push({ rule: { kind: 'overtime', multiplierPercent }, minutes, amountMinor });
  }

  const premiumsUntilUtc = rules.premiumsApplyToOvertime
    ? untilUtc
    : Math.min(untilUtc, findInstantAfterWork(work, overtimeAfterMin * MINUTE_MS));
  for (const premium of rules.premiums) {
    lines.push(calculatePremiumLine(shift, premium, work, premiumsUntilUtc));
  }

  if (rules.rounding && shift.endUtc !== null) {
    // Time is added at the end of the shift, and removed from the end backwards.
    const isWholeShift = untilUtc >= shift.endUtc;
    const shiftWorkedMin = isWholeShift
      ? workedMin
      : roundToMinutes(getWorkedMs(shift, shift.endUtc));
    const shiftPaidMin = roundPaidMinutes(shiftWorkedMin, rules.rounding);
    const paidMin = isWholeShift ? shiftPaidMin : Math.min(workedMin, shiftPaidMin);
    const amountMinor =
      calculateEarnings(paidMin, rateMinor) - calculateEarnings(workedMin, rateMinor);
    lines.push({ rule: { kind: 'rounding' }, minutes: paidMin - workedMin, amountMinor });
  }
  return lines;
}

/** Returns the shift's cumulative pay from its start to `untilUtc`. */
export function calculatePay(shift: Shift, untilUtc: number, overtimeAfterMin = Infinity): Pay {
  const work = getWorkIntervals(shift, untilUtc);
  const workedMs = sumOverlapMs(work, { startUtc: shift.startUtc, endUtc: untilUtc });
  const workedMin = roundToMinutes(workedMs);
  const rules = shift.payRulesSnapshot;
  return {
    workedMs,
    workedMin,
    baseMinor: calculateEarnings(workedMin, shift.rateMinorSnapshot),
    lines: rules
      ? calculateExtraLines(shift, rules, { work, workedMin, untilUtc }, overtimeAfterMin)
      : [],
  };
}

export function sumLineAmounts(lines: readonly PayLine[]): number {
  let totalMinor = 0;
  for (const line of lines) totalMinor += line.amountMinor;
  return totalMinor;
}

export function getTotalMinor(pay: Pay): number {
  return pay.baseMinor + sumLineAmounts(pay.lines);
}

export function hasEffect(line: PayLine): boolean {
  return line.minutes !== 0;
}
