import { screen } from '@testing-library/react-native';
import { getControl, perform, press, renderApp, typeText } from '../support/app-driver';
import { Phone } from '../support/phone';

let phone: Phone;

beforeEach(async () => {
  phone = await Phone.launch({ now: '12:00' });
  await phone.addShift(await phone.addJob({ limitDailyMin: 480 }), '09:00', null);
  await renderApp(phone);
  await press('Settings');
});

test('the week can start on Sunday', async () => {
  await press('Week starts on', 'Sunday');
  expect(getControl('Week starts on, Sunday')).toBeOnTheScreen();
});

test('a limit across all jobs is saved', async () => {
  await press('Limit across all jobs');
  await typeText('Hours a week', '20');
  await press('Save');
  expect(getControl('Limit across all jobs, 20:00 a week')).toBeOnTheScreen();
});

test('the reminder can be turned off', async () => {
  await press(/Still working/, 'Off');
  expect(phone.services.notifier.scheduled.has('still-working')).toBe(false);
});

test('denied notifications show a banner that opens the system settings', async () => {
  phone.services.notifier.status = 'denied';
  await perform(() => phone.enterForeground());
  await press('Turn on');
  expect(phone.services.system.openedPages).toEqual(['app-settings']);
});

test('a subscriber sees the plan and a link to the store', async () => {
  await perform(() => phone.services.billing.setEntitlement('annual'));
  expect(screen.getByText('Annual plan')).toBeOnTheScreen();
  await press('Manage subscription');
  expect(phone.services.system.openedPages).toEqual(['store-subscriptions']);
});

test('a backup is shared and its date shown', async () => {
  await press('Back up');
  expect(phone.services.files.sharedTexts).toMatchObject([
    { fileName: 'Hourwick-backup-2027-01-14.json' },
  ]);
  expect(screen.getByText('Last backup today')).toBeOnTheScreen();
});

describe('Delete all data', () => {
  test('needs DELETE typed', async () => {
    await press('Delete all data');
    await typeText('Type DELETE to confirm', 'delete it');
    expect(getControl('Delete everything')).toBeDisabled();
  });

  test('wipes the records, the exported files and the notifications', async () => {
    await press('Back up', 'Delete all data');
    await typeText('Type DELETE to confirm', 'DELETE');
    await press('Delete everything');
    const { files, notifier } = phone.services;
    expect(await phone.dumpTables(['jobs', 'shifts', 'limit_alerts'])).toEqual({
      jobs: [],
      shifts: [],
      limit_alerts: [],
    });
    expect([files.sharedTexts, notifier.scheduled.size]).toEqual([[], 0]);
  });
});
