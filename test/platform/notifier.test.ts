import * as Notifications from 'expo-notifications';
import { Platform } from 'react-native';
import { createDeviceNotifier } from '../../lib/platform/notifier';

// expo-notifications' own JavaScript runs here. Only its native modules are replaced.
const mockScheduler = {
  scheduleNotificationAsync: jest.fn(),
  cancelScheduledNotificationAsync: jest.fn(),
};
const mockPermissions = { getPermissionsAsync: jest.fn(), requestPermissionsAsync: jest.fn() };
const mockFiles = new Set();
jest.mock('expo-notifications/build/NotificationScheduler', () => ({
  __esModule: true,
  get default() {
    return mockScheduler;
  },
}));
jest.mock('expo-notifications/build/NotificationPermissionsModule', () => ({
  __esModule: true,
  get default() {
    return mockPermissions;
  },
}));
jest.mock('expo-notifications', () => ({
  __esModule: true,
  ...jest.requireActual('expo-notifications'),
  setNotificationChannelAsync: jest.fn(),
  setNotificationHandler: jest.fn(),
  getLastNotificationResponse: jest.fn(),
  clearLastNotificationResponse: jest.fn(),
}));
jest.mock('expo-notifications/build/DevicePushTokenAutoRegistration.fx', () => ({}));
jest.mock('expo-notifications/build/NotificationChannelManager', () => ({}));
jest.mock('expo-notifications/build/NotificationChannelGroupManager', () => ({}));
jest.mock('expo-file-system', () => ({
  Paths: {},
  File: jest.fn((_directory, name) => ({
    exists: mockFiles.has(name),
    create: () => mockFiles.add(name),
  })),
}));

const TEXT = { title: 'Limit reached', body: 'Body' };
const NOW = 1_800_000_000_250;
const getNativeTrigger = () => mockScheduler.scheduleNotificationAsync.mock.lastCall[2];

beforeEach(() => {
  mockFiles.clear();
  jest.spyOn(Date, 'now').mockReturnValue(NOW);
});

test('schedules under the given id, on the alerts channel', async () => {
  await createDeviceNotifier().schedule('limit:1', 1_800_000_060_000, TEXT);
  expect(mockScheduler.scheduleNotificationAsync).toHaveBeenLastCalledWith(
    'limit:1',
    expect.objectContaining(TEXT),
    {
      type: 'date',
      timestamp: 1_800_000_060_000,
      channelId: 'alerts',
    },
  );
});

test('an instant within this second is still in the future after iOS truncates it', async () => {
  await createDeviceNotifier().schedule('limit:1', NOW + 100, TEXT);
  expect(Math.floor(getNativeTrigger().timestamp / 1000) * 1000).toBeGreaterThan(NOW);
});

test('a past instant is delivered at once', async () => {
  await createDeviceNotifier().schedule('limit:1', NOW, TEXT);
  expect(getNativeTrigger()).toEqual(
    Platform.OS === 'android' ? { type: 'channel', channelId: 'alerts' } : null,
  );
});

test('cancels by id', async () => {
  await createDeviceNotifier().cancel('limit:1');
  expect(mockScheduler.cancelScheduledNotificationAsync).toHaveBeenLastCalledWith('limit:1');
});

test('shows alerts in the foreground', async () => {
  createDeviceNotifier();
  const [{ handleNotification }] = Notifications.setNotificationHandler.mock.lastCall;
  expect(await handleNotification()).toMatchObject({
    shouldShowBanner: true,
    shouldPlaySound: true,
  });
});

test.each([
  ['iOS before a request', { status: 'undetermined', canAskAgain: true }, 'undetermined'],
  ['Android 13 before a request', { status: 'denied', canAskAgain: true }, 'undetermined'],
  ['a permanent refusal', { status: 'denied', canAskAgain: false }, 'denied'],
  ['a grant', { status: 'granted', canAskAgain: true }, 'granted'],
])('maps the permission of %s', async (_name, response, expected) => {
  mockPermissions.getPermissionsAsync.mockResolvedValue(response);
  expect(await createDeviceNotifier().permissionStatus()).toBe(expected);
});

test('a first refusal on Android is remembered as denied', async () => {
  const response = { status: 'denied', canAskAgain: true };
  mockPermissions.requestPermissionsAsync.mockResolvedValue(response);
  mockPermissions.getPermissionsAsync.mockResolvedValue(response);
  await createDeviceNotifier().requestPermission();
  expect(await createDeviceNotifier().permissionStatus()).toBe('denied');
});

test('reports the tap that launched the app', () => {
  Notifications.getLastNotificationResponse.mockReturnValueOnce({
    notification: { request: { identifier: 'still-working' } },
  });
  const listener = jest.fn();
  createDeviceNotifier().subscribeToTaps(listener)();
  expect(listener.mock.calls).toEqual([['still-working']]);
});
