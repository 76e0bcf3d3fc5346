import fc from 'fast-check';
import { splitShift, sumSegments } from '../../lib/domain/day-segments';
import { getWorkedMs } from '../../lib/domain/shift';
import {
  createShiftPlansArbitrary,
  layOutShifts,
  SEED,
  sumValues,
  timeZoneArbitrary,
} from '../support/arbitraries';
import { BERLIN, createJob, createShift, parseTime } from '../support/builders';

const TIME = { now: parseTime('2030-01-01 00:00'), timeZone: BERLIN };

test.each([
  [BERLIN, '2027-01-05 22:30', '2027-01-06 06:30', [90, 390]],
  [BERLIN, '2024-03-30 22:00', '2024-03-31 06:00', [120, 300]],
  [BERLIN, '2024-10-26 22:00', '2024-10-27 06:00', [120, 420]],
  ['America/Santiago', '2024-09-07 22:00', '2024-09-08 06:00', [120, 300]],
  [BERLIN, '2027-01-05 22:00', '2027-01-06 00:00', [120]],
])('in %s, %s to %s splits into %j minutes', (timeZone, start, end, expected) => {
  const segments = splitShift(createShift(start, end, { timeZone }), { ...TIME, timeZone });
  expect(segments.map(({ workedMin }) => workedMin)).toEqual(expected);
});

test.each([
  ['09:50', 10_000, 'EUR', 8333],
  ['09:30', 3225, 'EUR', 1613],
  ['09:30', 2015, 'EUR', 1008],
  ['09:50', 1220, 'JPY', 1017],
  ['10:00', 2125, 'KWD', 2125],
])('09:00 to %s at %i minor units of %s earns %i', (end, hourlyRateMinor, currency, expected) => {
  const shift = createShift('09:00', end, { job: createJob({ hourlyRateMinor, currency }) });
  expect(sumSegments(splitShift(shift, TIME)).earnings).toEqual([
    { currency, amountMinor: expected },
  ]);
});

describe('at 27.50', () => {
  const job = createJob({ hourlyRateMinor: 2750 });

  test('two shifts of 0:15 are rounded separately', () => {
    const segments = [
      createShift('09:00', '09:15', { job }),
      createShift('10:00', '10:15', { job }),
    ].flatMap((shift) => splitShift(shift, TIME));
    expect(sumSegments(segments).earnings[0].amountMinor).toBe(1376);
  });

  test('one shift across midnight is rounded once', () => {
    const segments = splitShift(createShift('23:45', '2027-01-15 00:15', { job }), TIME);
    expect(segments.map(({ earningsMinor }) => earningsMinor)).toEqual([688, 687]);
  });
});

test('34:59:45 worked rounds to 35:00', () => {
  expect(sumSegments(splitShift(createShift('00:00', '2027-01-15 10:59:45'), TIME)).workedMin).toBe(
    35 * 60,
  );
});

test('worked time is zero while the clock is before the start', () => {
  expect(getWorkedMs(createShift('09:00', null), parseTime('08:00'))).toBe(0);
});

test('segments sum to their shift, in minutes and money, in any zone', () => {
  fc.assert(
    fc.property(
      createShiftPlansArbitrary(1),
      fc.integer({ min: 0, max: 10_000_000 }),
      timeZoneArbitrary,
      (plans, hourlyRateMinor, timeZone) => {
        layOutShifts(createJob({ hourlyRateMinor }), plans).forEach((shift, index) => {
          const workedMin = Math.round(
            (plans[index].workMs + sumValues(plans[index].breaks.map(([, workMs]) => workMs))) /
              60_000,
          );
          const amountMinor = Number((BigInt(workedMin * hourlyRateMinor) * 2n + 60n) / 120n);
          expect(sumSegments(splitShift(shift, { ...TIME, timeZone }))).toEqual({
            workedMin,
            earnings: [{ currency: 'EUR', amountMinor }],
          });
        });
      },
    ),
    { seed: SEED, numRuns: 200 },
  );
});
