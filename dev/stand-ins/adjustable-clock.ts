import type { Clock } from '../../lib/services/clock';

export interface ClockAdjustment {
  offsetMs: number;
  timeZone: string | null;
}

export const NO_ADJUSTMENT: ClockAdjustment = { offsetMs: 0, timeZone: null };

export interface AdjustableClock extends Clock {
  adjustment: ClockAdjustment;
}

/** Runs at the speed of `baseClock`, from another time or in another zone. */
export function createAdjustableClock(
  baseClock: Clock,
  adjustment: ClockAdjustment,
): AdjustableClock {
  const clock: AdjustableClock = {
    adjustment,
    getNow: () => baseClock.getNow() + clock.adjustment.offsetMs,
    getTimeZone: () => clock.adjustment.timeZone ?? baseClock.getTimeZone(),
    subscribe: baseClock.subscribe,
  };
  return clock;
}
