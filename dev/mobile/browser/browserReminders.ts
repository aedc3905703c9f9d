import type { Reminders } from '@/services/reminders/reminders';

/** Logs what a phone would do, because a page cannot schedule a daily notification. */
export function createBrowserReminders(isPermissionGranted: boolean): Reminders {
  return {
    hasPermission: async () => isPermissionGranted,
    requestPermission: async () => isPermissionGranted,
    scheduleReminder: async (time, text) => console.info('Reminder scheduled:', time, text),
    cancelReminder: async () => console.info('Reminder cancelled'),
    openSystemSettings: async () => console.info('System settings opened'),
  };
}
