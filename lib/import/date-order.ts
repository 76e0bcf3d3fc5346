import { getDateOrderEvidence, splitDateTime, type DateOrder } from './date-cells';
import { FileProblem } from './file-text';
import { getCell, type Table } from './table';

const DATE_FIELDS = ['date', 'start', 'endDate', 'end'] as const;

/** `ambiguousDate` is an example to ask the user about. */
export type DateOrderFinding = { order: DateOrder } | { order: null; ambiguousDate: string };

/** One date such as 14/04 decides the order for the whole file. */
export function findDateOrder({ columns, rows }: Table): DateOrderFinding {
  const examples: Partial<Record<DateOrder | 'either', { line: number; date: string }>> = {};
  for (const row of rows) {
    for (const field of DATE_FIELDS) {
      const cell = getCell(row, columns, field);
      const date = cell && splitDateTime(cell).dateText;
      const evidence = date && getDateOrderEvidence(date);
      if (evidence) examples[evidence] ??= { line: row.line, date };
    }
  }
  const { dmy, mdy, either } = examples;
  if (dmy && mdy) {
    throw new FileProblem('mixedDateOrder', {
      dayLine: dmy.line,
      dayDate: dmy.date,
      monthLine: mdy.line,
      monthDate: mdy.date,
    });
  }
  if (mdy) return { order: 'mdy' };
  // No locale writes the month first between full stops.
  if (dmy || !either || either.date.includes('.')) return { order: 'dmy' };
  return { order: null, ambiguousDate: either.date };
}
