import Papa from 'papaparse';
import { mapBatches, type ProgressListener } from '../domain/batches';
import { toIsoDate } from '../domain/calendar';
import type { DaySegment } from '../domain/day-segments';
import type { Job } from '../domain/job';
import { toDecimalText } from '../domain/money';
import { formatDuration, padTwoDigits } from '../format/duration';
import { escapeFormula } from './formula-escape';
import { getClockSeconds } from './segment-times';

// These names are a file format, so they are not translated.
const HEADER = [
  'Date',
  'Job',
  'Start',
  'End',
  'Break',
  'Worked',
  'Hours',
  'Rate',
  'Currency',
  'Earnings',
  'Note',
  'Start UTC',
  'End UTC',
  'Extra pay',
];
const BYTE_ORDER_MARK = '\uFEFF';
const NEWLINE = '\r\n';

export interface CsvOptions {
  jobs: readonly Job[];
  timeZone: string;
  /** A decimal comma also selects semicolons between fields. */
  decimalSeparator: '.' | ',';
}

function formatClockTime(seconds: number): string {
  const hoursAndMinutes = `${padTwoDigits(Math.floor(seconds / 3600))}:${padTwoDigits(Math.floor(seconds / 60) % 60)}`;
  return seconds % 60 === 0 ? hoursAndMinutes : `${hoursAndMinutes}:${padTwoDigits(seconds % 60)}`;
}

function formatInstant(instant: number): string {
  return `${new Date(instant).toISOString().slice(0, 19)}Z`;
}

function buildRow(
  segment: DaySegment,
  jobName: string,
  { timeZone, decimalSeparator }: CsvOptions,
): string[] {
  const { shift } = segment;
  const clockSeconds = getClockSeconds(segment, timeZone);
  const formatAmount = (amountMinor: number): string =>
    toDecimalText(amountMinor, shift.currencySnapshot, decimalSeparator);
  return [
    toIsoDate(segment.day),
    escapeFormula(jobName),
    formatClockTime(clockSeconds.start),
    formatClockTime(clockSeconds.end),
    formatDuration(segment.breakMin),
    formatDuration(segment.workedMin),
    (segment.workedMin / 60).toFixed(4).replace('.', decimalSeparator),
    formatAmount(shift.rateMinorSnapshot),
    shift.currencySnapshot,
    formatAmount(segment.earningsMinor),
    escapeFormula(shift.note ?? ''),
    formatInstant(segment.startUtc),
    formatInstant(segment.endUtc),
    formatAmount(segment.extraMinor),
  ];
}

/** Returns RFC 4180 text with one row per segment. */
export async function buildCsv(
  segments: readonly DaySegment[],
  options: CsvOptions,
  onProgress?: ProgressListener,
): Promise<string> {
  const namesByJobId = new Map(options.jobs.map(({ id, name }) => [id, name]));
  const delimiter = options.decimalSeparator === ',' ? ';' : ',';
  const formatRows = (rows: string[][]): string =>
    Papa.unparse(rows, { delimiter, newline: NEWLINE }) + NEWLINE;
  const parts = await mapBatches(
    segments,
    (batch) =>
      formatRows(
        batch.map((segment) =>
          buildRow(segment, namesByJobId.get(segment.shift.jobId) ?? '', options),
        ),
      ),
    onProgress,
  );
  return BYTE_ORDER_MARK + formatRows([HEADER]) + parts.join('');
}
