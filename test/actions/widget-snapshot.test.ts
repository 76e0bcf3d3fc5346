import { parseTime } from '../support/builders';
import { Phone } from '../support/phone';
import { WIDGET_STATES } from '../support/widget-states';

const findEntryAt = (phone: Phone, time: string) =>
  phone.services.widgets.timeline.findLast(({ snapshotAtUtc }) => snapshotAtUtc <= parseTime(time));

test.each([
  ['noJobs', 'Open app to add a job', ['hourwick://new-job']],
  ['idle', 'Not working', ['Cafe', 'Bar']],
  ['running', 'Limit at 15:00', ['Break', 'Stop']],
  ['onBreak', 'On break', ['Resume', 'Stop']],
  ['overLimit', 'Over the limit', ['Break', 'Stop']],
  ['needsReview', 'Check this shift', ['hourwick://finish']],
  ['expired', 'Read-only', ['hourwick://paywall']],
])('the state %s says "%s" and offers %j', async (state, statusText, buttons) => {
  const { widget } = await WIDGET_STATES[state]();
  expect(widget).toMatchObject({ state, statusText });
  expect(widget.buttons.map(({ label, url }) => url ?? label)).toEqual(buttons);
});

test.each(Object.keys(WIDGET_STATES))(
  'the timeline for %s holds no null or undefined',
  async (state) => {
    const { timeline } = (await WIDGET_STATES[state]()).services.widgets;
    const compacted = JSON.parse(JSON.stringify(timeline, (_key, value) => value ?? undefined));
    expect(timeline).toStrictEqual(compacted);
  },
);

test('the timers’ origins leave out breaks and include earlier shifts', async () => {
  const phone = await Phone.launch({ now: '12:00' });
  const cafe = await phone.addJob();
  await phone.addShift(cafe, '06:00', '07:00');
  await phone.addShift(cafe, '09:00', null, { breaks: [['10:00', '10:30']] });
  expect(phone.widget).toMatchObject({
    workedOriginUtc: parseTime('09:30'),
    todayOriginUtc: parseTime('08:30'),
  });
});

test('a widget Break freezes the totals', async () => {
  const phone = await WIDGET_STATES.running();
  await phone.pressWidgetButton('Break');
  expect(phone.widget).toMatchObject({ onBreak: true, workedText: '3:00', todayText: '3:00' });
  expect(phone.widget).not.toHaveProperty('todayOriginUtc');
});

describe('with the app killed', () => {
  test('an idle total returns to zero at midnight', async () => {
    const phone = await WIDGET_STATES.running();
    await phone.stop();
    expect(['23:59', '2027-01-15 00:00'].map((time) => findEntryAt(phone, time).todayText)).toEqual(
      ['3:00', '0:00'],
    );
  });

  test('a running total restarts at midnight', async () => {
    expect(findEntryAt(await WIDGET_STATES.running(), '2027-01-15 00:30')).toMatchObject({
      workedOriginUtc: parseTime('09:00'),
      todayOriginUtc: parseTime('2027-01-15 00:00'),
    });
  });

  test.each([
    ['15:00', 'overLimit'],
    ['2027-01-21 09:01', 'needsReview'],
    ['2027-02-13 12:00', 'expired'],
  ])('the state at %s is %s', async (time, state) => {
    expect(findEntryAt(await WIDGET_STATES.running(), time).state).toBe(state);
  });
});

test('voice actions get the active jobs, most recent first', async () => {
  const phone = await WIDGET_STATES.idle();
  expect(phone.services.widgets.jobs.map(({ name }) => name)).toEqual(['Cafe', 'Bar', 'Tutoring']);
});

test('a widget publisher that throws does not fail the command', async () => {
  const phone = await WIDGET_STATES.idle();
  jest
    .spyOn(phone.services.widgets, 'publishTimeline')
    .mockRejectedValue(new Error('Live Activities are off'));
  expect(await phone.sendCommand('start::', 'voice')).toMatchObject({ status: 'done' });
});
