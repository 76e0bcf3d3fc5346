import { IRISH_LOCALE } from '../../dev/stand-ins/headless-services';
import { formatDurationInWords } from '../../lib/format/duration';
import { getFormatter } from '../../lib/format/formatter';
import { parseRange } from '../support/builders';

const createFormatter = (languageTag: string, uses24HourClock = true) =>
  getFormatter({ ...IRISH_LOCALE, languageTag, uses24HourClock });
const normalizeSpaces = (text: string) => text.replace(/\s/g, ' ');

test.each([
  ['en-US', 1017, 'JPY', '¥1,017'],
  ['en-US', 2125, 'KWD', 'KWD 2.125'],
  ['de-DE', 123_450, 'EUR', '1.234,50 €'],
  ['en-US', 150, 'IQD', 'IQD 0.150'],
])('%s formats %i minor units of %s as %s', (languageTag, amountMinor, currency, expected) => {
  expect(normalizeSpaces(createFormatter(languageTag).formatMoney(amountMinor, currency))).toBe(
    expected,
  );
});

test.each(['en-US', 'en-CA', 'en-AU', 'fr-CA', 'es-MX'])('%s tells USD from CAD', (languageTag) => {
  const [first, second] = createFormatter(languageTag).formatTotals([
    { currency: 'CAD', amountMinor: 100 },
    { currency: 'USD', amountMinor: 100 },
  ]);
  expect(first).not.toBe(second);
});

test.each([
  [true, '00:05'],
  [false, '12:05 AM'],
])('with uses24HourClock %s, five past midnight is %s', (uses24HourClock, expected) => {
  expect(normalizeSpaces(createFormatter('en-US', uses24HourClock).formatMinuteOfDay(5))).toBe(
    expected,
  );
});

test('hours are grouped', () => {
  expect(createFormatter('en-US').formatHours(1234 * 60 + 56)).toBe('1,234:56');
});

test.each([
  ['2027-01-01', '2027-01-31', 'January 2027'],
  ['2027-01-11', '2027-01-17', '11 Jan – 17 Jan 2027'],
  ['2026-12-28', '2027-01-03', '28 Dec 2026 – 3 Jan 2027'],
])('the range %s to %s reads "%s"', (firstDate, lastDate, expected) => {
  expect(createFormatter('en-GB').formatDayRange(parseRange(firstDate, lastDate))).toBe(expected);
});

test.each([
  [0, '0 minutes'],
  [61, '1 hour 1 minute'],
  [120, '2 hours'],
  [192, '3 hours 12 minutes'],
])('%i minutes are spoken as "%s"', (minutes, expected) => {
  expect(formatDurationInWords(minutes)).toBe(expected);
});
