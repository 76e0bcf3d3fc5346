import { DAY_MS, MINUTE_MS, MINUTES_PER_DAY } from '../domain/time';
import type { DateTimePickerProps } from '../services/services';

// The native pickers work on wall clock values in this zone. The domain then resolves them in the
// device's zone, so skipped and repeated times behave the same on both platforms.
export const PICKER_TIME_ZONE = 'UTC';

/** The time pickers need some date. A recent one avoids their handling of dates before 1970. */
const TIME_PICKER_DAY_START = Date.UTC(2024, 0, 15);

/** A date is placed at noon, so that it is the same date in most zones. */
export function toPickerDate(mode: DateTimePickerProps['mode'], value: number): Date {
  return new Date(
    mode === 'date' ? (value + 0.5) * DAY_MS : TIME_PICKER_DAY_START + value * MINUTE_MS,
  );
}

export function fromPickerDate(mode: DateTimePickerProps['mode'], date: Date): number {
  return mode === 'date'
    ? Math.floor(date.getTime() / DAY_MS)
    : Math.floor(date.getTime() / MINUTE_MS) % MINUTES_PER_DAY;
}
