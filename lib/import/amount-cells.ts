import { CURRENCIES, getCurrencyExponent, isCurrencyCode } from '../domain/currencies';
import { parseScaledDecimal } from '../domain/number-input';
import { HOUR_MS, MINUTE_MS, SECOND_MS } from '../domain/time';
import type { Columns } from './columns';

const DOLLAR_SIGN_CURRENCIES = CURRENCIES.filter(({ name }) => /dollar|peso|real/i.test(name)).map(
  ({ code }) => code,
);

/** The first currency of a shared symbol applies, unless the assumed currency is among them. */
const CURRENCIES_BY_SYMBOL: Record<string, string[]> = {
  '€': ['EUR'],
  '£': ['GBP'],
  '₹': ['INR'],
  '₩': ['KRW'],
  '¥': ['JPY', 'CNY'],
  R$: ['BRL'],
  CA$: ['CAD'],
  A$: ['AUD'],
  US$: ['USD'],
  $: ['USD', ...DOLLAR_SIGN_CURRENCIES],
};

/** Returns the currency that a cell such as "13,20 €" or "USD" names, if any. */
export function findCurrency(cell: string, assumedCurrency: string): string | null {
  const symbol = cell.replace(/\/\s*h\w*$|[\d\s.,'’-]/gi, '').toUpperCase();
  if (isCurrencyCode(symbol)) return symbol;
  const candidates = CURRENCIES_BY_SYMBOL[symbol] ?? [];
  return candidates.includes(assumedCurrency) ? assumedCurrency : (candidates[0] ?? null);
}

/** Returns minor units, or null if the cell is not a non-negative amount or is ambiguous. */
export function parseAmount(cell: string, currency: string): number | null {
  // The prefix excludes signs, and spreadsheet errors such as "#DIV/0!" and "Err:502".
  const digits = /^[^\d.,(#:−-]*([\d.,'’\s]+)[^\d)-]*$/.exec(cell)?.[1]?.trim() ?? '';
  const exponent = getCurrencyExponent(currency);
  // Four or more decimals cannot be a thousands group. They come from a spreadsheet's formula.
  if (/^\d+[.,]\d{4,}$/.test(digits))
    return Math.round(Number(digits.replace(',', '.')) * 10 ** exponent);
  return parseScaledDecimal(digits, exponent);
}

function parseNumber(text: string): number | null {
  return /^(\d+|\d*[.,]\d+)$/.test(text) ? Number(text.replace(',', '.')) : null;
}

/** Parses "2:30", "2:30:00", "2h 30m" or "30 min". A bare number counts in `bareUnitMs`. */
export function parseDurationMs(cell: string, bareUnitMs = HOUR_MS): number | null {
  const [, hours, minutes, seconds = '0'] = /^(\d+):([0-5]\d)(?::([0-5]\d))?$/.exec(cell) ?? [];
  if (hours)
    return Number(hours) * HOUR_MS + Number(minutes) * MINUTE_MS + Number(seconds) * SECOND_MS;
  const bareNumber = parseNumber(cell);
  if (bareNumber !== null) return Math.round(bareNumber * bareUnitMs);
  const [, hourPart, minutePart] =
    /^(?:([\d.,]+)\s*h[a-z]*\.?\s*)?(?:(\d+)\s*(?:m[a-z]*\.?)?)?$/i.exec(cell) ?? [];
  const hourCount = parseNumber(hourPart ?? '0');
  if ((!hourPart && !minutePart) || hourCount === null) return null;
  return Math.round(hourCount * HOUR_MS) + Number(minutePart ?? 0) * MINUTE_MS;
}

/** No break lasts this many hours, and none is written as fewer minutes. */
const SMALLEST_MINUTE_COUNT = 5;

/** A column that holds a value such as "0.5" is in hours. */
export function hasFractionalHours(cell: string): boolean {
  const value = parseNumber(cell);
  return value !== null && value < SMALLEST_MINUTE_COUNT && !Number.isInteger(value);
}

/** Without a known unit, a bare "15" is minutes, and a bare "1" is ambiguous. */
export function parseBreakDurationMs(cell: string, unit: Columns['breakUnit']): number | null {
  const value = parseNumber(cell);
  const isSmall = value !== null && value > 0 && value < SMALLEST_MINUTE_COUNT;
  if (isSmall && unit === null) return null;
  const durationMs = parseDurationMs(cell, isSmall && unit === 'hours' ? HOUR_MS : MINUTE_MS);
  // "0.33" hours stands for 20 minutes.
  return durationMs !== null && !cell.includes(':')
    ? Math.round(durationMs / MINUTE_MS) * MINUTE_MS
    : durationMs;
}
