import {
  getMonthRange,
  getPeriodRange,
  type DayRange,
  type LocalDay,
  type WeekStart,
} from './calendar';
import { getPayPeriodRange, type PayPeriod } from './pay-period';

const MAX_RANGE_MONTH_COUNT = 50 * 12;

/** `offset` counts periods from the current one, so a selection follows the date. */
export type SteppedSelection = { kind: 'day' | 'week' | 'month' | 'payPeriod'; offset: number };
export type RangeSelection =
  SteppedSelection | { kind: 'last30Days' } | { kind: 'custom'; range: DayRange };

export const REPORT_PRESETS = {
  today: { kind: 'day', offset: 0 },
  thisWeek: { kind: 'week', offset: 0 },
  thisMonth: { kind: 'month', offset: 0 },
  lastMonth: { kind: 'month', offset: -1 },
  last30Days: { kind: 'last30Days' },
  payPeriod: { kind: 'payPeriod', offset: 0 },
} as const satisfies Record<string, RangeSelection>;

export interface RangeContext {
  today: LocalDay;
  weekStart: WeekStart;
  payPeriod: PayPeriod | null;
}

function stepPayPeriod(payPeriod: PayPeriod, today: LocalDay, offset: number): DayRange {
  let range = getPayPeriodRange(payPeriod, today);
  for (let step = 0; step < Math.abs(offset); step++) {
    range = getPayPeriodRange(payPeriod, offset < 0 ? range.startDay - 1 : range.endDay);
  }
  return range;
}

export function resolveRange(
  selection: RangeSelection,
  { today, weekStart, payPeriod }: RangeContext,
): DayRange {
  switch (selection.kind) {
    case 'day':
      return getPeriodRange('day', today + selection.offset, weekStart);
    case 'week':
      return getPeriodRange('week', today + 7 * selection.offset, weekStart);
    case 'month':
      return getMonthRange(today, selection.offset);
    case 'payPeriod':
      return payPeriod ? stepPayPeriod(payPeriod, today, selection.offset) : getMonthRange(today);
    case 'last30Days':
      return { startDay: today - 29, endDay: today + 1 };
    case 'custom':
      return selection.range;
  }
}

export function validateCustomRange({
  startDay,
  endDay,
}: DayRange): 'endBeforeStart' | 'tooLong' | null {
  if (endDay <= startDay) return 'endBeforeStart';
  const dayOffset = startDay - getMonthRange(startDay).startDay;
  const latestEndDay = getMonthRange(startDay, MAX_RANGE_MONTH_COUNT).startDay + dayOffset;
  return endDay > latestEndDay ? 'tooLong' : null;
}
