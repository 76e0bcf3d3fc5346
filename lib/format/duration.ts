import { SECOND_MS } from '../domain/time';
import { t } from '../i18n';

export function padTwoDigits(value: number): string {
  return String(value).padStart(2, '0');
}

/** Returns "7:05". Hours are not grouped, so files can use it too. */
export function formatDuration(minutes: number): string {
  const magnitude = Math.abs(minutes);
  return `${minutes < 0 ? '−' : ''}${Math.floor(magnitude / 60)}:${padTwoDigits(magnitude % 60)}`;
}

/** Returns the parts of a live timer, such as "3:12" and ":09". Rounds down. */
export function formatTimer(durationMs: number): { hoursAndMinutes: string; seconds: string } {
  const totalSeconds = Math.floor(durationMs / SECOND_MS);
  return {
    hoursAndMinutes: formatDuration(Math.floor(totalSeconds / 60)),
    seconds: `:${padTwoDigits(totalSeconds % 60)}`,
  };
}

/** Returns "3 hours 12 minutes", for sentences, screen readers and voice answers. */
export function formatDurationInWords(minutes: number): string {
  const hoursText = t('common.hourCount', { count: Math.floor(minutes / 60) });
  const minutesText = t('common.minuteCount', { count: minutes % 60 });
  if (minutes < 60) return minutesText;
  return minutes % 60 === 0 ? hoursText : `${hoursText} ${minutesText}`;
}
