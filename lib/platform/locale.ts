import { getCalendars, getLocales, Weekday } from 'expo-localization';
import type { DeviceLocale } from '../services/services';

export function getDeviceLocale(): DeviceLocale {
  const [{ languageTag, regionCode, currencyCode, decimalSeparator }] = getLocales();
  const [{ uses24hourClock, firstWeekday }] = getCalendars();
  return {
    languageTag,
    regionCode,
    currencyCode,
    decimalSeparator: decimalSeparator === ',' ? ',' : '.',
    uses24HourClock: uses24hourClock ?? true,
    weekStart: firstWeekday === Weekday.SUNDAY ? 7 : 1,
  };
}
