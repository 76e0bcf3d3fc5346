import { getPeriodKey, parseIsoDate } from '../../lib/domain/calendar';
import { getPayPeriodRange } from '../../lib/domain/pay-period';
import { REPORT_PRESETS, resolveRange, validateCustomRange } from '../../lib/domain/report-range';
import { getOffsetMin, resolveLocalTime } from '../../lib/domain/time-zone';
import { BERLIN, parseRange } from '../support/builders';

test.each([
  ['2021-01-01', 1, '2020-W53'],
  ['2024-12-30', 1, '2025-W01'],
  ['2024-12-29', 1, '2024-W52'],
  ['2024-12-29', 7, '2025-W01'],
])('the week key of %s with weekStart %i is %s', (date, weekStart, expected) => {
  expect(getPeriodKey('week', parseIsoDate(date), weekStart)).toBe(expected);
});

test.each(['2025-02-29', '2025-13-01', '25-01-01', ''])('"%s" is not an ISO date', (text) => {
  expect(parseIsoDate(text)).toBeNull();
});

test.each([
  ['today', '2027-01-14', parseRange('2027-01-14')],
  ['thisWeek', '2027-01-14', parseRange('2027-01-11', '2027-01-17')],
  ['thisMonth', '2028-02-10', parseRange('2028-02-01', '2028-02-29')],
  ['lastMonth', '2026-12-31', parseRange('2026-11-01', '2026-11-30')],
  ['last30Days', '2027-01-30', parseRange('2027-01-01', '2027-01-30')],
])('the range "%s" on %s', (preset, today, expected) => {
  expect(
    resolveRange(REPORT_PRESETS[preset], {
      today: parseIsoDate(today),
      weekStart: 1,
      payPeriod: null,
    }),
  ).toEqual(expected);
});

test.each([
  ['2027-01-14', '2027-01-14', null],
  ['2027-01-14', '2027-01-13', 'endBeforeStart'],
  ['1977-01-14', '2027-01-13', null],
  ['1977-01-14', '2027-01-14', 'tooLong'],
])('a custom range from %s to %s has the problem %s', (firstDate, lastDate, expected) => {
  expect(validateCustomRange(parseRange(firstDate, lastDate))).toBe(expected);
});

test.each([
  [{ kind: 'monthly', firstDayOfMonth: 15 }, '2027-03-10', '2027-02-15', '2027-03-14'],
  [{ kind: 'monthly', firstDayOfMonth: 31 }, '2027-03-01', '2027-02-28', '2027-03-30'],
  [{ kind: 'weekly', firstWeekday: 5 }, '2027-01-14', '2027-01-08', '2027-01-14'],
  [
    { kind: 'biweekly', anchorDay: parseIsoDate('2027-02-01') },
    '2027-01-14',
    '2027-01-04',
    '2027-01-17',
  ],
  [{ kind: 'semimonthly' }, '2027-02-15', '2027-02-01', '2027-02-15'],
  [{ kind: 'semimonthly' }, '2027-02-16', '2027-02-16', '2027-02-28'],
])('the pay period %j on %s is %s to %s', (payPeriod, date, firstDate, lastDate) => {
  expect(getPayPeriodRange(payPeriod, parseIsoDate(date))).toEqual(parseRange(firstDate, lastDate));
});

describe('resolveLocalTime', () => {
  test('moves a skipped time forward', () => {
    expect(resolveLocalTime(parseIsoDate('2024-03-31'), 150, BERLIN)).toBe(
      Date.parse('2024-03-31T03:30:00+02:00'),
    );
  });

  test('takes the first occurrence of a repeated time', () => {
    expect(resolveLocalTime(parseIsoDate('2024-10-27'), 150, BERLIN)).toBe(
      Date.parse('2024-10-27T02:30:00+02:00'),
    );
  });

  test('takes the second occurrence if the first precedes afterUtc', () => {
    const afterUtc = Date.parse('2024-10-27T02:45:00+02:00');
    expect(resolveLocalTime(parseIsoDate('2024-10-27'), 150, BERLIN, afterUtc)).toBe(
      Date.parse('2024-10-27T02:30:00+01:00'),
    );
  });
});

test('an unknown zone throws instead of yielding NaN', () => {
  expect(() => getOffsetMin(0, 'Mars/Olympus')).toThrow('Mars/Olympus');
});
