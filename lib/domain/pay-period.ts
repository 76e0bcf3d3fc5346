import {
  getMonthRange,
  getWeekStartDay,
  type DayRange,
  type LocalDay,
  type Weekday,
} from './calendar';

export type PayPeriod =
  | { kind: 'weekly'; firstWeekday: Weekday }
  /** `anchorDay` is the first day of any one period. */
  | { kind: 'biweekly'; anchorDay: LocalDay }
  | { kind: 'semimonthly' }
  | { kind: 'monthly'; firstDayOfMonth: number };

/** A month shorter than `dayOfMonth` uses its last day. */
function getMonthlyStartDay(day: LocalDay, monthOffset: number, dayOfMonth: number): LocalDay {
  const month = getMonthRange(day, monthOffset);
  return Math.min(month.startDay + dayOfMonth - 1, month.endDay - 1);
}

/** Returns the pay period that contains `day`. */
export function getPayPeriodRange(payPeriod: PayPeriod, day: LocalDay): DayRange {
  switch (payPeriod.kind) {
    case 'weekly': {
      const startDay = getWeekStartDay(day, payPeriod.firstWeekday);
      return { startDay, endDay: startDay + 7 };
    }
    case 'biweekly': {
      const startDay = payPeriod.anchorDay + Math.floor((day - payPeriod.anchorDay) / 14) * 14;
      return { startDay, endDay: startDay + 14 };
    }
    case 'semimonthly': {
      const month = getMonthRange(day);
      const sixteenth = month.startDay + 15;
      return day < sixteenth ? { ...month, endDay: sixteenth } : { ...month, startDay: sixteenth };
    }
    case 'monthly': {
      const { firstDayOfMonth } = payPeriod;
      const monthOffset = day < getMonthlyStartDay(day, 0, firstDayOfMonth) ? -1 : 0;
      return {
        startDay: getMonthlyStartDay(day, monthOffset, firstDayOfMonth),
        endDay: getMonthlyStartDay(day, monthOffset + 1, firstDayOfMonth),
      };
    }
  }
}
