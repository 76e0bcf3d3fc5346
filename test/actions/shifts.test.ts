import { loadSampleData } from '../../dev/sample-data/load-sample-data';
import { buildYears } from '../../dev/sample-data/scenarios';
import { startBreak } from '../../lib/actions/break-shift';
import { continueShift, findContinuableShift } from '../../lib/actions/continue-shift';
import { deleteShift } from '../../lib/actions/delete-shift';
import { ALL_DAYS, loadHistoryPage } from '../../lib/actions/queries';
import { saveShift } from '../../lib/actions/save-shift';
import { startShift } from '../../lib/actions/start-shift';
import { stopShift } from '../../lib/actions/stop-shift';
import { undoAction } from '../../lib/actions/undo';
import { createShift, parseTime } from '../support/builders';
import { Phone } from '../support/phone';

const RECORD_TABLES = ['jobs', 'shifts', 'breaks'];
let phone: Phone;
let cafe;
let bar;

beforeEach(async () => {
  phone = await Phone.launch({ now: '09:00' });
  cafe = await phone.addJob();
  bar = await phone.addJob({ name: 'Bar' });
});

describe('start', () => {
  test('a double tap starts one shift', async () => {
    await Promise.all([phone.start(cafe), phone.start(cafe)]);
    expect(await phone.listShifts()).toHaveLength(1);
  });

  test('another job is refused until the stop is confirmed', async () => {
    await phone.start(cafe);
    expect(await phone.execute(startShift, { jobId: bar.id })).toMatchObject({
      error: { code: 'shiftActive' },
    });
  });

  test('a switch ends the old shift at the instant the new one starts', async () => {
    const shift = await phone.start(cafe);
    await phone.setTime('10:00:07');
    await phone.run(startShift, { jobId: bar.id, stop: { shiftId: shift.id } });
    expect(await phone.listShifts()).toMatchObject([
      { endUtc: parseTime('10:00:07') },
      { startUtc: parseTime('10:00:07') },
    ]);
  });

  test('a start is not recorded before the previous stop', async () => {
    await phone.addShift(cafe, '08:00', '09:10');
    expect((await phone.start(bar)).startUtc).toBe(parseTime('09:10'));
  });

  test('a shift recorded with a wrong date does not delay a start', async () => {
    await phone.addShift(cafe, '2030-01-01 08:00', '2030-01-01 09:00');
    expect((await phone.start(cafe)).startUtc).toBe(parseTime('09:00'));
  });

  test('a shift on break is restored after the app is killed', async () => {
    await phone.start(cafe);
    await phone.setTime('10:00');
    const { shift } = await phone.takeBreak();
    await phone.relaunch();
    expect(phone.overview.activeShift).toEqual(shift);
  });
});

describe('breaks', () => {
  test('a break of zero length is discarded', async () => {
    await phone.start(cafe);
    await phone.setTime('10:00');
    await phone.takeBreak();
    expect((await phone.resume()).shift.breaks).toEqual([]);
  });

  test('a break is not recorded before the previous resume', async () => {
    await phone.addShift(cafe, '07:00', null, { breaks: [['08:00', '09:30']] });
    expect((await phone.takeBreak()).shift.breaks[1].startUtc).toBe(parseTime('09:30'));
  });

  test('the 101st break is refused', async () => {
    const breaks = Array.from({ length: 100 }, (_, minute) => [
      `07:${minute}:00`,
      `07:${minute}:30`,
    ]);
    const shift = await phone.addShift(cafe, '06:00', null, { breaks });
    expect(await phone.execute(startBreak, shift.id)).toMatchObject({
      error: { code: 'tooManyBreaks' },
    });
  });
});

describe('stop', () => {
  test('closes the open break', async () => {
    await phone.addShift(cafe, '07:00', null, { breaks: [['08:00', null]] });
    expect((await phone.stop()).shift.breaks[0].endUtc).toBe(parseTime('09:00'));
  });

  test('discards a shift of zero length', async () => {
    await phone.start(cafe);
    await phone.stop();
    expect(await phone.listShifts()).toEqual([]);
  });

  test.each([
    ['2027-01-13 19:00', 'possiblyForgotten'],
    ['2027-01-07 08:59', 'tooLong'],
    ['09:01', 'clockBeforeStart'],
  ])('asks for the end of a shift that started at %s', async (start, reason) => {
    const shift = await phone.addShift(cafe, start, null);
    expect(await phone.execute(stopShift, { shiftId: shift.id })).toMatchObject({
      error: { code: 'endTimeRequired', reason },
    });
  });

  test('a picked end trims the breaks after it', async () => {
    const shift = await phone.addShift(cafe, '05:00', null, {
      breaks: [
        ['06:00', '07:00'],
        ['08:00', null],
      ],
    });
    const outcome = await phone.run(stopShift, { shiftId: shift.id, endUtc: parseTime('06:30') });
    expect(outcome.shift.breaks).toMatchObject([{ endUtc: parseTime('06:30') }]);
  });

  test('a picked end in the future is refused', async () => {
    const shift = await phone.addShift(cafe, '05:00', null);
    expect(
      await phone.execute(stopShift, { shiftId: shift.id, endUtc: parseTime('09:01') }),
    ).toMatchObject({ error: { problems: [{ code: 'endInFuture' }] } });
  });

  test('a shift that starts after the clock can be given an end', async () => {
    const shift = await phone.addShift(cafe, '10:00', null);
    expect(
      await phone.execute(stopShift, { shiftId: shift.id, endUtc: parseTime('12:00') }),
    ).toMatchObject({ ok: true });
  });
});

describe('undo', () => {
  const UNDOABLE_STEPS = {
    stop: async () => (await phone.stop()).undo,
    switch: async () =>
      (
        await phone.run(startShift, {
          jobId: bar.id,
          stop: { shiftId: phone.overview.activeShift.id },
        })
      ).stopped.undo,
    delete: () => phone.run(deleteShift, phone.overview.activeShift.id),
  };

  test.each(Object.keys(UNDOABLE_STEPS))('of a %s restores the exact rows', async (name) => {
    await phone.addShift(cafe, '07:00', null, { breaks: [['08:00', null]], note: 'Busy' });
    const tablesBefore = await phone.dumpTables(RECORD_TABLES);
    await phone.run(undoAction, await UNDOABLE_STEPS[name]());
    expect(await phone.dumpTables(RECORD_TABLES)).toEqual(tablesBefore);
  });

  test('is withdrawn by a later write', async () => {
    await phone.addShift(cafe, '07:00', null);
    const { undo } = await phone.stop();
    await phone.start(bar);
    expect(await phone.execute(undoAction, undo)).toMatchObject({ error: { code: 'undoExpired' } });
  });

  test('survives a return to the foreground', async () => {
    await phone.addShift(cafe, '07:00', null);
    const { undo } = await phone.stop();
    await phone.enterForeground();
    expect(await phone.execute(undoAction, undo)).toMatchObject({ ok: true });
  });
});

describe('save', () => {
  const saveManualShift = (start: string, end: string, job = cafe) =>
    phone.execute(saveShift, { shift: createShift(start, end, { job }), original: null });

  test('shifts of one job may touch', async () => {
    await phone.addShift(cafe, '06:00', '07:00');
    expect(await saveManualShift('07:00', '08:00')).toMatchObject({ ok: true });
  });

  test('shifts of different jobs may overlap', async () => {
    await phone.addShift(cafe, '06:00', '08:00');
    expect(await saveManualShift('07:00', '08:00', bar)).toMatchObject({ ok: true });
  });

  test('a running shift counts as lasting until now', async () => {
    const running = await phone.addShift(cafe, '06:00', null);
    expect(await saveManualShift('07:00', '08:00')).toMatchObject({
      error: { code: 'overlap', shift: { id: running.id } },
    });
  });

  test('an edit that began before a widget stop is refused', async () => {
    const original = await phone.addShift(cafe, '06:00', null);
    await phone.pressWidgetButton('Stop');
    expect(
      await phone.execute(saveShift, { shift: { ...original, note: 'Late' }, original }),
    ).toMatchObject({ error: { code: 'shiftChanged' } });
  });

  test.each([
    ['shorten', '07:45'],
    ['keep', '08:00'],
  ])(
    'moving the start into the previous shift with "%s" leaves it ending at %s',
    async (previousShift, expectedEnd) => {
      await phone.addShift(bar, '06:00', '08:00');
      const original = await phone.addShift(cafe, '08:00', null);
      await phone.run(saveShift, {
        shift: { ...original, startUtc: parseTime('07:45') },
        original,
        previousShift,
      });
      expect((await phone.listShifts())[0].endUtc).toBe(parseTime(expectedEnd));
    },
  );
});

describe('continue', () => {
  test('makes the latest shift run again', async () => {
    const shift = await phone.addShift(cafe, '06:00', '08:00');
    await phone.run(continueShift, shift.id);
    expect(phone.overview.activeShift).toMatchObject({ id: shift.id, state: 'running' });
  });

  test('is not offered for a shift that ended long ago', async () => {
    await phone.addShift(cafe, '2027-01-13 06:00', '2027-01-13 08:00');
    expect(await phone.runtime.query(findContinuableShift)).toBeNull();
  });
});

test('History pages hold every segment once', async () => {
  await phone.run(loadSampleData, (context) => buildYears(context, 0.2));
  const pages = [];
  for (let endDay = ALL_DAYS.endDay; endDay !== null; endDay = pages[0].nextEndDay) {
    pages.unshift(
      await phone.runtime.query((scope) => loadHistoryPage(scope, { endDay, jobIds: null })),
    );
  }
  expect(pages.length).toBeGreaterThan(4);
  expect(pages.flatMap(({ segments }) => segments)).toEqual(await phone.listSegments());
});
