import * as Notifications from 'expo-notifications';
import { Linking, Platform } from 'react-native';

import type { TimeOfDay } from '@/domain/calendar';

import type { Reminders, ReminderText } from './reminders';

const REMINDER_ID = 'daily-reminder';
const CHANNEL_ID = 'reminders';

/** On Android, `granted` stays true when the user disables notifications; `status` does not. */
function isGranted({ status }: Notifications.NotificationPermissionsStatus): boolean {
  return status === Notifications.PermissionStatus.GRANTED;
}

async function createChannel({ channelName }: ReminderText): Promise<void> {
  if (Platform.OS !== 'android') {
    return;
  }
  await Notifications.setNotificationChannelAsync(CHANNEL_ID, {
    name: channelName,
    importance: Notifications.AndroidImportance.DEFAULT,
  });
}

async function requestPermission(text: ReminderText): Promise<boolean> {
  // Android 13 shows the prompt only after a channel exists.
  await createChannel(text);
  const permission = await Notifications.getPermissionsAsync();
  if (isGranted(permission)) {
    return true;
  }
  // Android reports `denied` before the first prompt too, so only `canAskAgain` is conclusive.
  if (!permission.canAskAgain) {
    return false;
  }
  return isGranted(
    await Notifications.requestPermissionsAsync({ ios: { allowAlert: true, allowSound: true } }),
  );
}

function cancelReminder(): Promise<void> {
  return Notifications.cancelScheduledNotificationAsync(REMINDER_ID);
}

async function replaceReminder({ hour, minute }: TimeOfDay, text: ReminderText): Promise<void> {
  await createChannel(text);
  await cancelReminder();
  await Notifications.scheduleNotificationAsync({
    identifier: REMINDER_ID,
    content: { title: text.title, body: text.body, sound: true },
    trigger: {
      type: Notifications.SchedulableTriggerInputTypes.DAILY,
      hour,
      minute,
      channelId: CHANNEL_ID,
    },
  });
}

export function createDeviceReminders(): Reminders {
  // Without a handler, a reminder would show and sound during a workout.
  Notifications.setNotificationHandler({
    handleNotification: async () => ({
      shouldShowBanner: false,
      shouldShowList: false,
      shouldPlaySound: false,
      shouldSetBadge: false,
    }),
  });

  let lastOperation = Promise.resolve();

  /** Runs operations in call order, so that a pending schedule cannot undo a later cancellation. */
  function enqueueOperation(operation: () => Promise<void>): Promise<void> {
    lastOperation = lastOperation.then(operation, operation);
    return lastOperation;
  }

  return {
    hasPermission: async () => isGranted(await Notifications.getPermissionsAsync()),
    requestPermission,
    scheduleReminder: (time, text) => enqueueOperation(() => replaceReminder(time, text)),
    cancelReminder: () => enqueueOperation(cancelReminder),
    openSystemSettings: () => Linking.openSettings(),
  };
}
