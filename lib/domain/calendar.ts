import { UTCDateMini } from '@date-fns/utc/date/mini';
import { addMonths } from 'date-fns/addMonths';
import { getISOWeek } from 'date-fns/getISOWeek';
import { getISOWeekYear } from 'date-fns/getISOWeekYear';
import { startOfMonth } from 'date-fns/startOfMonth';
import { DAY_MS } from './time';

/** A calendar date without a time zone, as the number of days since 1970-01-01. */
export type LocalDay = number;

/** A half-open range: `endDay` is the first day after it. */
export interface DayRange {
  startDay: LocalDay;
  endDay: LocalDay;
}

/** ISO 8601 numbering: 1 is Monday and 7 is Sunday. */
export const WEEKDAYS = [1, 2, 3, 4, 5, 6, 7] as const;
export type Weekday = (typeof WEEKDAYS)[number];
export type WeekStart = 1 | 7;

export const PERIODS = ['day', 'week', 'month'] as const;
export type Period = (typeof PERIODS)[number];

/** date-fns reads local getters, which this class maps to UTC, so the host zone has no effect. */
function toUtcDate(day: LocalDay): Date {
  return new UTCDateMini(day * DAY_MS);
}

function fromUtcDate(date: Date): LocalDay {
  return Math.floor(date.getTime() / DAY_MS);
}

export function toIsoDate(day: LocalDay): string {
  return new Date(day * DAY_MS).toISOString().slice(0, 10);
}

/** Returns null unless `isoDate` is an existing date written as YYYY-MM-DD. */
export function parseIsoDate(isoDate: string): LocalDay | null {
  const day = Date.parse(`${isoDate}T00:00:00Z`) / DAY_MS;
  return Number.isInteger(day) && toIsoDate(day) === isoDate ? day : null;
}

export function getYear(day: LocalDay): number {
  return toUtcDate(day).getUTCFullYear();
}

export function getDayOfMonth(day: LocalDay): number {
  return toUtcDate(day).getUTCDate();
}

export function getWeekday(day: LocalDay): Weekday {
  // Day 0 is a Thursday. The second modulo handles negative days.
  return (((((day + 3) % 7) + 7) % 7) + 1) as Weekday;
}

export function getWeekStartDay(day: LocalDay, firstWeekday: Weekday): LocalDay {
  return day - ((getWeekday(day) - firstWeekday + 7) % 7);
}

/** Returns the month that is `monthOffset` months after the one containing `day`. */
export function getMonthRange(day: LocalDay, monthOffset = 0): DayRange {
  const monthStart = addMonths(startOfMonth(toUtcDate(day)), monthOffset);
  return { startDay: fromUtcDate(monthStart), endDay: fromUtcDate(addMonths(monthStart, 1)) };
}

export function getYearRange(day: LocalDay): DayRange {
  const monthIndex = toUtcDate(day).getUTCMonth();
  return {
    startDay: getMonthRange(day, -monthIndex).startDay,
    endDay: getMonthRange(day, 11 - monthIndex).endDay,
  };
}

export function getPeriodRange(period: Period, day: LocalDay, weekStart: WeekStart): DayRange {
  switch (period) {
    case 'day':
      return { startDay: day, endDay: day + 1 };
    case 'week': {
      const startDay = getWeekStartDay(day, weekStart);
      return { startDay, endDay: startDay + 7 };
    }
    case 'month':
      return getMonthRange(day);
  }
}

/** Returns "2025-04-01", "2025-W14" or "2025-04". A Sunday-start week uses its Monday's key. */
export function getPeriodKey(period: Period, day: LocalDay, weekStart: WeekStart): string {
  switch (period) {
    case 'day':
      return toIsoDate(day);
    case 'week': {
      const monday = toUtcDate(getWeekStartDay(day, weekStart) + (weekStart === 7 ? 1 : 0));
      return `${getISOWeekYear(monday)}-W${String(getISOWeek(monday)).padStart(2, '0')}`;
    }
    case 'month':
      return toIsoDate(day).slice(0, 7);
  }
}

export function containsDay(range: DayRange, day: LocalDay): boolean {
  return day >= range.startDay && day < range.endDay;
}

export function countDays(range: DayRange): number {
  return range.endDay - range.startDay;
}

export function listDays(range: DayRange): LocalDay[] {
  return Array.from({ length: countDays(range) }, (_, index) => range.startDay + index);
}
