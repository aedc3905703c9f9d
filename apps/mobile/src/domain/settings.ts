import type { DayKey } from './calendar';
import { DEFAULT_PREFERENCES, type Preferences } from './preferences';

/** The preferences, and the small values that belong to this device and stay out of backups. */
export type Settings = Preferences & {
  feedbackDraft: string;
  isNotificationPermissionDenied: boolean;
  lastPackCheckDay: DayKey | null;
  unseenPackNames: string[];
};

export const DEFAULT_SETTINGS: Settings = {
  ...DEFAULT_PREFERENCES,
  feedbackDraft: '',
  isNotificationPermissionDenied: false,
  lastPackCheckDay: null,
  unseenPackNames: [],
};
