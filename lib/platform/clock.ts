import { AppState } from 'react-native';
import type { Clock } from '../services/clock';

/** A one-second interval drifts against the shift's own seconds, and the timer would skip some. */
const TICK_INTERVAL_MS = 250;

export const systemClock: Clock = {
  getNow: () => Date.now(),
  // iOS rejects some zone aliases, so the name comes from the same `Intl` that will resolve it.
  getTimeZone: () => Intl.DateTimeFormat().resolvedOptions().timeZone,
  subscribe(listener) {
    const timer = setInterval(() => {
      if (AppState.currentState !== 'background') listener();
    }, TICK_INTERVAL_MS);
    return () => clearInterval(timer);
  },
};
