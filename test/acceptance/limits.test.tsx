import { screen } from '@testing-library/react-native';
import { perform, press, renderApp, typeText } from '../support/app-driver';
import { parseTime } from '../support/builders';
import { Phone } from '../support/phone';

async function startWithQuarterHourLimit() {
  const phone = await Phone.launch({ now: '09:00' });
  await phone.addJob();
  await renderApp(phone);
  await press('Jobs', /Cafe/);
  await typeText('Daily limit', '0.25');
  await press('Save', 'Today', 'Start Cafe');
  return phone;
}

test('check 5: reaching a limit fires a notification and shows "over by"', async () => {
  const phone = await startWithQuarterHourLimit();

  await perform(() => phone.setTime('09:15'));

  expect(phone.listFiredAlerts()).toMatchObject([
    { atMs: parseTime('09:15'), body: 'You’ve reached your daily limit of 15 minutes for Cafe.' },
  ]);
  expect(screen.getByText('Over by 0:00')).toBeOnTheScreen();
});

test('check 6: a break cancels the limit alert', async () => {
  const phone = await startWithQuarterHourLimit();
  await perform(() => phone.setTime('09:10'));

  await press('Break');
  await perform(() => phone.setTime('12:00'));

  expect(phone.listFiredAlerts()).toEqual([]);
  expect(screen.getByText('0:05 left')).toBeOnTheScreen();
});
