import {
  getMonthRange,
  getYear,
  type DayRange,
  type LocalDay,
  type Weekday,
} from '../domain/calendar';
import { getCurrencyExponent } from '../domain/currencies';
import type { Money } from '../domain/money';
import { DAY_MS, MINUTE_MS } from '../domain/time';
import { getMinuteOfDay } from '../domain/time-zone';
import type { DeviceLocale } from '../services/services';
import { padTwoDigits } from './duration';

const DAY_STYLES = {
  weekday: { weekday: 'long' },
  weekdayShort: { weekday: 'short' },
  monthShort: { month: 'short' },
  monthYear: { month: 'long', year: 'numeric' },
  monthYearShort: { month: 'short', year: 'numeric' },
  dayMonth: { day: 'numeric', month: 'short' },
  dayMonthYear: { day: 'numeric', month: 'short', year: 'numeric' },
  dayMonthYearLong: { day: 'numeric', month: 'long', year: 'numeric' },
  short: { weekday: 'short', day: 'numeric', month: 'short' },
  shortWithYear: { weekday: 'short', day: 'numeric', month: 'short', year: 'numeric' },
  long: { weekday: 'long', day: 'numeric', month: 'long' },
} as const satisfies Record<string, Intl.DateTimeFormatOptions>;

export type DayStyle = keyof typeof DAY_STYLES;

/** 1970-01-04 was a Sunday, so adding an ISO weekday number gives a day with that weekday. */
const FIRST_SUNDAY: LocalDay = 3;

function getOrCreate<T>(cache: Map<string, T>, key: string, createValue: () => T): T {
  const value = cache.get(key) ?? createValue();
  cache.set(key, value);
  return value;
}

/** Formats values for one locale. Creating an `Intl` formatter is slow on Hermes, so each is reused. */
export class Formatter {
  private readonly dateFormats = new Map<string, Intl.DateTimeFormat>();
  private readonly numberFormats = new Map<string, Intl.NumberFormat>();

  constructor(readonly locale: DeviceLocale) {}

  formatNumber(value: number): string {
    return this.getNumberFormat('number', { maximumFractionDigits: 2 }).format(value);
  }

  /** Returns "1,234:56". */
  formatHours(minutes: number): string {
    const hours = Math.floor(minutes / 60);
    return `${hours < 1000 ? hours : this.formatNumber(hours)}:${padTwoDigits(minutes % 60)}`;
  }

  formatMoney(amountMinor: number, currency: string): string {
    const exponent = getCurrencyExponent(currency);
    return this.getNumberFormat(currency, {
      style: 'currency',
      currency,
      minimumFractionDigits: exponent,
      maximumFractionDigits: exponent,
    }).format(amountMinor / 10 ** exponent);
  }

  /** Returns one text per currency. Currencies that share a symbol in this locale get their code. */
  formatTotals(totals: readonly Money[]): string[] {
    const symbols = totals.map(({ currency }) => this.getCurrencySymbol(currency));
    const isAmbiguous = new Set(symbols).size < symbols.length;
    return totals.map(({ amountMinor, currency }) => {
      const text = this.formatMoney(amountMinor, currency);
      return isAmbiguous ? `${text} ${currency}` : text;
    });
  }

  getCurrencySymbol(currency: string): string {
    // Hermes on iOS has no `formatToParts`, so the symbol is what remains without the digits.
    return this.formatMoney(0, currency)
      .replace(/[0٠۰]([.,٫][0٠۰]+)?/, '')
      .trim();
  }

  formatDay(day: LocalDay, style: DayStyle): string {
    return this.getDateFormat(style, DAY_STYLES[style]).format(day * DAY_MS);
  }

  /** Returns "Wed 13 Jan", with the year if it differs from the year of `today`. */
  formatShortDay(day: LocalDay, today: LocalDay): string {
    return this.formatDay(day, getYear(day) === getYear(today) ? 'short' : 'shortWithYear');
  }

  formatWeekday(weekday: Weekday, style: 'weekday' | 'weekdayShort' = 'weekday'): string {
    return this.formatDay(FIRST_SUNDAY + weekday, style);
  }

  /** Omits the year only if `today` is given and the whole range lies in its year. */
  formatDayRange({ startDay, endDay }: DayRange, today?: LocalDay): string {
    const month = getMonthRange(startDay);
    if (startDay === month.startDay && endDay === month.endDay) {
      return this.formatDay(startDay, 'monthYear');
    }
    const lastDay = endDay - 1;
    const isOneYear = getYear(startDay) === getYear(lastDay);
    const isCurrentYear = isOneYear && today !== undefined && getYear(lastDay) === getYear(today);
    const lastText = this.formatDay(lastDay, isCurrentYear ? 'dayMonth' : 'dayMonthYear');
    if (startDay === lastDay) return lastText;
    return `${this.formatDay(startDay, isOneYear ? 'dayMonth' : 'dayMonthYear')} – ${lastText}`;
  }

  /** Formats a duration since local midnight as a clock time. */
  formatClockTime(sinceMidnightMs: number, hasSeconds = false): string {
    const { uses24HourClock } = this.locale;
    return this.getDateFormat(`time-${hasSeconds}`, {
      hour: uses24HourClock ? '2-digit' : 'numeric',
      minute: '2-digit',
      hourCycle: uses24HourClock ? 'h23' : 'h12',
      ...(hasSeconds && { second: '2-digit' }),
    }).format(sinceMidnightMs);
  }

  formatMinuteOfDay(minuteOfDay: number): string {
    return this.formatClockTime(minuteOfDay * MINUTE_MS);
  }

  formatTime(instant: number, timeZone: string): string {
    return this.formatMinuteOfDay(getMinuteOfDay(instant, timeZone));
  }

  private getNumberFormat(key: string, options: Intl.NumberFormatOptions): Intl.NumberFormat {
    return getOrCreate(
      this.numberFormats,
      key,
      () => new Intl.NumberFormat(this.locale.languageTag, options),
    );
  }

  /** Callers pass wall clock values, so the formatter itself never applies a zone. */
  private getDateFormat(key: string, options: Intl.DateTimeFormatOptions): Intl.DateTimeFormat {
    return getOrCreate(
      this.dateFormats,
      key,
      () =>
        new Intl.DateTimeFormat(this.locale.languageTag, {
          ...options,
          timeZone: 'UTC',
          calendar: 'gregory',
        }),
    );
  }
}

const formattersByLocale = new Map<string, Formatter>();

/** Returns the same instance for equal locales. */
export function getFormatter(locale: DeviceLocale): Formatter {
  return getOrCreate(formattersByLocale, JSON.stringify(locale), () => new Formatter(locale));
}
