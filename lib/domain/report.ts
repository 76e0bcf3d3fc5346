import { dequal } from 'dequal';
import type { LocalDay } from './calendar';
import { addSegmentToTotals, type DaySegment, type Totals } from './day-segments';
import { addToTotals } from './money';
import type { PayLine } from './pay';

export interface ReportLine extends PayLine {
  currency: string;
}

export interface JobTotals extends Totals {
  jobId: string;
  /** The part of `earnings` that pay rules added, one line per rule. */
  lines: ReportLine[];
}

export interface DayTotals extends Totals {
  day: LocalDay;
  segments: DaySegment[];
}

export interface Report extends Totals {
  /** Most hours first. */
  byJob: JobTotals[];
  /** Newest first. Days without a shift are omitted. */
  byDay: DayTotals[];
}

function addLines(lines: ReportLine[], segment: DaySegment): void {
  const currency = segment.shift.currencySnapshot;
  for (const { rule, minutes, amountMinor } of segment.lines) {
    const total = lines.find(
      (line) =>
        line.rule.kind === rule.kind && line.currency === currency && dequal(line.rule, rule),
    );
    if (total) {
      total.minutes += minutes;
      total.amountMinor += amountMinor;
    } else {
      lines.push({ rule, currency, minutes, amountMinor });
    }
  }
}

function sumByJob(segments: readonly DaySegment[]): JobTotals[] {
  const totalsByJob = new Map<string, JobTotals>();
  for (const segment of segments) {
    const { jobId } = segment.shift;
    let totals = totalsByJob.get(jobId);
    if (!totals) {
      totals = { jobId, workedMin: 0, earnings: [], lines: [] };
      totalsByJob.set(jobId, totals);
    }
    addSegmentToTotals(totals, segment);
    if (segment.lines.length > 0) addLines(totals.lines, segment);
  }
  return [...totalsByJob.values()].sort((first, second) => second.workedMin - first.workedMin);
}

/** Returns the days that have segments, newest first. */
export function sumByDay(segments: readonly DaySegment[]): DayTotals[] {
  const totalsByDay = new Map<LocalDay, DayTotals>();
  for (const segment of segments) {
    let totals = totalsByDay.get(segment.day);
    if (!totals) {
      totals = { day: segment.day, workedMin: 0, earnings: [], segments: [] };
      totalsByDay.set(segment.day, totals);
    }
    addSegmentToTotals(totals, segment);
    totals.segments.push(segment);
  }
  return [...totalsByDay.values()].sort((first, second) => second.day - first.day);
}

export function buildReport(segments: readonly DaySegment[]): Report {
  const report: Report = {
    workedMin: 0,
    earnings: [],
    byJob: sumByJob(segments),
    byDay: sumByDay(segments),
  };
  for (const { workedMin, earnings } of report.byJob) {
    report.workedMin += workedMin;
    for (const { currency, amountMinor } of earnings)
      addToTotals(report.earnings, currency, amountMinor);
  }
  return report;
}

/** Maps job ids to worked minutes. */
export function sumMinutesByJob(segments: readonly DaySegment[]): Map<string, number> {
  const minutesByJob = new Map<string, number>();
  for (const { shift, workedMin } of segments) {
    minutesByJob.set(shift.jobId, (minutesByJob.get(shift.jobId) ?? 0) + workedMin);
  }
  return minutesByJob;
}
