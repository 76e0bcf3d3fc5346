import { MAX_BREAK_COUNT, MAX_NOTE_LENGTH, MAX_SHIFT_MS, type Break, type Shift } from './shift';

export type ShiftProblemCode =
  | 'startInFuture'
  | 'endInFuture'
  | 'endNotAfterStart'
  | 'tooLong'
  | 'noteTooLong'
  | 'tooManyBreaks'
  | 'breakInFuture'
  | 'breakEndNotAfterStart'
  | 'breakOutsideShift'
  | 'breaksOverlap';

export interface ShiftProblem {
  code: ShiftProblemCode;
  /** Present when one break is the cause. */
  breakId?: string;
}

function validateLength({ startUtc, endUtc }: Shift): ShiftProblemCode | null {
  if (endUtc === null) return null;
  if (endUtc <= startUtc) return 'endNotAfterStart';
  return endUtc - startUtc > MAX_SHIFT_MS ? 'tooLong' : null;
}

function validateBreak(
  shiftBreak: Break,
  previousBreak: Break | undefined,
  shift: Shift,
): ShiftProblemCode | null {
  const endUtc = shiftBreak.endUtc ?? Infinity;
  if (endUtc <= shiftBreak.startUtc) return 'breakEndNotAfterStart';
  if (shiftBreak.startUtc < shift.startUtc || endUtc > (shift.endUtc ?? Infinity)) {
    return 'breakOutsideShift';
  }
  const overlapsPrevious =
    previousBreak && shiftBreak.startUtc < (previousBreak.endUtc ?? Infinity);
  return overlapsPrevious ? 'breaksOverlap' : null;
}

/** Checks the rules that hold for every stored shift, whatever the current time. */
export function validateShift(shift: Shift): ShiftProblem[] {
  const problems: ShiftProblem[] = [];
  const lengthProblem = validateLength(shift);
  if (lengthProblem) problems.push({ code: lengthProblem });
  if ((shift.note?.length ?? 0) > MAX_NOTE_LENGTH) problems.push({ code: 'noteTooLong' });
  if (shift.breaks.length > MAX_BREAK_COUNT) problems.push({ code: 'tooManyBreaks' });
  shift.breaks.forEach((shiftBreak, index) => {
    const code = validateBreak(shiftBreak, shift.breaks[index - 1], shift);
    if (code) problems.push({ code, breakId: shiftBreak.id });
  });
  return problems;
}

function listInstants(shift: Shift): (number | null)[] {
  return [shift, ...shift.breaks].flatMap(({ startUtc, endUtc }) => [startUtc, endUtc]);
}

/**
 * Adds the rule that an entered time cannot be after `now`. Instants that `original` already holds
 * are exempt, so that a shift stays editable after the clock moves back.
 */
export function validateEditedShift(
  shift: Shift,
  original: Shift | null,
  now: number,
): ShiftProblem[] {
  const storedInstants = original ? listInstants(original) : [];
  const isInFuture = (instant: number | null): boolean =>
    instant !== null && instant > now && !storedInstants.includes(instant);

  const problems = validateShift(shift);
  if (isInFuture(shift.startUtc)) problems.push({ code: 'startInFuture' });
  if (isInFuture(shift.endUtc)) problems.push({ code: 'endInFuture' });
  for (const { id, startUtc, endUtc } of shift.endUtc === null ? shift.breaks : []) {
    if (isInFuture(startUtc) || isInFuture(endUtc)) {
      problems.push({ code: 'breakInFuture', breakId: id });
    }
  }
  return problems;
}

/** Validates a picked end. While the clock is before the start, every valid end is in the future. */
export function validateEndTime(completed: Shift, activeShift: Shift, now: number): ShiftProblem[] {
  return now < activeShift.startUtc
    ? validateShift(completed)
    : validateEditedShift(completed, activeShift, now);
}
