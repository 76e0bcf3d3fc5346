import { containsDay, type DayRange, type LocalDay } from './calendar';
import { addToTotals, type Money } from './money';
import { getOvertimeThresholds } from './overtime';
import { calculatePay, hasEffect, sumLineAmounts, type Pay, type PayLine } from './pay';
import { getShiftInterval, type Shift } from './shift';
import { compareByStart, roundToMinutes, type Interval } from './time';
import { getDayStartUtc, getLocalDay, type TimeContext } from './time-zone';

/** The part of a shift on one local day. Every total in the app is a sum of these. */
export interface DaySegment extends Interval {
  shift: Shift;
  day: LocalDay;
  workedMin: number;
  breakMin: number;
  /** Includes `extraMinor`. */
  earningsMinor: number;
  extraMinor: number;
  lines: PayLine[];
}

export interface Totals {
  workedMin: number;
  /** One entry per currency. */
  earnings: Money[];
}

const NO_PAY: Pay = { workedMs: 0, workedMin: 0, baseMinor: 0, lines: [] };

function subtractLines(lines: PayLine[], earlierLines: PayLine[]): PayLine[] {
  if (lines.length === 0) return lines;
  return lines
    .map((line, index) => ({
      rule: line.rule,
      minutes: line.minutes - (earlierLines[index]?.minutes ?? 0),
      amountMinor: line.amountMinor - (earlierLines[index]?.amountMinor ?? 0),
    }))
    .filter(hasEffect);
}

/**
 * Each segment is the difference of two rounded cumulative values, so the segments add up to the
 * shift exactly, in minutes and in money.
 */
export function splitShift(
  shift: Shift,
  { now, timeZone }: TimeContext,
  overtimeAfterMin?: number,
): DaySegment[] {
  const shiftEndUtc = getShiftInterval(shift, now).endUtc;
  const segments: DaySegment[] = [];
  let day = getLocalDay(shift.startUtc, timeZone);
  let startUtc = shift.startUtc;
  let earlierPay = NO_PAY;
  let earlierBreakMin = 0;
  do {
    const endUtc = Math.max(startUtc, Math.min(shiftEndUtc, getDayStartUtc(day + 1, timeZone)));
    const pay = calculatePay(shift, endUtc, overtimeAfterMin);
    const breakMin = roundToMinutes(endUtc - shift.startUtc - pay.workedMs);
    const lines = subtractLines(pay.lines, earlierPay.lines);
    const extraMinor = sumLineAmounts(lines);
    segments.push({
      shift,
      day,
      startUtc,
      endUtc,
      workedMin: pay.workedMin - earlierPay.workedMin,
      breakMin: breakMin - earlierBreakMin,
      earningsMinor: pay.baseMinor - earlierPay.baseMinor + extraMinor,
      extraMinor,
      lines,
    });
    day += 1;
    startUtc = endUtc;
    earlierPay = pay;
    earlierBreakMin = breakMin;
  } while (startUtc < shiftEndUtc);
  return segments;
}

/**
 * Returns the segments of the completed `shifts` that lie in `range`, oldest first. `shifts` are
 * sorted by start, and include the earlier shifts that overtime in `range` depends on.
 */
export function buildDaySegments(
  shifts: readonly Shift[],
  range: DayRange,
  time: TimeContext,
): DaySegment[] {
  const thresholds = getOvertimeThresholds(shifts, time.now);
  const rangeStartUtc = getDayStartUtc(range.startDay, time.timeZone);
  const segments: DaySegment[] = [];
  for (const shift of shifts) {
    if (shift.endUtc === null || shift.endUtc <= rangeStartUtc) continue;
    for (const segment of splitShift(shift, time, thresholds.get(shift.id))) {
      if (containsDay(range, segment.day)) segments.push(segment);
    }
  }
  return segments.sort(compareByStart);
}

export function addSegmentToTotals(totals: Totals, segment: DaySegment): void {
  totals.workedMin += segment.workedMin;
  addToTotals(totals.earnings, segment.shift.currencySnapshot, segment.earningsMinor);
}

export function sumSegments(segments: readonly DaySegment[]): Totals {
  const totals: Totals = { workedMin: 0, earnings: [] };
  for (const segment of segments) addSegmentToTotals(totals, segment);
  return totals;
}

/** A null `jobIds` selects every job. */
export function filterSegments(
  segments: readonly DaySegment[],
  range: DayRange,
  jobIds: readonly string[] | null = null,
): DaySegment[] {
  return segments.filter(
    ({ day, shift }) => containsDay(range, day) && (jobIds?.includes(shift.jobId) ?? true),
  );
}
