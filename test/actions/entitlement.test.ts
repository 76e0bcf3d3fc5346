import { shareBackup } from '../../lib/actions/backup';
import { startBreak } from '../../lib/actions/break-shift';
import { continueShift } from '../../lib/actions/continue-shift';
import { deleteAllData } from '../../lib/actions/delete-all-data';
import { deleteShift } from '../../lib/actions/delete-shift';
import { importShifts } from '../../lib/actions/import-shifts';
import { archiveJob, deleteJob, saveJob, unarchiveJob } from '../../lib/actions/jobs';
import { purchasePlan, refreshEntitlement, restorePurchases } from '../../lib/actions/purchases';
import { repriceShifts } from '../../lib/actions/reprice-shifts';
import { saveShift } from '../../lib/actions/save-shift';
import { startShift } from '../../lib/actions/start-shift';
import { getAccess } from '../../lib/domain/access';
import { flushTasks, Phone } from '../support/phone';

const DAY_MS = 86_400_000;
let phone: Phone;
let cafe;
const getAccessKind = () => getAccess(phone.overview.settings, phone.services.clock.getNow()).kind;

beforeEach(async () => {
  phone = await Phone.launch();
  cafe = await phone.addJob();
});

async function buyAfterTrial() {
  await phone.endTrial();
  await purchasePlan(phone.runtime, 'monthly');
}

test.each(
  Object.entries({
    startShift,
    startBreak,
    saveShift,
    deleteShift,
    continueShift,
    saveJob,
    archiveJob,
    unarchiveJob,
    deleteJob,
    repriceShifts,
    importShifts,
  }),
)('%s is refused after the trial', async (_name, action) => {
  await phone.endTrial();
  expect(await phone.execute(action, {})).toEqual({ ok: false, error: { code: 'readOnly' } });
});

test('a shift that is on break when the trial ends can be resumed and stopped', async () => {
  await phone.addShift(cafe, '07:00', null, { breaks: [['08:00', null]] });
  await phone.endTrial();
  await phone.resume();
  await phone.setTime('10:00');
  expect((await phone.stop()).pay.workedMin).toBe(120);
});

test('a backup can be made after the trial', async () => {
  await phone.endTrial();
  await shareBackup(phone.runtime);
  expect(phone.services.files.sharedTexts).toHaveLength(1);
});

test('setting the clock back does not revive the trial', async () => {
  await phone.advanceMs(30 * DAY_MS);
  await phone.advanceMs(-20 * DAY_MS);
  expect(getAccessKind()).toBe('expired');
});

test('deleting all data keeps the trial date and the purchase', async () => {
  await buyAfterTrial();
  const { firstLaunchUtc } = phone.overview.settings;
  await deleteAllData(phone.runtime);
  expect(phone.overview).toMatchObject({
    jobs: [],
    settings: { firstLaunchUtc, entitlement: 'monthly' },
  });
});

test.each([
  [7 * DAY_MS, 'paid'],
  [7 * DAY_MS + 1, 'unconfirmed'],
])('a buyer who is offline for %i ms is %s', async (durationMs, expected) => {
  await buyAfterTrial();
  phone.services.billing.isOffline = true;
  await phone.advanceMs(durationMs);
  await phone.enterForeground();
  expect(getAccessKind()).toBe(expected);
});

test('a subscription that lapsed while the app was closed ends at the next launch', async () => {
  await buyAfterTrial();
  phone.kill();
  phone.services.billing.setEntitlement('expired');
  await phone.relaunch();
  expect(getAccessKind()).toBe('expired');
});

test('a refund ends access while the app is open', async () => {
  await buyAfterTrial();
  phone.services.billing.setEntitlement('expired');
  await flushTasks();
  expect(getAccessKind()).toBe('expired');
});

test('a new install restores an earlier purchase', async () => {
  phone.kill();
  phone.services.billing.setEntitlement('lifetime');
  expect(await restorePurchases(phone.runtime)).toBe('restored');
  expect(phone.overview.settings.entitlement).toBe('lifetime');
});

test.each(['unreachable', 'refuse', 'cancel', 'pending'])(
  'a purchase that ends as "%s" grants nothing',
  async (failure) => {
    await phone.endTrial();
    phone.services.billing.failNext(failure);
    await purchasePlan(phone.runtime, 'annual');
    expect(getAccessKind()).toBe('expired');
  },
);

test('a slow answer from before a purchase does not revoke it', async () => {
  await phone.endTrial();
  let answerCheck;
  jest
    .spyOn(phone.services.billing, 'getEntitlement')
    .mockReturnValueOnce(new Promise((resolve) => (answerCheck = resolve)));
  const refreshing = refreshEntitlement(phone.runtime);
  await phone.advanceMs(5000);
  await purchasePlan(phone.runtime, 'annual');

  answerCheck({ entitlement: 'expired', checkedAt: phone.services.clock.getNow() });
  await refreshing;

  expect(getAccessKind()).toBe('paid');
});

test('a tap does not wait for the store', async () => {
  jest.spyOn(phone.services.billing, 'getEntitlement').mockReturnValue(new Promise(() => {}));
  void refreshEntitlement(phone.runtime);
  expect(await phone.execute(startShift, { jobId: cafe.id })).toMatchObject({ ok: true });
});

test('a buyer who only uses the widget can start after two weeks away', async () => {
  await buyAfterTrial();
  phone.kill();
  await phone.advanceMs(14 * DAY_MS);
  phone.services.commandInbox.write(phone.createCommand(`start::${cafe.id}`));
  await phone.relaunch();
  expect(phone.overview.activeShift).not.toBeNull();
});

test('a widget command renews the entitlement check', async () => {
  await buyAfterTrial();
  await phone.advanceMs(6 * DAY_MS);
  await phone.pressWidgetButton('Cafe');
  expect(phone.overview.settings.entitlementCheckedAt).toBe(phone.services.clock.getNow());
});

test('an app that stays open renews the entitlement check each day', async () => {
  await buyAfterTrial();
  for (let dayCount = 0; dayCount < 8; dayCount++) await phone.advanceMs(DAY_MS);
  expect(getAccessKind()).toBe('paid');
});
