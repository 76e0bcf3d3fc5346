import { screen, within } from '@testing-library/react-native';
import { getControl, perform, pickValue, press, renderApp } from '../support/app-driver';
import { parseTime } from '../support/builders';
import { Phone } from '../support/phone';

async function openToday({ now = '12:00', start = null, jobFields = {} } = {}) {
  const phone = await Phone.launch({ now });
  const cafe = await phone.addJob(jobFields);
  if (start) await phone.addShift(cafe, start, null);
  await renderApp(phone);
  return { phone, cafe };
}

test('after midnight the tile shows today’s part and the card the whole shift', async () => {
  const { phone } = await openToday({ now: '23:59', start: '23:30' });
  await perform(() => phone.setTime('2027-01-15 00:30'));
  expect(within(getControl('Cafe is running')).getByText('0:30')).toBeOnTheScreen();
  expect(screen.getByRole('timer', { name: '1 hour' })).toBeOnTheScreen();
});

test('the date follows a zone change without a restart', async () => {
  const { phone } = await openToday({ now: '22:00' });
  phone.services.clock.timeZone = 'Asia/Tokyo';
  await perform(() => phone.advanceMs(60_000));
  expect(screen.getByText(/Friday,? 15 January/)).toBeOnTheScreen();
});

test('a timer tick runs no query', async () => {
  const { phone } = await openToday({ start: '09:00', jobFields: { limitDailyMin: 480 } });
  const recordStatement = jest.fn();
  phone.services.connection.beforeStatement = recordStatement;
  await perform(() => phone.setTime('12:01:07'));
  expect(screen.getByText(':07')).toBeOnTheScreen();
  expect(recordStatement).not.toHaveBeenCalled();
});

test('a timer tick re-renders only the timer', async () => {
  const { phone } = await openToday({ start: '09:00', jobFields: { limitDailyMin: 480 } });
  // A component that renders again gives its text a new props object.
  const listOtherProps = () =>
    ['€60.00', '5:00 left', 'Working', '€20.00 an hour'].map(
      (text) => screen.getByText(text).props.style,
    );
  const propsBefore = listOtherProps();
  await perform(() => phone.setTime('12:00:01'));
  expect(listOtherProps().filter((props, index) => props !== propsBefore[index])).toEqual([]);
});

test('the second tap of a double tap does not hit the card that appeared', async () => {
  const { phone } = await openToday();
  await press('Start Cafe', 'Stop');
  expect(phone.overview.activeShift).not.toBeNull();
});

test('Stop shows the job, hours and earnings', async () => {
  await openToday({ start: '09:00' });
  await press('Stop');
  expect(screen.getByText('Cafe: 3:00 worked, €60.00.')).toBeOnTheScreen();
});

test('Undo puts the stopped shift back', async () => {
  await openToday({ start: '09:00' });
  await press('Stop', 'Undo');
  expect(screen.getByRole('timer', { name: '3 hours' })).toBeOnTheScreen();
});

test('a later write withdraws Undo', async () => {
  const { phone } = await openToday({ start: '09:00' });
  await press('Stop');
  await perform(() => phone.pressWidgetButton('Cafe'));
  expect(screen.queryByText('Undo')).toBeNull();
});

test('a failed write is shown and starts nothing', async () => {
  const { phone } = await openToday();
  phone.failStatements(/^COMMIT/);
  await press('Start Cafe');
  expect(screen.getByText(/couldn’t be saved, so nothing changed/)).toBeOnTheScreen();
  expect(screen.queryByRole('timer')).toBeNull();
});

test('a clock before the start shows a warning', async () => {
  const { phone } = await openToday({ start: '11:00' });
  await perform(() => phone.setTime('10:00'));
  expect(screen.getByText('Your phone’s clock moved back')).toBeOnTheScreen();
});

test('a preset moves the start earlier', async () => {
  const { phone } = await openToday({ start: '11:00' });
  await press('Change start time', '15 minutes earlier');
  expect(phone.overview.activeShift.startUtc).toBe(parseTime('10:45'));
});

test('a start that reaches into the previous shift offers to end that one earlier', async () => {
  const { phone } = await openToday({ start: '11:00' });
  await perform(async () => phone.addShift(await phone.addJob({ name: 'Bar' }), '09:00', '11:00'));
  await press('Change start time', '30 minutes earlier', 'End it at 10:30');
  expect(await phone.listShifts()).toMatchObject([
    { endUtc: parseTime('10:30') },
    { startUtc: parseTime('10:30') },
  ]);
});

describe('after 14 hours, Stop', () => {
  test('takes a picked time as its first occurrence after the start', async () => {
    const { phone } = await openToday({ start: '2027-01-13 20:00' });
    await press('Stop');
    await pickValue('End time', '23:15');
    await press('Stop at this time');
    expect(await phone.listShifts()).toMatchObject([{ endUtc: parseTime('2027-01-13 23:15') }]);
  });

  test('offers Now', async () => {
    const { phone } = await openToday({ start: '2027-01-13 20:00' });
    await press('Stop', 'Now');
    expect(await phone.listShifts()).toMatchObject([{ endUtc: parseTime('12:00') }]);
  });

  test('does not offer Now past 7 days', async () => {
    await openToday({ start: '2027-01-01 20:00' });
    await press('Stop');
    expect(screen.getByText('When did you finish?')).toBeOnTheScreen();
    expect(screen.queryByText('Now')).toBeNull();
  });
});

test('starting over a limit warns at once', async () => {
  const { phone, cafe } = await openToday({ jobFields: { limitDailyMin: 60 } });
  await perform(() => phone.addShift(cafe, '09:00', '10:12'));
  await press('Start Cafe');
  expect(
    screen.getByText('You’re 12 minutes over your daily limit of 1 hour for Cafe.'),
  ).toBeOnTheScreen();
});

test('the limit across all jobs shows before a shift starts', async () => {
  const { phone } = await openToday();
  await perform(() => phone.setSettings({ allJobsWeeklyLimitMin: 1200 }));
  expect(screen.getByText('20:00 left')).toBeOnTheScreen();
});

test.each([
  [24, null],
  [25, '5 days left in your free trial'],
])('on day %i after the first launch the trial notice is %s', async (dayCount, expected) => {
  const { phone } = await openToday();
  await perform(() => phone.advanceMs(dayCount * 86_400_000));
  expect(screen.queryByText(/left in your free trial/)?.props.children ?? null).toBe(expected);
});

test('the notification card stays dismissed', async () => {
  const { phone } = await openToday();
  phone.services.notifier.status = 'undetermined';
  await perform(() => phone.enterForeground());
  await press('Dismiss');
  await perform(() => phone.enterForeground());
  expect(screen.queryByText('Never forget to clock out')).toBeNull();
});

test('a late command asks the user to check its shift', async () => {
  const { phone } = await openToday({ start: '09:00' });
  await perform(() =>
    phone.services.commandInbox.send({
      ...phone.createCommand('stop::'),
      issuedAtMs: parseTime('11:00'),
    }),
  );
  await press('Check the shift');
  expect(getControl('End time, 11:00')).toBeOnTheScreen();
});
