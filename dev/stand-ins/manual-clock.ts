import type { Clock } from '../../lib/services/clock';

/** A clock that moves only when told to. */
export class ManualClock implements Clock {
  private readonly listeners = new Set<() => void>();

  constructor(
    private now: number,
    public timeZone: string,
  ) {}

  getNow(): number {
    return this.now;
  }

  getTimeZone(): string {
    return this.timeZone;
  }

  setNow(now: number): void {
    this.now = now;
    this.listeners.forEach((listener) => listener());
  }

  subscribe(listener: () => void): () => void {
    this.listeners.add(listener);
    return () => this.listeners.delete(listener);
  }
}
