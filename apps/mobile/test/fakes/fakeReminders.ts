import type { TimeOfDay } from '@/domain/calendar';
import type { Reminders } from '@/services/reminders/reminders';

export type FakeReminders = Reminders & {
  /** The answer of both `hasPermission` and `requestPermission`. */
  isPermissionGranted: boolean;
  permissionRequestCount: number;
  scheduledTimes: TimeOfDay[];
  systemSettingsOpenCount: number;
};

export function createFakeReminders(): FakeReminders {
  const reminders: FakeReminders = {
    isPermissionGranted: true,
    permissionRequestCount: 0,
    scheduledTimes: [],
    systemSettingsOpenCount: 0,

    hasPermission: async () => reminders.isPermissionGranted,
    requestPermission: async () => {
      reminders.permissionRequestCount += 1;
      return reminders.isPermissionGranted;
    },
    scheduleReminder: async time => {
      reminders.scheduledTimes = [time];
    },
    cancelReminder: async () => {
      reminders.scheduledTimes = [];
    },
    openSystemSettings: async () => {
      reminders.systemSettingsOpenCount += 1;
    },
  };
  return reminders;
}
