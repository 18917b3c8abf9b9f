import * as Notifications from 'expo-notifications';

import { expoPushService } from '@/services/push/expoPushService';

jest.mock('expo-notifications', () => ({
  AndroidImportance: { HIGH: 6 },
  addNotificationResponseReceivedListener: jest.fn(() => ({ remove: jest.fn() })),
  clearLastNotificationResponse: jest.fn(),
  getDevicePushTokenAsync: async () => ({ type: 'ios', data: 'native-token' }),
  getLastNotificationResponse: jest.fn(),
  getPermissionsAsync: jest.fn(),
  requestPermissionsAsync: jest.fn(),
  setNotificationChannelAsync: jest.fn(),
}));

const notifications = jest.mocked(Notifications);

function mockPermissions(granted: boolean, canAskAgain: boolean) {
  const permissions = { granted, canAskAgain } as Notifications.NotificationPermissionsStatus;
  notifications.getPermissionsAsync.mockResolvedValue(permissions);
  return permissions;
}

function mockLaunchNotification(data: object) {
  const response = { notification: { request: { content: { data } } } };
  notifications.getLastNotificationResponse.mockReturnValue(
    response as Notifications.NotificationResponse,
  );
  notifications.clearLastNotificationResponse.mockImplementation(() => {
    notifications.getLastNotificationResponse.mockReturnValue(null);
  });
}

beforeEach(() => {
  notifications.requestPermissionsAsync.mockReset();
});

test.each([
  { granted: true, canAskAgain: true, expectedPermission: 'granted' },
  { granted: false, canAskAgain: true, expectedPermission: 'undetermined' },
  { granted: false, canAskAgain: false, expectedPermission: 'denied' },
])(
  'granted=$granted, canAskAgain=$canAskAgain is $expectedPermission',
  async ({ granted, canAskAgain, expectedPermission }) => {
    mockPermissions(granted, canAskAgain);

    expect(await expoPushService.permission()).toBe(expectedPermission);
  },
);

test('an accepted prompt gives the native token', async () => {
  mockPermissions(false, true);
  notifications.requestPermissionsAsync.mockImplementation(async () => mockPermissions(true, true));

  expect(await expoPushService.register()).toBe('native-token');
});

test('a refused prompt gives null and is not repeated, although the system would allow it', async () => {
  mockPermissions(false, true);
  await expoPushService.register();

  expect(await expoPushService.register()).toBeNull();
  expect(notifications.requestPermissionsAsync).toHaveBeenCalledTimes(1);
});

test('the tap that launched the app is delivered once', () => {
  const handler = jest.fn();
  mockLaunchNotification({ threadId: 'thread-1' });

  expoPushService.onOpen(handler);
  expoPushService.onOpen(handler);

  expect(handler.mock.calls).toEqual([[{ threadId: 'thread-1' }]]);
});

test('a notification without a thread id is ignored', () => {
  const handler = jest.fn();
  mockLaunchNotification({ campaign: 'other' });

  expoPushService.onOpen(handler);

  expect(handler).not.toHaveBeenCalled();
});
