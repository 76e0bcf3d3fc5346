import { CURRENCIES, getCurrencyExponent, searchCurrencies } from '../../lib/domain/currencies';
import {
  getLeastUsedColor,
  JOB_COLORS,
  validateJobName,
  validateLimit,
  validateRate,
} from '../../lib/domain/job';
import { parseHours, toHoursText } from '../../lib/domain/number-input';
import { parseRateText } from '../../lib/forms/job-form';
import { createJob } from '../support/builders';

test.each([
  ['12,50', 'EUR', 1250],
  ['12.5', 'EUR', 1250],
  [' 12.50 ', 'EUR', 1250],
  ['1,200', 'JPY', 1200],
  ['1200.00', 'JPY', 1200],
  ['1.234,50', 'EUR', 123_450],
  ['1,234.50', 'EUR', 123_450],
  ['1 234,50', 'EUR', 123_450],
  ['1,23,456', 'INR', 12_345_600],
  ['1,200', 'KWD', 1200],
  ['١٢٫٥', 'EUR', 1250],
  ['', 'EUR', 0],
  ['12.345', 'EUR', null],
  ['1,200', 'EUR', null],
  ['12.5', 'JPY', null],
  ['abc', 'EUR', null],
  ['-1', 'EUR', null],
  ['1e3', 'EUR', null],
  ['.', 'EUR', null],
])('the rate "%s" in %s is %s minor units', (text, currency, expected) => {
  expect(parseRateText(text, currency)).toBe(expected);
});

test.each([
  ['7.5', 450],
  ['7,5', 450],
  ['7:30', 450],
  ['0.25', 15],
  ['7:60', null],
  ['-1', null],
  ['eight', null],
])('the hours "%s" are %s minutes', (text, expected) => {
  expect(parseHours(text)).toBe(expected);
});

test.each([15, 440, 450, 44_640])('%i minutes survive being shown in a field', (minutes) => {
  expect(parseHours(toHoursText(minutes, ','))).toBe(minutes);
});

test.each([
  [14, 'limitOutOfRange'],
  [15, null],
  [44_640, null],
  [44_641, 'limitOutOfRange'],
])('a limit of %i minutes has the problem %s', (limitMin, expected) => {
  expect(validateLimit(limitMin)).toBe(expected);
});

test.each([
  [1_000_000_000, null],
  [1_000_000_001, 'rateTooHigh'],
])('a rate of %i cents has the problem %s', (rateMinor, expected) => {
  expect(validateRate(rateMinor, 'EUR')).toBe(expected);
});

test.each([
  ['  ', 'nameRequired'],
  ['😀'.repeat(40), null],
  ['a'.repeat(41), 'nameTooLong'],
  [' CAFÉ ', 'nameInUse'],
  ['Old job', null],
])('the job name "%s" has the problem %s', (name, expected) => {
  expect(
    validateJobName(name, [
      createJob({ name: 'Café' }),
      createJob({ name: 'Old job', archived: true }),
    ]),
  ).toBe(expected);
});

test('a new job gets a colour that no job uses', () => {
  const usedColors = Object.values(JOB_COLORS).filter((color) => color !== JOB_COLORS.green);
  expect(getLeastUsedColor(usedColors.map((colorHex) => ({ colorHex })))).toBe(JOB_COLORS.green);
});

describe('currencies', () => {
  test('include XCG', () => {
    expect(getCurrencyExponent('XCG')).toBe(2);
  });

  test('exclude metals and test codes', () => {
    expect(CURRENCIES.filter(({ code }) => ['XXX', 'XTS', 'XAU'].includes(code))).toEqual([]);
  });

  test('match a code before a name', () => {
    expect(searchCurrencies('all')[0].code).toBe('ALL');
  });
});
