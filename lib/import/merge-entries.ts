import { MAX_SHIFT_MS } from '../domain/shift';
import { compareByStart } from '../domain/time';
import { getDayStartUtc, getLocalDay } from '../domain/time-zone';
import type { Entry } from './entries';

function isContinuation(earlier: Entry, later: Entry, timeZone: string): boolean {
  return (
    earlier.endUtc === later.startUtc &&
    later.startUtc === getDayStartUtc(getLocalDay(later.startUtc, timeZone), timeZone) &&
    later.endUtc - earlier.startUtc <= MAX_SHIFT_MS &&
    earlier.rateMinor === later.rateMinor &&
    earlier.currency === later.currency &&
    earlier.note === later.note
  );
}

/** Rejoins the rows into which Hourwick's own export split a shift at midnight. */
export function mergeSplitEntries(entries: readonly Entry[], timeZone: string): Entry[] {
  const merged: Entry[] = [];
  const latestByJob = new Map<string, Entry>();
  for (const entry of [...entries].sort(compareByStart)) {
    const earlier = latestByJob.get(entry.jobName);
    if (earlier && isContinuation(earlier, entry, timeZone)) {
      earlier.endUtc = entry.endUtc;
      earlier.breaks = [...earlier.breaks, ...entry.breaks];
      earlier.statedMs = (earlier.statedMs ?? 0) + (entry.statedMs ?? 0);
      earlier.statedAmountMinor = (earlier.statedAmountMinor ?? 0) + (entry.statedAmountMinor ?? 0);
    } else {
      const copy = { ...entry };
      merged.push(copy);
      latestByJob.set(entry.jobName, copy);
    }
  }
  return merged;
}
