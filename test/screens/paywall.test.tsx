import { screen } from '@testing-library/react-native';
import { getControl, perform, press, renderApp } from '../support/app-driver';
import { Phone } from '../support/phone';

async function openPaywall(prepare = async (_phone: Phone) => {}) {
  const phone = await Phone.launch({ now: '12:00' });
  await phone.addJob();
  await phone.endTrial();
  await prepare(phone);
  await renderApp(phone);
  await press('See plans');
  return phone;
}

test('lists the three plans with the store’s prices', async () => {
  await openPaywall();
  expect(screen.getAllByText(/^€\d+\.99$/).map(({ props }) => props.children)).toEqual([
    '€14.99',
    '€1.99',
    '€39.99',
  ]);
});

test('states the chosen plan’s renewal terms', async () => {
  await openPaywall();
  await press('Monthly');
  expect(screen.getByText(/€1\.99 is charged .* every month until you cancel/)).toBeOnTheScreen();
});

test('shows a spinner, then Retry when the store is slow', async () => {
  await openPaywall(async ({ services }) => (services.billing.delayMs = 60_000));
  expect(screen.getByText('Getting prices from the store…')).toBeOnTheScreen();
  await perform(() => jest.advanceTimersByTimeAsync(4000));
  expect(getControl('Retry')).toBeOnTheScreen();
});

test('Retry loads the plans after the store was unreachable', async () => {
  await openPaywall(async ({ services }) => services.billing.failNext('unreachable'));
  expect(screen.getByText('The store can’t be reached')).toBeOnTheScreen();
  await press('Retry');
  expect(getControl('Continue with Annual')).toBeOnTheScreen();
});

test.each([
  ['unreachable', 'The store can’t be reached'],
  ['refuse', 'The store declined the purchase'],
  ['cancel', 'Cancelled'],
  ['pending', 'Waiting for approval'],
])('a purchase that ends as "%s" says "%s"', async (failure, message) => {
  (await openPaywall()).services.billing.failNext(failure);
  await press('Continue with');
  expect(screen.getByText(message)).toBeOnTheScreen();
});

test('an approval that arrives later shows success', async () => {
  const phone = await openPaywall();
  await perform(() => phone.services.billing.setEntitlement('monthly'));
  expect(screen.getByText('You’re all set')).toBeOnTheScreen();
});

test('Restore with no purchase says so', async () => {
  await openPaywall();
  await press('Restore');
  expect(screen.getByText('Nothing to restore')).toBeOnTheScreen();
});

test('a purchase unlocks tracking', async () => {
  await openPaywall();
  await press('Lifetime', 'Continue with Lifetime', 'Done', 'Start Cafe');
  expect(getControl('Cafe is running')).toBeOnTheScreen();
});

test('closing leaves the read-only banner', async () => {
  await openPaywall();
  await press('Close');
  expect(screen.getByText('Hourwick is read-only')).toBeOnTheScreen();
});

test('an active shift can be stopped from it', async () => {
  const phone = await openPaywall((target) =>
    target.addShift(target.overview.jobs[0], '09:00', null),
  );
  await press('Stop shift');
  expect(await phone.listShifts()).toMatchObject([{ state: 'completed' }]);
});

test('a purchase unconfirmed for 7 days offers Retry', async () => {
  await openPaywall(async (phone) => {
    phone.kill();
    phone.services.billing.setEntitlement('annual');
    await phone.setSettings({ entitlement: 'annual', entitlementCheckedAt: 1 });
  });
  expect(screen.getByText('We couldn’t confirm your purchase')).toBeOnTheScreen();
  await press('Retry');
  expect(screen.getByText('You’re all set')).toBeOnTheScreen();
});

test('the Privacy page says that an iPhone’s backup includes the data', async () => {
  await openPaywall();
  await press('Privacy');
  expect(screen.getByText(/On an iPhone, an iCloud or computer backup/)).toBeOnTheScreen();
});
