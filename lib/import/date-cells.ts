import { UTCDateMini } from '@date-fns/utc/date/mini';
import { parse } from 'date-fns/parse';
import { parseIsoDate, type LocalDay } from '../domain/calendar';
import { DAY_MS, HOUR_MS, MINUTE_MS, SECOND_MS } from '../domain/time';
import { padTwoDigits } from '../format/duration';

export type DateOrder = 'dmy' | 'mdy';

export interface ClockTime {
  sinceMidnightMs: number;
  /** False for a time such as "5:00", which could be missing its PM. */
  isUnambiguous: boolean;
  /** Present if the text names its UTC offset. */
  offsetMs?: number;
}

const TIME =
  /^(\d{1,2})(?:[:.h](\d\d)(?:[:.](\d\d)(?:[.,]\d+)?)?)?\s*(?:([ap])\.?\s?m?\.?)?\s*(z|utc|[+-]\d\d(?::?\d\d)?)?$/i;
/** A time follows a space or "T". It has minutes or AM/PM, unlike the last number of a date. */
const DATE_THEN_TIME =
  /^(.*\d\.?)(?:,?\s+(?:at\s+)?|T)(\d{1,2}(?:[:.h]\d\d(?!\.\d{4})|\s*[ap]\.?\s?m).*)$/i;
const WEEKDAY_PREFIX = /^(?:mon|tue|wed|thu|fri|sat|sun)[a-z]*\.?,?\s+/i;
const YEAR_FIRST_DATE = /^(\d{4})(?:[-/.]\s?(\d{1,2})[-/.]\s?(\d{1,2})\.?|(\d\d)(\d\d))$/;
const YEAR_LAST_DATE = /^(\d{1,2})([-/.])\s?(\d{1,2})\2\s?(\d{4}|\d\d)\.?$/;
const NAMED_MONTH_FORMATS = ['d MMMM yy', 'd MMMM yyyy', 'MMMM d yy', 'MMMM d yyyy'];
/** date-fns resolves a two-digit year to within 50 years of this date. */
const REFERENCE_DATE = new UTCDateMini(Date.UTC(2030, 0));

function parseOffsetMs(text: string): number {
  const [, sign, hours = '0', minutes = '0'] = /([+-])(\d\d):?(\d\d)?/.exec(text) ?? [];
  return (sign === '-' ? -1 : 1) * (Number(hours) * HOUR_MS + Number(minutes) * MINUTE_MS);
}

export function parseClockTime(text: string): ClockTime | null {
  const match = TIME.exec(text);
  // "0.25" is a spreadsheet's fraction of a day, not a quarter past midnight.
  if (!match || text.startsWith('0.')) return null;
  const [, hourText = '', minuteText = '0', secondText = '0', meridiem, offset] = match;
  const [hour, minute, second] = [Number(hourText), Number(minuteText), Number(secondText)];
  const hourOfDay = meridiem ? (hour % 12) + (meridiem.toLowerCase() === 'p' ? 12 : 0) : hour;
  const sinceMidnightMs = hourOfDay * HOUR_MS + minute * MINUTE_MS + second * SECOND_MS;
  if (minute > 59 || second > 59 || sinceMidnightMs > DAY_MS || (meridiem && hour > 12))
    return null;
  return {
    sinceMidnightMs,
    isUnambiguous: Boolean(meridiem) || hour > 12 || hourText.startsWith('0'),
    offsetMs: offset === undefined ? undefined : parseOffsetMs(offset),
  };
}

/** Splits a cell that holds a date, a time or both. An absent part is empty. */
export function splitDateTime(cell: string): { dateText: string; timeText: string } {
  const text = cell.replace(WEEKDAY_PREFIX, '');
  const [, dateText, timeText] = DATE_THEN_TIME.exec(text) ?? [];
  if (dateText && timeText) return { dateText, timeText };
  const isTime = TIME.test(text) && !YEAR_LAST_DATE.test(text);
  return isTime ? { dateText: '', timeText: text } : { dateText: text, timeText: '' };
}

function toDay(year: string, month: string, dayOfMonth: string): LocalDay | null {
  const fullYear = year.length === 2 ? `${Number(year) < 80 ? 20 : 19}${year}` : year;
  return parseIsoDate(
    `${fullYear}-${padTwoDigits(Number(month))}-${padTwoDigits(Number(dayOfMonth))}`,
  );
}

function parseNamedMonthDate(text: string): LocalDay | null {
  const words = text
    .replace(/(\d)(st|nd|rd|th)\b/i, '$1')
    .replace(/\bsept\b/i, 'Sep')
    .replace(/[\s,./-]+/g, ' ');
  const hasFullYear = /\d{4}$/.test(words);
  for (const format of NAMED_MONTH_FORMATS.filter(
    (candidate) => candidate.endsWith('yyyy') === hasFullYear,
  )) {
    const instant = parse(words, format, REFERENCE_DATE).getTime();
    if (!Number.isNaN(instant)) return Math.floor(instant / DAY_MS);
  }
  return null;
}

export function parseDate(text: string, order: DateOrder): LocalDay | null {
  const yearFirst = YEAR_FIRST_DATE.exec(text)?.slice(1).filter(Boolean);
  if (yearFirst) return toDay(yearFirst[0] ?? '', yearFirst[1] ?? '', yearFirst[2] ?? '');
  const [, first, , second, year] = YEAR_LAST_DATE.exec(text) ?? [];
  if (!first || !second || !year) return parseNamedMonthDate(text);
  return order === 'dmy' ? toDay(year, second, first) : toDay(year, first, second);
}

/** Returns the order that `text` proves, "either" if the two readings differ, and null otherwise. */
export function getDateOrderEvidence(text: string): DateOrder | 'either' | null {
  const [, first, , second] = YEAR_LAST_DATE.exec(text) ?? [];
  if (!first || !second || Number(first) === Number(second)) return null;
  if (Number(first) > 12) return Number(second) > 12 ? null : 'dmy';
  return Number(second) > 12 ? 'mdy' : 'either';
}
