import { screen } from '@testing-library/react-native';
import { getControl, perform, press, renderApp } from '../support/app-driver';
import { Phone } from '../support/phone';

test('a database that fails to open shows an error, and Try again recovers', async () => {
  const phone = await Phone.launch();
  await phone.addJob();
  phone.failStatements(/./);
  await phone.relaunch();
  await renderApp(phone);
  expect(screen.getByText('Hourwick couldn’t open your data')).toBeOnTheScreen();

  phone.repairStorage();
  await press('Try again');

  expect(getControl('Start Cafe')).toBeOnTheScreen();
});

test('a database from a newer version asks for an update', async () => {
  const phone = await Phone.launch();
  await phone.services.connection.executeScript('PRAGMA user_version = 99');
  await phone.relaunch();
  await renderApp(phone);
  expect(screen.getByText('Update Hourwick to continue')).toBeOnTheScreen();
});

test('a render error shows the error boundary', async () => {
  const phone = await Phone.launch();
  await renderApp(phone);
  await perform(() => phone.addJob({ currency: 'ZZZ' }));
  expect(screen.getByText('Something went wrong')).toBeOnTheScreen();
  console.error.mockClear();
});

test('mounting asks for no permission', async () => {
  const phone = await Phone.launch();
  await phone.addJob({ limitDailyMin: 60 });
  await renderApp(phone);
  expect(phone.services.notifier.requestCount).toBe(0);
});
