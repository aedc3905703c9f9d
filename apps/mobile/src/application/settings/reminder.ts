import type { AppContext } from '@/application/appContext';
import type { TimeOfDay } from '@/domain/calendar';
import { i18n } from '@/i18n/i18n';
import type { ReminderText } from '@/services/reminders/reminders';

import { updateSettings } from './updateSettings';

function getReminderText(): ReminderText {
  return {
    title: i18n.t('settings.reminder.notificationTitle'),
    body: i18n.t('settings.reminder.notificationBody'),
    channelName: i18n.t('settings.reminder.title'),
  };
}

/** Makes the system's schedule match the settings. */
async function applyReminderSettings({ services, store }: AppContext): Promise<void> {
  const { isReminderOn, reminderTime } = store.getState().settings;
  if (isReminderOn) {
    await services.reminders.scheduleReminder(reminderTime, getReminderText());
  } else {
    await services.reminders.cancelReminder();
  }
}

/** Switching the reminder on is the only action that asks for notification permission. */
export async function switchReminder(context: AppContext, shouldBeOn: boolean): Promise<void> {
  const isReminderOn =
    shouldBeOn && (await context.services.reminders.requestPermission(getReminderText()));
  updateSettings(context, {
    isReminderOn,
    isNotificationPermissionDenied: shouldBeOn && !isReminderOn,
  });
  await applyReminderSettings(context);
}

export async function changeReminderTime(
  context: AppContext,
  reminderTime: TimeOfDay,
): Promise<void> {
  updateSettings(context, { reminderTime });
  await applyReminderSettings(context);
}

/** Rechecks the permission and schedules again, because Android ignores time zone changes. */
export async function synchronizeReminder(context: AppContext): Promise<void> {
  const hasPermission = await context.services.reminders.hasPermission();
  const { isReminderOn, isNotificationPermissionDenied } = context.store.getState().settings;
  if (isReminderOn || isNotificationPermissionDenied) {
    updateSettings(context, {
      isReminderOn: isReminderOn && hasPermission,
      isNotificationPermissionDenied: !hasPermission,
    });
    await applyReminderSettings(context);
  }
}

export function openNotificationSettings({ services }: AppContext): Promise<void> {
  return services.reminders.openSystemSettings();
}
