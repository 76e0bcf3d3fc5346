import { isCurrencyCode } from '../domain/currencies';
import { FileProblem } from './file-text';

/** The accepted header names of each field, in order of preference. */
export const COLUMN_NAMES = {
  job: ['job', 'job name', 'project', 'client', 'employer', 'workplace', 'customer', 'company'],
  date: ['start date', 'date', 'work date', 'day'],
  start: [
    'start utc',
    'start time',
    'start',
    'clocked in',
    'clock in',
    'time in',
    'started',
    'begin',
    'from',
    'in',
  ],
  endDate: ['end date', 'stop date'],
  end: [
    'end utc',
    'end time',
    'stop time',
    'end',
    'stop',
    'clocked out',
    'clock out',
    'time out',
    'finish',
    'until',
    'to',
    'out',
  ],
  breaks: [
    'breaks',
    'break',
    'unpaid break',
    'break time',
    'break minutes',
    'break hours',
    'pause',
    'lunch',
  ],
  rate: ['hourly rate', 'rate', 'billable rate', 'pay rate', 'wage'],
  currency: ['currency'],
  note: ['note', 'notes', 'comment', 'comments', 'description'],
  duration: ['worked', 'duration', 'hours', 'total hours'],
  amount: ['earnings', 'amount', 'billable amount', 'pay'],
  type: ['type'],
} as const;

export type Field = keyof typeof COLUMN_NAMES;

export interface Columns {
  /** Zero-based. A field without a column is absent. */
  indexes: Partial<Record<Field, number>>;
  /** A row's job is the first of these cells that is not empty. */
  jobIndexes: number[];
  /** From a header such as "Amount (EUR)". */
  currency: string | null;
  /** From a header such as "Break (h)". */
  breakUnit: 'hours' | 'minutes' | null;
  /** True for Hourwick's own export, which splits a shift into one row per day. */
  isSplitAtMidnight: boolean;
  columnCount: number;
}

const FIELDS = Object.keys(COLUMN_NAMES) as Field[];

/** Ignores case, punctuation and a parenthesized unit, so "Start_Time (local)" is "start time". */
function normalizeHeader(header: string): string {
  return header
    .replace(/\(.*\)|\[.*\]/, '')
    .replace(/([a-z])([A-Z][a-z]{2})/g, '$1 $2')
    .toLowerCase()
    .replace(/[^a-z0-9]+/g, ' ')
    .trim();
}

function listIndexes(names: readonly string[], field: Field): number[] {
  return COLUMN_NAMES[field].map((name) => names.indexOf(name)).filter((index) => index >= 0);
}

function findBreakUnit(header: string): Columns['breakUnit'] {
  if (/\b(h|hrs?|hours?)\b/i.test(header)) return 'hours';
  return /\b(m|mins?|minutes?)\b/i.test(header) ? 'minutes' : null;
}

/** Returns null unless `headers` name both a start and an end. */
export function matchColumns(headers: readonly string[]): Columns | null {
  const names = headers.map(normalizeHeader);
  const indexes: Columns['indexes'] = {};
  for (const field of FIELDS) indexes[field] = listIndexes(names, field)[0];
  // With no time columns, the two date columns can hold whole timestamps.
  if (indexes.start === undefined && indexes.end === undefined) {
    indexes.start = indexes.date;
    indexes.end = indexes.endDate;
  }
  if (indexes.start === undefined || indexes.end === undefined) return null;

  const getHeader = (field: Field): string => headers[indexes[field] ?? -1] ?? '';
  const repeatedField = FIELDS.find(
    (field) => headers.filter((header) => header && header === getHeader(field)).length > 1,
  );
  if (repeatedField) throw new FileProblem('duplicateColumn', { column: getHeader(repeatedField) });

  const currency = /\(([A-Z]{3})\)/.exec(
    `${getHeader('rate')}${getHeader('amount')}`.toUpperCase(),
  )?.[1];
  return {
    indexes,
    jobIndexes: listIndexes(names, 'job'),
    currency: currency && isCurrencyCode(currency) ? currency : null,
    breakUnit: findBreakUnit(getHeader('breaks')),
    isSplitAtMidnight: names.includes('start utc'),
    columnCount: headers.length,
  };
}
