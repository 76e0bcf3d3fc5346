import { buildChart } from '../../lib/domain/chart';
import { splitShift } from '../../lib/domain/day-segments';
import { buildReport } from '../../lib/domain/report';
import { sumValues } from '../support/arbitraries';
import { BERLIN, createShift, parseRange } from '../support/builders';

const report = buildReport(
  splitShift(createShift('2026-12-31 20:00', '2027-01-01 07:00'), { now: 0, timeZone: BERLIN }),
);

describe.each([
  ['2026-12-20', '2027-01-18', 'day', 30],
  ['2026-11-04', '2027-01-14', 'week', 11],
  ['2026-02-10', '2027-01-14', 'month', 12],
  ['2017-06-01', '2027-01-14', 'year', 11],
])('from %s to %s', (firstDate, lastDate, unit, barCount) => {
  const chart = buildChart(report, parseRange(firstDate, lastDate), 1);

  test(`has ${barCount} bars by ${unit}`, () => {
    expect([chart.unit, chart.bars.length]).toEqual([unit, barCount]);
  });

  test('the bars sum to the report', () => {
    expect(sumValues(chart.bars.map(({ workedMin }) => workedMin))).toBe(660);
  });
});
