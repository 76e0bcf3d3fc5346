import { parseIsoDate, toIsoDate } from '../../lib/domain/calendar';
import { parseHours } from '../../lib/domain/number-input';
import { formatDuration } from '../../lib/format/duration';
import type { DateTimePickerProps } from '../../lib/services/services';

/** Returns "2027-01-14" or "09:30". */
export function toPickerText(mode: DateTimePickerProps['mode'], value: number): string {
  return mode === 'date' ? toIsoDate(value) : formatDuration(value).padStart(5, '0');
}

export function parsePickerText(mode: DateTimePickerProps['mode'], text: string): number | null {
  return mode === 'date' ? parseIsoDate(text) : parseHours(text);
}
