import type { TimeOfDay } from '@/domain/calendar';

export type ReminderText = {
  title: string;
  body: string;
  /** The name of the Android notification channel in the system settings. */
  channelName: string;
};

export type Reminders = {
  hasPermission: () => Promise<boolean>;
  /** Shows the system prompt if it can still be shown. Resolves with whether permission is granted. */
  requestPermission: (text: ReminderText) => Promise<boolean>;
  /** Replaces the scheduled daily reminder, so there is never more than one. */
  scheduleReminder: (time: TimeOfDay, text: ReminderText) => Promise<void>;
  cancelReminder: () => Promise<void>;
  openSystemSettings: () => Promise<void>;
};
