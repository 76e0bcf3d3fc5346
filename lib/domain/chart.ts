import {
  containsDay,
  countDays,
  getMonthRange,
  getPeriodRange,
  getYearRange,
  type DayRange,
  type LocalDay,
  type Period,
  type WeekStart,
} from './calendar';
import type { DaySegment } from './day-segments';
import { sumMinutesByJob, type Report } from './report';

export type BarUnit = Period | 'year';

export interface ChartBar {
  range: DayRange;
  workedMin: number;
  minutesByJob: Map<string, number>;
}

export interface Chart {
  unit: BarUnit;
  bars: ChartBar[];
  /** An even number of hours, so that the middle grid line is a whole hour. */
  axisMaxMin: number;
}

/** Keeps the bar count at about 50 or fewer, which a phone's width can show. */
function chooseUnit(range: DayRange): BarUnit {
  const dayCount = countDays(range);
  if (dayCount <= 45) return 'day';
  if (dayCount <= 190) return 'week';
  return range.endDay <= getMonthRange(range.startDay, 48).endDay ? 'month' : 'year';
}

function getAxisMaxMin(largestMin: number): number {
  const halfHours = Math.max(1, largestMin / 120);
  const step = 10 ** Math.floor(Math.log10(halfHours));
  return Math.ceil(halfHours / step) * step * 120;
}

export function buildChart(report: Report, range: DayRange, weekStart: WeekStart): Chart {
  const unit = chooseUnit(range);
  const getUnitEndDay = (day: LocalDay): LocalDay =>
    (unit === 'year' ? getYearRange(day) : getPeriodRange(unit, day, weekStart)).endDay;

  const bars: ChartBar[] = [];
  for (let startDay = range.startDay; startDay < range.endDay; startDay = getUnitEndDay(startDay)) {
    const barRange = { startDay, endDay: Math.min(getUnitEndDay(startDay), range.endDay) };
    const days = report.byDay.filter(({ day }) => containsDay(barRange, day));
    const segments: DaySegment[] = days.flatMap((totals) => totals.segments);
    const workedMin = days.reduce((sum, totals) => sum + totals.workedMin, 0);
    bars.push({ range: barRange, workedMin, minutesByJob: sumMinutesByJob(segments) });
  }
  return { unit, bars, axisMaxMin: getAxisMaxMin(Math.max(...bars.map((bar) => bar.workedMin))) };
}
