import { centerInLongestInterval } from '../domain/auto-break';
import { listDays } from '../domain/calendar';
import { getShiftInterval, getWorkIntervals, type Break } from '../domain/shift';
import { compareByStart, getDurationMs, MINUTE_MS } from '../domain/time';
import { getLocalDay, resolveLocalTime, type TimeContext } from '../domain/time-zone';
import {
  changeShift,
  getDraftShift,
  resolvePickedTime,
  type PickedTime,
  type ShiftDraft,
} from './shift-draft';

const DEFAULT_BREAK_MS = 30 * MINUTE_MS;

export type BreakEdge = 'startUtc' | 'endUtc';

function setBreaks(draft: ShiftDraft, breaks: Break[]): ShiftDraft {
  const sortedBreaks = [...breaks].sort(compareByStart);
  const hasOpenBreak = sortedBreaks.some(({ endUtc }) => endUtc === null);
  const activeState = hasOpenBreak ? 'onBreak' : 'running';
  const state = draft.shift.endUtc === null ? activeState : 'completed';
  return changeShift({ ...draft, untrimmedBreaks: sortedBreaks }, { breaks: sortedBreaks, state });
}

/** Editing the automatic break turns it into an ordinary one that is no longer recalculated. */
function prepareBreakEdit(draft: ShiftDraft, breakId: string): ShiftDraft {
  if (draft.shift.breaks.some(({ id }) => id === breakId)) return draft;
  const breaks = getDraftShift(draft).breaks.map((shiftBreak) => ({
    ...shiftBreak,
    isAutomatic: false,
  }));
  return changeShift(draft, { breaks, isAutoBreakOverridden: true });
}

/** Adds up to 30 minutes in the middle of the longest stretch of work, if there is one. */
export function addBreak(draft: ShiftDraft, breakId: string, now: number): ShiftDraft {
  const work = getWorkIntervals(draft.shift, now);
  if (work.length === 0) return draft;
  const halfMin = Math.floor(Math.max(...work.map(getDurationMs)) / 2 / MINUTE_MS);
  const durationMs = Math.min(DEFAULT_BREAK_MS, Math.max(1, halfMin) * MINUTE_MS);
  const newBreak = {
    id: breakId,
    ...centerInLongestInterval(work, durationMs),
    isAutomatic: false,
  };
  return setBreaks(draft, [...draft.shift.breaks, newBreak]);
}

export function removeBreak(draft: ShiftDraft, breakId: string): ShiftDraft {
  const prepared = prepareBreakEdit(draft, breakId);
  return setBreaks(
    prepared,
    prepared.shift.breaks.filter(({ id }) => id !== breakId),
  );
}

/** Prefers the occurrence inside the shift, then the one nearest to `currentUtc`. */
function findOccurrenceInShift(
  draft: ShiftDraft,
  minuteOfDay: number,
  currentUtc: number,
  { now, timeZone }: TimeContext,
): number {
  const { startUtc, endUtc } = getShiftInterval(draft.shift, now);
  const startDay = getLocalDay(startUtc, timeZone);
  const endDay = Math.max(startDay, getLocalDay(endUtc, timeZone)) + 1;
  const occurrences = listDays({ startDay, endDay }).map((day) =>
    resolveLocalTime(day, minuteOfDay, timeZone, startUtc - 1),
  );
  const insideShift = occurrences.filter((instant) => instant >= startUtc && instant <= endUtc);
  return (insideShift.length > 0 ? insideShift : occurrences).reduce((nearest, instant) =>
    Math.abs(instant - currentUtc) < Math.abs(nearest - currentUtc) ? instant : nearest,
  );
}

export function pickBreakTime(
  draft: ShiftDraft,
  { breakId, edge, picked }: { breakId: string; edge: BreakEdge; picked: PickedTime },
  time: TimeContext,
): ShiftDraft {
  const prepared = prepareBreakEdit(draft, breakId);
  const breaks = prepared.shift.breaks.map((shiftBreak) => {
    if (shiftBreak.id !== breakId) return shiftBreak;
    const currentUtc = shiftBreak[edge] ?? time.now;
    const pickedUtc =
      picked.minuteOfDay === undefined
        ? resolvePickedTime(currentUtc, picked, time.timeZone, draft.shift.startUtc)
        : findOccurrenceInShift(draft, picked.minuteOfDay, currentUtc, time);
    return { ...shiftBreak, [edge]: pickedUtc };
  });
  return setBreaks(prepared, breaks);
}
