import { mapBatches, type ProgressListener } from '../domain/batches';
import type { LocalDay } from '../domain/calendar';
import { MAX_JOB_NAME_LENGTH } from '../domain/job';
import { getDurationMs, sumOverlapMs, type Interval } from '../domain/time';
import { unescapeFormula } from '../export/formula-escape';
import { t } from '../i18n';
import { hasFractionalHours } from './amount-cells';
import { parseDate, type DateOrder } from './date-cells';
import { mergeSplitEntries } from './merge-entries';
import { readPay, type RowPay } from './row-pay';
import { readBreakIntervals, readShiftInterval, type TimeReader } from './row-times';
import { RowProblem, type SkippedRow } from './skipped-row';
import { getCell, getCellAt, type Row, type Table } from './table';

/** What the file leaves open. The user can change each of these in the preview. */
export interface ImportOptions {
  timeZone: string;
  currency: string;
  dateOrder: DateOrder;
}

/** A readable row, not yet compared with the stored jobs and shifts. */
export interface Entry extends Interval, RowPay {
  line: number;
  jobName: string;
  note: string | null;
  breaks: Interval[];
}

export interface ParsedFile {
  entries: Entry[];
  skippedRows: SkippedRow[];
  timeZone: string;
  /** False if the file has no rate or amount column, so that each job's own rate applies. */
  hasPayColumns: boolean;
}

function readJobName(row: Row, jobIndexes: readonly number[]): string {
  const cell = jobIndexes.map((index) => getCellAt(row, index)).find(Boolean);
  const name =
    unescapeFormula(cell ?? '')
      .replace(/\s+/g, ' ')
      .trim() || t('importing.defaultJob');
  return name.length > MAX_JOB_NAME_LENGTH
    ? [...name].slice(0, MAX_JOB_NAME_LENGTH).join('').trim()
    : name;
}

function readEntry(row: Row, reader: TimeReader, assumedCurrency: string): Entry {
  const { columns } = reader;
  if (row.cells.slice(columns.columnCount).some(Boolean)) throw new RowProblem('tooManyCells');
  if (getCell(row, columns, 'type').toLowerCase() === 'break') throw new RowProblem('notWork');
  const interval = readShiftInterval(row, reader);
  const breaks = readBreakIntervals(row, interval, reader);
  const workedMs = getDurationMs(interval) - sumOverlapMs(breaks, interval);
  return {
    line: row.line,
    jobName: readJobName(row, columns.jobIndexes),
    note: unescapeFormula(getCell(row, columns, 'note')) || null,
    breaks,
    ...interval,
    ...readPay(row, columns, workedMs, assumedCurrency),
  };
}

function createTimeReader(
  { columns, rows }: Table,
  { timeZone, dateOrder }: ImportOptions,
): TimeReader {
  const hasHourBreaks = rows.some((row) => hasFractionalHours(getCell(row, columns, 'breaks')));
  const daysByText = new Map<string, LocalDay | null>();
  return {
    columns: { ...columns, breakUnit: columns.breakUnit ?? (hasHourBreaks ? 'hours' : null) },
    timeZone,
    parseDay(dateText) {
      const day = daysByText.get(dateText) ?? parseDate(dateText, dateOrder);
      daysByText.set(dateText, day);
      return day;
    },
  };
}

export async function parseEntries(
  table: Table,
  options: ImportOptions,
  onProgress?: ProgressListener,
): Promise<ParsedFile> {
  const reader = createTimeReader(table, options);
  const entries: Entry[] = [];
  const skippedRows: SkippedRow[] = [];
  function parseRow(row: Row): void {
    try {
      entries.push(readEntry(row, reader, options.currency));
    } catch (error) {
      if (!(error instanceof RowProblem)) throw error;
      skippedRows.push({ line: row.line, reason: error.reason, value: error.value });
    }
  }
  await mapBatches(table.rows, (batch) => batch.forEach(parseRow), onProgress);

  const { indexes, isSplitAtMidnight } = table.columns;
  return {
    entries: isSplitAtMidnight ? mergeSplitEntries(entries, options.timeZone) : entries,
    skippedRows,
    timeZone: options.timeZone,
    hasPayColumns: indexes.rate !== undefined || indexes.amount !== undefined,
  };
}
