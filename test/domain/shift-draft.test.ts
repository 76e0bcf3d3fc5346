import { parseIsoDate } from '../../lib/domain/calendar';
import { EMPTY_PAY_RULES } from '../../lib/domain/pay-rules';
import { getWorkedMs } from '../../lib/domain/shift';
import { addBreak, pickBreakTime, removeBreak } from '../../lib/forms/break-draft';
import {
  applyJob,
  createManualDraft,
  createShiftDraft,
  getDraftShift,
  hasTrimmedBreaks,
  pickEnd,
  pickStart,
} from '../../lib/forms/shift-draft';
import { BERLIN, createJob, createShift, parseTime } from '../support/builders';

const TIME = { now: parseTime('20:00'), timeZone: BERLIN };
const pickHour = (hour: number) => ({ minuteOfDay: hour * 60 });
const openDraft = (shift) => createShiftDraft(shift, 'auto-break');
const openManualDraft = (date: string, time = TIME) =>
  createManualDraft(createJob(), parseIsoDate(date), time, () => 'new');
const toInterval = (start: string, end: string) => ({
  startUtc: parseTime(start),
  endUtc: parseTime(end),
});

test('editing the end leaves a start in a repeated hour untouched', () => {
  const timeZone = 'Europe/Helsinki';
  const shift = createShift('2022-10-30T03:05:00+03:00', '2022-10-30 05:00', { timeZone });
  expect(getWorkedMs(pickEnd(openDraft(shift), pickHour(6), timeZone).shift, TIME.now)).toBe(
    235 * 60_000,
  );
});

test('a picked time uses the offset of its own date', () => {
  const draft = openDraft(createShift('2026-03-01 09:00', '2026-03-01 18:00'));
  expect(pickEnd(pickStart(draft, pickHour(15), BERLIN), pickHour(17), BERLIN).shift).toMatchObject(
    {
      startUtc: Date.parse('2026-03-01T15:00:00+01:00'),
      endUtc: Date.parse('2026-03-01T17:00:00+01:00'),
    },
  );
});

test('the untouched end keeps its seconds', () => {
  expect(
    pickStart(openDraft(createShift('09:00:20', '17:00:50')), pickHour(8), BERLIN).shift,
  ).toMatchObject(toInterval('08:00', '17:00:50'));
});

test('another job brings its own rate and currency', () => {
  const job = createJob({ hourlyRateMinor: 5500, currency: 'USD' });
  expect(applyJob(openDraft(createShift('09:00', '17:00')), job).shift).toMatchObject({
    jobId: job.id,
    rateMinorSnapshot: 5500,
    currencySnapshot: 'USD',
  });
});

describe('a new manual shift', () => {
  test.each([6, 9])('moves an end at %i:00 to the next day', (hour) => {
    expect(pickEnd(openManualDraft('2027-01-12'), pickHour(hour), BERLIN).shift.endUtc).toBe(
      parseTime(`2027-01-13 ${hour}:00`),
    );
  });

  test('keeps an end date that the user picked', () => {
    const draft = pickEnd(
      openManualDraft('2027-01-10'),
      { day: parseIsoDate('2027-01-12') },
      BERLIN,
    );
    expect(pickEnd(draft, pickHour(18), BERLIN).shift.endUtc).toBe(parseTime('2027-01-12 18:00'));
  });

  test('moves to another date with its breaks', () => {
    const draft = pickStart(
      addBreak(openManualDraft('2027-01-12'), 'break', TIME.now),
      { day: parseIsoDate('2027-01-05') },
      BERLIN,
    );
    expect(draft.shift).toMatchObject({
      ...toInterval('2027-01-05 09:00', '2027-01-05 17:00'),
      breaks: [toInterval('2027-01-05 12:45', '2027-01-05 13:15')],
    });
  });

  test('does not begin in the future', () => {
    expect(
      openManualDraft('2027-01-14', { ...TIME, now: parseTime('08:20:30') }).shift,
    ).toMatchObject(toInterval('07:20', '08:20'));
  });
});

describe('breaks', () => {
  const shift = createShift('09:00', '17:00', { breaks: [['12:00', '14:00']] });

  test('are trimmed by a moved end', () => {
    const draft = pickEnd(openDraft(shift), pickHour(13), BERLIN);
    expect(draft.shift.breaks).toMatchObject([toInterval('12:00', '13:00')]);
    expect(hasTrimmedBreaks(draft)).toBe(true);
  });

  test('return when the end moves back', () => {
    expect(
      pickEnd(pickEnd(openDraft(shift), pickHour(11), BERLIN), pickHour(17), BERLIN).shift.breaks,
    ).toEqual(shift.breaks);
  });

  test('take the occurrence of a picked time inside a night shift', () => {
    const night = createShift('2027-01-12 20:00', '2027-01-13 06:00', {
      breaks: [['2027-01-12 23:00', '2027-01-12 23:30']],
    });
    const draft = pickBreakTime(
      openDraft(night),
      { breakId: night.breaks[0].id, edge: 'endUtc', picked: pickHour(2) },
      TIME,
    );
    expect(draft.shift.breaks[0].endUtc).toBe(parseTime('2027-01-13 02:00'));
  });

  test('removing the open one puts the shift back to work', () => {
    const onBreak = createShift('09:00', null, { breaks: [['12:00', null]] });
    expect(removeBreak(openDraft(onBreak), onBreak.breaks[0].id).shift.state).toBe('running');
  });
});

describe('the automatic break', () => {
  const job = createJob({
    payRules: { ...EMPTY_PAY_RULES, autoBreak: { afterMin: 360, breakMin: 30 } },
  });
  const draft = openDraft(createShift('09:00', '17:00', { job }));

  test('follows a change of the times', () => {
    expect(getDraftShift(pickEnd(draft, pickHour(19), BERLIN)).breaks).toMatchObject([
      toInterval('13:45', '14:15'),
    ]);
  });

  test('stays removed', () => {
    expect(
      getDraftShift(pickEnd(removeBreak(draft, 'auto-break'), pickHour(19), BERLIN)).breaks,
    ).toEqual([]);
  });

  test('stays as edited', () => {
    const edited = pickBreakTime(
      draft,
      { breakId: 'auto-break', edge: 'endUtc', picked: pickHour(13) },
      TIME,
    );
    expect(getDraftShift(pickEnd(edited, pickHour(19), BERLIN)).breaks).toMatchObject([
      toInterval('12:45', '13:00'),
    ]);
  });
});
