import type { ShiftProblemCode } from '../domain/shift-validation';

export type SkipReason =
  | ShiftProblemCode
  | 'noTimes'
  | 'noDate'
  | 'unreadableDate'
  | 'unreadableTime'
  | 'missingMeridiem'
  | 'unreadableBreak'
  | 'unreadableRate'
  | 'rateTooHigh'
  | 'unknownCurrency'
  | 'tooManyCells'
  | 'notWork'
  | 'zeroLength'
  | 'overlap'
  | 'alreadyRecorded';

export interface SkippedRow {
  line: number;
  reason: SkipReason;
  /** The cell that caused it, if one did. */
  value: string;
}

/** Thrown while reading a row to skip it. */
export class RowProblem extends Error {
  constructor(
    readonly reason: SkipReason,
    readonly value = '',
  ) {
    super(`Row skipped with reason "${reason}".`);
  }
}
