import { dequal } from 'dequal';
import type { DayRange } from '../domain/calendar';
import { splitShift } from '../domain/day-segments';
import type { Job } from '../domain/job';
import { addToTotals, type Money } from '../domain/money';
import { buildReport, type Report } from '../domain/report';
import { roundToMinutes } from '../domain/time';
import type { TimeContext } from '../domain/time-zone';
import type { Entry, ParsedFile } from './entries';
import type { ImportPlan } from './plan';
import type { SkippedRow } from './skipped-row';

export interface ImportPreview {
  shiftCount: number;
  /** The stored jobs and the ones that the import would create. */
  jobs: Job[];
  newJobIds: string[];
  report: Report;
  range: DayRange | null;
  skippedRows: SkippedRow[];
  isCurrencyAssumed: boolean;
  unpaidShiftCount: number;
  /** The file's own totals, where every row states one and they differ from the calculated ones. */
  statedMin: number | null;
  statedEarnings: Money[] | null;
}

function sumStatedMin(entries: readonly Entry[]): number | null {
  if (entries.some(({ statedMs }) => statedMs === null)) return null;
  return entries.reduce((sum, { statedMs }) => sum + roundToMinutes(statedMs ?? 0), 0);
}

function sumStatedEarnings(entries: readonly Entry[]): Money[] | null {
  if (entries.some(({ statedAmountMinor, rateMinor }) => statedAmountMinor === null && rateMinor))
    return null;
  const totals: Money[] = [];
  for (const { currency, statedAmountMinor } of entries)
    addToTotals(totals, currency, statedAmountMinor ?? 0);
  return totals;
}

export function buildImportPreview(
  file: ParsedFile,
  plan: ImportPlan,
  storedJobs: readonly Job[],
  time: TimeContext,
): ImportPreview {
  const report = buildReport(plan.shifts.flatMap((shift) => splitShift(shift, time)));
  const [lastDay, firstDay] = [report.byDay[0], report.byDay.at(-1)];
  const statedMin = sumStatedMin(plan.entries);
  const statedEarnings = file.hasPayColumns ? sumStatedEarnings(plan.entries) : null;
  return {
    shiftCount: plan.shifts.length,
    jobs: [...storedJobs, ...plan.newJobs],
    newJobIds: plan.newJobs.map(({ id }) => id),
    report,
    range: firstDay && lastDay ? { startDay: firstDay.day, endDay: lastDay.day + 1 } : null,
    skippedRows: plan.skippedRows,
    isCurrencyAssumed: file.entries.some(({ isCurrencyAssumed }) => isCurrencyAssumed),
    unpaidShiftCount: plan.shifts.filter(({ rateMinorSnapshot }) => rateMinorSnapshot === 0).length,
    statedMin: statedMin === report.workedMin ? null : statedMin,
    statedEarnings: dequal(statedEarnings, report.earnings) ? null : statedEarnings,
  };
}
