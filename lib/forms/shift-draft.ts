import { dequal } from 'dequal';
import { applyAutoBreak } from '../domain/auto-break';
import type { LocalDay } from '../domain/calendar';
import type { Job } from '../domain/job';
import { getPaySnapshot, type Break, type Shift } from '../domain/shift';
import { completeShift, createRunningShift, trimBreaks } from '../domain/shift-transitions';
import { validateShift } from '../domain/shift-validation';
import { floorToMinute, HOUR_MS } from '../domain/time';
import {
  getDayStartUtc,
  getLocalDay,
  getMinuteOfDay,
  getOffsetMin,
  resolveLocalTime,
  type TimeContext,
} from '../domain/time-zone';

export interface ShiftDraft {
  shift: Shift;
  /** The breaks as last edited. Moving an end trims a copy, so moving it back restores them. */
  untrimmedBreaks: Break[];
  /** In a new shift, the end date follows from the two times until the user picks it. */
  isEndDateAutomatic: boolean;
  autoBreakId: string;
}

export interface PickedTime {
  day?: LocalDay;
  minuteOfDay?: number;
}

const DEFAULT_START_MIN = 9 * 60;
const DEFAULT_END_MIN = 17 * 60;

export function createShiftDraft(shift: Shift, autoBreakId: string): ShiftDraft {
  const storedAutoBreakId = shift.breaks.find(({ isAutomatic }) => isAutomatic)?.id;
  const breaks = shift.breaks.filter(({ isAutomatic }) => !isAutomatic);
  return {
    shift: { ...shift, breaks },
    untrimmedBreaks: breaks,
    isEndDateAutomatic: false,
    autoBreakId: storedAutoBreakId ?? autoBreakId,
  };
}

/** Proposes 09:00 to 17:00 on `day`, or the hour before now while that would be in the future. */
export function createManualDraft(
  job: Job,
  day: LocalDay,
  { now, timeZone }: TimeContext,
  createId: () => string,
): ShiftDraft {
  const defaultEndUtc = resolveLocalTime(day, DEFAULT_END_MIN, timeZone);
  const endUtc = Math.min(defaultEndUtc, floorToMinute(now));
  const dayStartUtc = getDayStartUtc(day, timeZone);
  const recentStartUtc =
    endUtc > dayStartUtc ? Math.max(dayStartUtc, endUtc - HOUR_MS) : endUtc - HOUR_MS;
  const startUtc =
    endUtc === defaultEndUtc ? resolveLocalTime(day, DEFAULT_START_MIN, timeZone) : recentStartUtc;
  const shift = completeShift(
    createRunningShift(createId(), job, startUtc, timeZone),
    endUtc,
    timeZone,
  );
  return { ...createShiftDraft(shift, createId()), isEndDateAutomatic: true };
}

/** Returns the shift as it would be saved, with its automatic break. */
export function getDraftShift({ shift, autoBreakId }: ShiftDraft): Shift {
  return validateShift(shift).length > 0 ? shift : applyAutoBreak(shift, () => autoBreakId);
}

export function hasTrimmedBreaks({ shift, untrimmedBreaks }: ShiftDraft): boolean {
  return !dequal(shift.breaks, untrimmedBreaks);
}

export function changeShift(draft: ShiftDraft, changes: Partial<Shift>): ShiftDraft {
  return { ...draft, shift: { ...draft.shift, ...changes } };
}

/** Serves both a change of job and "apply current rate". */
export function applyJob(draft: ShiftDraft, job: Job): ShiftDraft {
  return changeShift(draft, { jobId: job.id, ...getPaySnapshot(job) });
}

export function resolvePickedTime(
  currentUtc: number,
  picked: PickedTime,
  timeZone: string,
  afterUtc?: number,
): number {
  const day = picked.day ?? getLocalDay(currentUtc, timeZone);
  const minuteOfDay = picked.minuteOfDay ?? getMinuteOfDay(currentUtc, timeZone);
  return resolveLocalTime(day, minuteOfDay, timeZone, afterUtc);
}

/** Returns the first instant after `afterUtc` at which the local clock shows `minuteOfDay`. */
export function findNextOccurrence(
  minuteOfDay: number,
  afterUtc: number,
  timeZone: string,
): number {
  const day = getLocalDay(afterUtc, timeZone);
  const sameDayUtc = resolveLocalTime(day, minuteOfDay, timeZone, afterUtc);
  return sameDayUtc > afterUtc ? sameDayUtc : resolveLocalTime(day + 1, minuteOfDay, timeZone);
}

function changeBounds(draft: ShiftDraft, changes: Partial<Shift>): ShiftDraft {
  const { startUtc, endUtc } = { ...draft.shift, ...changes };
  const isOrdered = endUtc === null || endUtc > startUtc;
  const breaks = isOrdered
    ? trimBreaks(draft.untrimmedBreaks, startUtc, endUtc)
    : draft.shift.breaks;
  return changeShift(draft, { ...changes, breaks });
}

function setEndUtc(draft: ShiftDraft, endUtc: number, timeZone: string): ShiftDraft {
  return changeBounds(draft, { endUtc, endTzOffsetMin: getOffsetMin(endUtc, timeZone) });
}

function setStartUtc(draft: ShiftDraft, startUtc: number, timeZone: string): ShiftDraft {
  return changeBounds(draft, { startUtc, startTzOffsetMin: getOffsetMin(startUtc, timeZone) });
}

export function pickEnd(draft: ShiftDraft, picked: PickedTime, timeZone: string): ShiftDraft {
  const { startUtc, endUtc } = draft.shift;
  if (endUtc === null) return draft;
  const isEndDateAutomatic = draft.isEndDateAutomatic && picked.day === undefined;
  const pickedUtc = isEndDateAutomatic
    ? findNextOccurrence(picked.minuteOfDay ?? getMinuteOfDay(endUtc, timeZone), startUtc, timeZone)
    : resolvePickedTime(endUtc, picked, timeZone, startUtc);
  return setEndUtc({ ...draft, isEndDateAutomatic }, pickedUtc, timeZone);
}

export function pickStart(draft: ShiftDraft, picked: PickedTime, timeZone: string): ShiftDraft {
  const startUtc = resolvePickedTime(draft.shift.startUtc, picked, timeZone);
  if (!draft.isEndDateAutomatic) return setStartUtc(draft, startUtc, timeZone);

  // A new shift moves to another date as a whole.
  const dayCount = getLocalDay(startUtc, timeZone) - getLocalDay(draft.shift.startUtc, timeZone);
  const moveByDays = (instant: number): number =>
    resolvePickedTime(instant, { day: getLocalDay(instant, timeZone) + dayCount }, timeZone);
  const untrimmedBreaks = draft.untrimmedBreaks.map((shiftBreak) => ({
    ...shiftBreak,
    startUtc: moveByDays(shiftBreak.startUtc),
    endUtc: shiftBreak.endUtc && moveByDays(shiftBreak.endUtc),
  }));
  return pickEnd(setStartUtc({ ...draft, untrimmedBreaks }, startUtc, timeZone), {}, timeZone);
}
