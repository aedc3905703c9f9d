import * as Notifications from 'expo-notifications';
import { Linking } from 'react-native';

import { createDeviceReminders } from './deviceReminders';

jest.mock('react-native', () => ({
  Linking: { openSettings: jest.fn() },
  Platform: { OS: 'android' },
}));
jest.mock('expo-notifications', () => ({
  AndroidImportance: { DEFAULT: 5 },
  PermissionStatus: { GRANTED: 'granted' },
  SchedulableTriggerInputTypes: { DAILY: 'daily' },
  cancelScheduledNotificationAsync: jest.fn(),
  getPermissionsAsync: jest.fn(),
  requestPermissionsAsync: jest.fn(),
  scheduleNotificationAsync: jest.fn(),
  setNotificationChannelAsync: jest.fn(),
  setNotificationHandler: jest.fn(),
}));

const TEXT = { title: 'Ready to roll?', body: 'One move is enough.', channelName: 'Reminders' };
const notifications = jest.mocked(Notifications);
let scheduledRequests: Notifications.NotificationRequestInput[];

function buildPermission(status: string, overrides = {}) {
  return { status, canAskAgain: true, ...overrides } as Notifications.NotificationPermissionsStatus;
}

beforeEach(() => {
  jest.resetAllMocks();
  scheduledRequests = [];
  notifications.getPermissionsAsync.mockResolvedValue(buildPermission('denied'));
  notifications.requestPermissionsAsync.mockResolvedValue(buildPermission('granted'));
  notifications.scheduleNotificationAsync.mockImplementation(async request => {
    scheduledRequests.push(request);
    return 'identifier';
  });
  notifications.cancelScheduledNotificationAsync.mockImplementation(async identifier => {
    scheduledRequests = scheduledRequests.filter(request => request.identifier !== identifier);
  });
});

describe('permission', () => {
  it('is missing when notifications are disabled although granted is true', async () => {
    notifications.getPermissionsAsync.mockResolvedValue(
      buildPermission('denied', { granted: true }),
    );

    expect(await createDeviceReminders().hasPermission()).toBe(false);
  });

  it('is requested when status is denied and canAskAgain is true', async () => {
    expect(await createDeviceReminders().requestPermission(TEXT)).toBe(true);
  });

  it('is missing when the user refuses the prompt', async () => {
    notifications.requestPermissionsAsync.mockResolvedValue(buildPermission('denied'));

    expect(await createDeviceReminders().requestPermission(TEXT)).toBe(false);
  });

  it.each([
    ['denied', false],
    ['granted', true],
  ])('is not requested when status is %s and canAskAgain is false', async (status, expected) => {
    notifications.getPermissionsAsync.mockResolvedValue(
      buildPermission(status, { canAskAgain: false }),
    );

    expect(await createDeviceReminders().requestPermission(TEXT)).toBe(expected);
    expect(notifications.requestPermissionsAsync).not.toHaveBeenCalled();
  });

  it('is requested after the Android channel is created', async () => {
    await createDeviceReminders().requestPermission(TEXT);

    expect(notifications.setNotificationChannelAsync.mock.invocationCallOrder[0]).toBeLessThan(
      Number(notifications.requestPermissionsAsync.mock.invocationCallOrder[0]),
    );
  });
});

describe('scheduling', () => {
  it('uses a daily trigger on the reminder channel', async () => {
    await createDeviceReminders().scheduleReminder({ hour: 18, minute: 30 }, TEXT);

    expect(scheduledRequests).toEqual([
      {
        identifier: 'daily-reminder',
        content: { title: 'Ready to roll?', body: 'One move is enough.', sound: true },
        trigger: { type: 'daily', hour: 18, minute: 30, channelId: 'reminders' },
      },
    ]);
  });

  it('replaces the reminder of an earlier launch', async () => {
    await createDeviceReminders().scheduleReminder({ hour: 18, minute: 30 }, TEXT);

    await createDeviceReminders().scheduleReminder({ hour: 7, minute: 0 }, TEXT);

    expect(scheduledRequests).toMatchObject([{ trigger: { hour: 7, minute: 0 } }]);
  });

  it('cancels a reminder whose scheduling is still pending', async () => {
    const reminders = createDeviceReminders();

    await Promise.all([
      reminders.scheduleReminder({ hour: 18, minute: 30 }, TEXT),
      reminders.cancelReminder(),
    ]);

    expect(scheduledRequests).toEqual([]);
  });

  it('continues after a failed operation', async () => {
    const reminders = createDeviceReminders();
    notifications.cancelScheduledNotificationAsync.mockRejectedValueOnce(new Error('failure'));
    await expect(reminders.cancelReminder()).rejects.toThrow('failure');

    await reminders.scheduleReminder({ hour: 7, minute: 0 }, TEXT);

    expect(scheduledRequests).toHaveLength(1);
  });
});

it('suppresses notifications in the foreground', async () => {
  createDeviceReminders();
  const handler = notifications.setNotificationHandler.mock.lastCall?.[0];

  expect(await handler?.handleNotification({} as Notifications.Notification)).toEqual({
    shouldShowBanner: false,
    shouldShowList: false,
    shouldPlaySound: false,
    shouldSetBadge: false,
  });
});

it("opens the app's page in the system settings", async () => {
  await createDeviceReminders().openSystemSettings();

  expect(Linking.openSettings).toHaveBeenCalledTimes(1);
});
