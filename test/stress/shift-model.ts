// A second statement of the shift rules, which shares no code with the app.

const HOUR_MS = 3_600_000;
const DAY_MS = 24 * HOUR_MS;

export interface ModelShift {
  jobId: string;
  start: number;
  end: number | null;
  breaks: [start: number, end: number | null][];
}

/** Each method returns false, and changes nothing, where the app must refuse. */
export class ShiftModel {
  shifts: ModelShift[] = [];

  get active() {
    return this.shifts.find(({ end }) => end === null);
  }

  start(jobId: string, now: number) {
    if (this.active) return this.active.jobId === jobId;
    const laterEnds = this.shifts
      .filter(({ start, end }) => end > now && start < now + DAY_MS)
      .map(({ end }) => end);
    this.shifts.push({ jobId, start: Math.max(now, ...laterEnds), end: null, breaks: [] });
    return true;
  }

  switchJob(jobId: string, now: number) {
    return (
      this.active?.jobId === jobId || (this.stop(now, 14 * HOUR_MS - 1) && this.start(jobId, now))
    );
  }

  takeBreak(now: number) {
    if (this.active && !this.isOnBreak()) this.active.breaks.push([this.getTransition(now), null]);
    return this.active !== undefined;
  }

  resume(now: number) {
    if (this.active) this.active.breaks = clipBreaks(this.active.breaks, this.getTransition(now));
    return this.active !== undefined;
  }

  /** Refuses a shift that has been open for longer than `maxLengthMs`. */
  stop(now: number, maxLengthMs = 7 * DAY_MS) {
    if (!this.active || now < this.active.start) return false;
    const end = this.getTransition(now);
    if (end - this.active.start > maxLengthMs) return false;
    if (end === this.active.start) return this.remove(this.active);
    return this.complete(end);
  }

  stopAt(end: number, now: number) {
    const { active } = this;
    if (!active || end <= active.start || end - active.start > 7 * DAY_MS) return false;
    return (end <= now || now < active.start) && this.complete(end);
  }

  add(jobId: string, start: number, end: number, now: number) {
    if (end > now || this.overlaps({ jobId, start, end, breaks: [] })) return false;
    this.shifts.push({ jobId, start, end, breaks: [] });
    return true;
  }

  extend(shift: ModelShift, end: number, now: number) {
    if (end > now || end - shift.start > 7 * DAY_MS || this.overlaps({ ...shift, end }, shift))
      return false;
    shift.end = end;
    return true;
  }

  remove(shift: ModelShift) {
    this.shifts = this.shifts.filter((other) => other !== shift);
    return true;
  }

  private isOnBreak() {
    return this.active.breaks.at(-1)?.[1] === null;
  }

  private getTransition(now: number) {
    return Math.max(
      now,
      this.active.start,
      ...this.active.breaks.flat().map((instant) => instant ?? 0),
    );
  }

  private overlaps({ jobId, start, end }: ModelShift, ignored?: ModelShift) {
    return this.shifts.some(
      (other) =>
        other !== ignored &&
        other.jobId === jobId &&
        other.start < end &&
        (other.end ?? Infinity) > start,
    );
  }

  private complete(end: number) {
    const { active } = this;
    if (this.overlaps({ ...active, end }, active)) return false;
    Object.assign(active, { end, breaks: clipBreaks(active.breaks, end) });
    return true;
  }
}

function clipBreaks(breaks: ModelShift['breaks'], limit: number): ModelShift['breaks'] {
  return breaks
    .map(([start, end]) => [start, Math.min(end ?? limit, limit)])
    .filter(([start, end]) => end > start);
}
