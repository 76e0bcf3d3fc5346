import { screen, within } from '@testing-library/react-native';
import { getControl, perform, pickValue, press, renderApp, typeText } from '../support/app-driver';
import { Phone } from '../support/phone';

test('check 1: the first job appears on Today with 0:00', async () => {
  await renderApp(await Phone.launch({ locale: { currencyCode: 'USD' } }));

  await press('Add your first job');
  await typeText('Name', 'Cafe');
  await typeText('Hourly rate', '20.00');
  await press('Currency');
  await typeText('Search by code or name', 'euro');
  await press('EUR', 'Save');

  const tile = within(getControl('Start Cafe'));
  expect(tile.getByText('0:00')).toBeOnTheScreen();
  expect(tile.getByText('€20.00 an hour')).toBeOnTheScreen();
});

test('check 2: a break is left out of the hours and the earnings', async () => {
  const phone = await Phone.launch({ now: '09:00' });
  await phone.addJob();
  await renderApp(phone);

  await press('Start Cafe');
  await perform(() => phone.setTime('10:00'));
  await press('Break');
  await perform(() => phone.setTime('10:30'));
  await press('Resume');
  await perform(() => phone.setTime('11:00'));
  await press('Stop', 'History');

  const row = within(getControl('Cafe, '));
  expect(row.getByText('1:30')).toBeOnTheScreen();
  expect(row.getByText('€30.00')).toBeOnTheScreen();
});

test('check 3: a zone change during a shift does not change its duration', async () => {
  const phone = await Phone.launch();
  await phone.addJob();
  await renderApp(phone);

  await press('Start Cafe');
  await perform(() => phone.changeZone('Asia/Dubai'));
  await perform(() => phone.advanceMs(60 * 60_000));
  await press('Stop', 'History');

  expect(within(getControl('Cafe, ')).getByText('1:00')).toBeOnTheScreen();
});

test('check 4: starting another job completes the running shift', async () => {
  const phone = await Phone.launch();
  const cafe = await phone.addJob();
  const tutoring = await phone.addJob({ name: 'Tutoring' });
  await renderApp(phone);
  await press('Start Cafe');
  await perform(() => phone.setTime('10:00'));

  await press('Start Tutoring');
  expect(screen.getByText('Stop current and start this?')).toBeOnTheScreen();
  await press('Stop and start');

  expect(await phone.listShifts()).toMatchObject([
    { jobId: cafe.id, state: 'completed' },
    { jobId: tutoring.id, state: 'running' },
  ]);
  expect(getControl('Tutoring is running')).toBeOnTheScreen();
});

test('check 10: an edit that overlaps another shift of the job is refused', async () => {
  const phone = await Phone.launch({ now: '18:00' });
  const cafe = await phone.addJob();
  const shifts = [
    await phone.addShift(cafe, '09:00', '11:00'),
    await phone.addShift(cafe, '13:00', '16:00'),
  ];
  await renderApp(phone);

  await press('History', 'Cafe, 3 hours');
  await pickValue('Start time', '10:00');
  await press('Save');

  expect(
    screen.getByText(/This overlaps your Cafe shift on Thu,? 14 Jan, 09:00–11:00/),
  ).toBeOnTheScreen();
  expect(await phone.listShifts()).toEqual(shifts);
});
