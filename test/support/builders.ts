import { TZDate } from '@date-fns/tz';
import { randomUUID } from 'node:crypto';
import { buildJob } from '../../dev/sample-data/builders';
import { parseIsoDate } from '../../lib/domain/calendar';
import type { Job } from '../../lib/domain/job';
import type { Shift } from '../../lib/domain/shift';
import { completeShift, createRunningShift } from '../../lib/domain/shift-transitions';

export const BERLIN = 'Europe/Berlin';
/** A Thursday. */
const TODAY = '2027-01-14';

/** Parses "09:00" on `TODAY`, "2027-01-13 09:00:30", or an ISO time with an offset. */
export function parseTime(text: string, timeZone = BERLIN): number {
  if (text.includes('T')) return Date.parse(text);
  const [year, month, day, hour, minute, second = 0] = (
    text.includes('-') ? text : `${TODAY} ${text}`
  )
    .split(/\D/)
    .map(Number);
  return new TZDate(year, month - 1, day, hour, minute, second, timeZone).getTime();
}

export function parseRange(firstDate: string, lastDate = firstDate) {
  return { startDay: parseIsoDate(firstDate), endDay: parseIsoDate(lastDate) + 1 };
}

export function createJob(fields: Partial<Job> = {}): Job {
  return buildJob(
    { createId: randomUUID, now: parseTime('08:00'), timeZone: BERLIN },
    { name: 'Cafe', ...fields },
  );
}

export interface ShiftOptions {
  job?: Job;
  breaks?: [start: string, end: string | null][];
  timeZone?: string;
  note?: string;
}

const DEFAULT_JOB = createJob();

/** A null `end` gives an active shift. */
export function createShift(
  start: string,
  end: string | null,
  { job = DEFAULT_JOB, breaks = [], timeZone = BERLIN, note }: ShiftOptions = {},
): Shift {
  const running = createRunningShift(randomUUID(), job, parseTime(start, timeZone), timeZone);
  const shift = end === null ? running : completeShift(running, parseTime(end, timeZone), timeZone);
  return {
    ...shift,
    state: breaks.some(([, breakEnd]) => breakEnd === null) ? 'onBreak' : shift.state,
    note: note ?? null,
    breaks: breaks.map(([breakStart, breakEnd]) => ({
      id: randomUUID(),
      startUtc: parseTime(breakStart, timeZone),
      endUtc: breakEnd === null ? null : parseTime(breakEnd, timeZone),
      isAutomatic: false,
    })),
  };
}
