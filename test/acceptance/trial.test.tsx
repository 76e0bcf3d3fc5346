import { screen } from '@testing-library/react-native';
import { press, renderApp } from '../support/app-driver';
import { Phone } from '../support/phone';

test('check 12: after the trial a tile opens the Paywall, and Reports still open', async () => {
  const phone = await Phone.launch();
  await phone.addShift(await phone.addJob(), '2027-01-04 09:00', '2027-01-04 11:00');
  await phone.endTrial();
  await renderApp(phone);

  await press('Start Cafe');
  expect(screen.getByText('Your free 30 days are over')).toBeOnTheScreen();
  expect(phone.overview.activeShift).toBeNull();

  await press('Close', 'Reports');
  expect(screen.getByText('By job')).toBeOnTheScreen();
});
