import { getWeekStartDay, type LocalDay } from './calendar';
import { getWorkedMs, type Shift } from './shift';
import { DAY_MS, roundToMinutes } from './time';
import { getLocalDay } from './time-zone';

/** A shift's overtime depends only on shifts that start this long before it: a week, plus zones. */
export const OVERTIME_LOOKBACK_MS = 9 * DAY_MS;

interface DayTotals {
  workedMin: number;
  /** Excludes daily overtime, which does not count toward the weekly threshold. */
  weeklyCountedMin: number;
}

function sumWeeklyCountedMin(totalsByDay: Map<LocalDay, DayTotals>, startDay: LocalDay): number {
  let totalMin = 0;
  for (let day = startDay; day < startDay + 7; day++) {
    totalMin += totalsByDay.get(day)?.weeklyCountedMin ?? 0;
  }
  return totalMin;
}

/**
 * Maps the id of each shift with an overtime rule to the worked minutes after which it is overtime.
 * `shifts` are sorted by start. A shift counts toward the day on which it starts, in its own zone.
 */
export function getOvertimeThresholds(shifts: readonly Shift[], now: number): Map<string, number> {
  const thresholds = new Map<string, number>();
  const totalsByJob = new Map<string, Map<LocalDay, DayTotals>>();
  for (const shift of shifts) {
    if (shift.payRulesSnapshot?.overtime && !totalsByJob.has(shift.jobId)) {
      totalsByJob.set(shift.jobId, new Map());
    }
  }

  for (const shift of shifts) {
    const totalsByDay = totalsByJob.get(shift.jobId);
    if (!totalsByDay) continue;
    const day = getLocalDay(shift.startUtc, shift.timeZoneSnapshot);
    const totals = totalsByDay.get(day) ?? { workedMin: 0, weeklyCountedMin: 0 };
    const rule = shift.payRulesSnapshot?.overtime;
    const dailyRemainingMin = Math.max(0, (rule?.dailyAfterMin ?? Infinity) - totals.workedMin);
    if (rule) {
      const weekMin = sumWeeklyCountedMin(totalsByDay, getWeekStartDay(day, rule.workweekStart));
      const weeklyRemainingMin = Math.max(0, (rule.weeklyAfterMin ?? Infinity) - weekMin);
      thresholds.set(shift.id, Math.min(dailyRemainingMin, weeklyRemainingMin));
    }
    const workedMin = roundToMinutes(getWorkedMs(shift, now));
    totals.workedMin += workedMin;
    totals.weeklyCountedMin += Math.min(workedMin, dailyRemainingMin);
    totalsByDay.set(day, totals);
  }
  return thresholds;
}
