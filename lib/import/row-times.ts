import { centerInLongestInterval } from '../domain/auto-break';
import type { LocalDay } from '../domain/calendar';
import { compareByStart, DAY_MS, getDurationMs, HOUR_MS, type Interval } from '../domain/time';
import { getLocalDay, resolveWallClock } from '../domain/time-zone';
import { parseBreakDurationMs } from './amount-cells';
import type { Columns } from './columns';
import { parseClockTime, splitDateTime, type ClockTime } from './date-cells';
import { RowProblem } from './skipped-row';
import { getCell, type Row } from './table';

const CLOCK_TEXT = String.raw`\d{1,2}[:.]\d\d(?::\d\d)?(?:\s*[ap]\.?m\.?)?`;
const BREAK_RANGE = new RegExp(String.raw`(${CLOCK_TEXT})\s*(?:to|-|–)\s*(${CLOCK_TEXT})`, 'gi');

export interface TimeReader {
  columns: Columns;
  timeZone: string;
  parseDay(dateText: string): LocalDay | null;
}

function requireTime(timeText: string, cell: string): ClockTime {
  const time = parseClockTime(timeText);
  if (!time) throw new RowProblem('unreadableTime', cell);
  return time;
}

/** Reads the date from the time's own cell, or else from `dateCell`. `day` is null if neither has one. */
function readDateTime(
  cell: string,
  dateCell: string,
  reader: TimeReader,
): { day: LocalDay | null; time: ClockTime } {
  const { dateText: ownDateText, timeText } = splitDateTime(cell);
  const time = requireTime(timeText, cell);
  const dateText = ownDateText || splitDateTime(dateCell).dateText || dateCell;
  if (dateText === '') return { day: null, time };
  const day = reader.parseDay(dateText);
  if (day === null || day < 0) throw new RowProblem('unreadableDate', dateText);
  return { day, time };
}

function toInstant(day: LocalDay, time: ClockTime, timeZone: string, afterUtc?: number): number {
  const wallClock = day * DAY_MS + time.sinceMidnightMs;
  return time.offsetMs === undefined
    ? resolveWallClock(wallClock, timeZone, afterUtc)
    : wallClock - time.offsetMs;
}

/** Returns the first occurrence of `time` on or after `day` that is not before `fromUtc`. */
function findOccurrence(day: LocalDay, time: ClockTime, fromUtc: number, timeZone: string): number {
  const sameDayUtc = toInstant(day, time, timeZone, fromUtc - 1);
  return sameDayUtc >= fromUtc ? sameDayUtc : toInstant(day + 1, time, timeZone);
}

export function readShiftInterval(row: Row, reader: TimeReader): Interval {
  const { columns, timeZone } = reader;
  const startCell = getCell(row, columns, 'start');
  const endCell = getCell(row, columns, 'end');
  if (!startCell || !endCell) throw new RowProblem('noTimes');

  const start = readDateTime(startCell, getCell(row, columns, 'date'), reader);
  const end = readDateTime(endCell, getCell(row, columns, 'endDate'), reader);
  if (start.day === null) throw new RowProblem('noDate');
  const startUtc = toInstant(start.day, start.time, timeZone);
  const endUtc =
    end.day === null
      ? findOccurrence(start.day, end.time, startUtc, timeZone)
      : toInstant(end.day, end.time, timeZone, startUtc - 1);
  if (endUtc === startUtc) throw new RowProblem('zeroLength');

  // "9:00" to "5:00" is more likely an 8-hour day than a 20-hour one.
  const wrapsMidnight = end.day === null && end.time.sinceMidnightMs < start.time.sinceMidnightMs;
  if (wrapsMidnight && !end.time.isUnambiguous && start.time.sinceMidnightMs < 13 * HOUR_MS) {
    throw new RowProblem('missingMeridiem', `${startCell}–${endCell}`);
  }
  return { startUtc, endUtc };
}

/** Reads clock ranges such as "0.5h (01:00 to 01:30)". A bare duration goes in the middle. */
export function readBreakIntervals(
  row: Row,
  shift: Interval,
  { columns, timeZone }: TimeReader,
): Interval[] {
  const cell = getCell(row, columns, 'breaks');
  if (cell === '') return [];

  const findNext = (timeText: string, fromUtc: number): number =>
    findOccurrence(getLocalDay(fromUtc, timeZone), requireTime(timeText, cell), fromUtc, timeZone);
  const ranges = [...cell.matchAll(BREAK_RANGE)].map(([, startText = '', endText = '']) => {
    const startUtc = findNext(startText, shift.startUtc);
    return { startUtc, endUtc: findNext(endText, startUtc) };
  });
  if (ranges.length > 0) {
    // A list with an entry that has no clock range would otherwise lose that break.
    if (ranges.length < cell.split(';').filter(Boolean).length)
      throw new RowProblem('unreadableBreak', cell);
    return ranges.filter((range) => getDurationMs(range) > 0).sort(compareByStart);
  }

  const durationMs = parseBreakDurationMs(cell, columns.breakUnit);
  if (durationMs === null) throw new RowProblem('unreadableBreak', cell);
  if (durationMs > getDurationMs(shift)) throw new RowProblem('breakOutsideShift');
  return durationMs === 0 ? [] : [centerInLongestInterval([shift], durationMs)];
}
