import { validateEditedShift } from '../../lib/domain/shift-validation';
import { createShift, parseTime } from '../support/builders';

const NOW = parseTime('18:00');
const listProblemCodes = (shift, original = null) =>
  validateEditedShift(shift, original, NOW).map(({ code }) => code);
const createWithBreaks = (...breaks) => createShift('09:00', '17:00', { breaks });

test.each([
  ['an end at the start', createShift('09:00', '09:00'), ['endNotAfterStart']],
  ['exactly 7 days', createShift('2027-01-07 09:00', '09:00'), []],
  ['over 7 days', createShift('2027-01-07 09:00', '09:01'), ['tooLong']],
  ['an end in the future', createShift('09:00', '18:01'), ['endInFuture']],
  ['a start in the future', createShift('18:01', null), ['startInFuture']],
  ['a note of 2,000 characters', createShift('09:00', '10:00', { note: 'a'.repeat(2000) }), []],
  [
    'a note of 2,001 characters',
    createShift('09:00', '10:00', { note: 'a'.repeat(2001) }),
    ['noteTooLong'],
  ],
  ['touching breaks', createWithBreaks(['10:00', '11:00'], ['11:00', '12:00']), []],
  [
    'overlapping breaks',
    createWithBreaks(['10:00', '11:00'], ['10:59', '12:00']),
    ['breaksOverlap'],
  ],
  ['a break before the start', createWithBreaks(['08:59', '10:00']), ['breakOutsideShift']],
  ['a break after the end', createWithBreaks(['16:00', '17:01']), ['breakOutsideShift']],
  ['a reversed break', createWithBreaks(['11:00', '10:00']), ['breakEndNotAfterStart']],
  [
    'a future break in an active shift',
    createShift('09:00', null, { breaks: [['17:00', '19:00']] }),
    ['breakInFuture'],
  ],
])('%s', (_name, shift, expected) => {
  expect(listProblemCodes(shift)).toEqual(expected);
});

test('101 breaks are too many', () => {
  const breaks = Array.from({ length: 101 }, (_, minute) => [`10:${minute}:00`, `10:${minute}:30`]);
  expect(listProblemCodes(createWithBreaks(...breaks))).toEqual(['tooManyBreaks']);
});

test('a stored shift that is ahead of the clock can still be edited', () => {
  const original = createShift('19:00', '20:00');
  expect(listProblemCodes({ ...original, note: 'Edited' }, original)).toEqual([]);
});
