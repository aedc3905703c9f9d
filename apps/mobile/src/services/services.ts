import type { ComponentType } from 'react';

import type { ApiClient } from './api/apiClient';
import type { Billing } from './billing/billing';
import type { Clock } from './clock/clock';
import type { CrashReporter } from './crashReporter/crashReporter';
import type { DeviceInfo } from './device/deviceInfo';
import type { FileExchange } from './files/fileExchange';
import type { Haptics } from './haptics/haptics';
import type { AppLifecycle } from './lifecycle/appLifecycle';
import type { MediaCache } from './mediaCache/mediaCache';
import type { RandomSource } from './random/randomSource';
import type { Reminders } from './reminders/reminders';
import type { SoundPlayer } from './sound/soundPlayer';
import type { Speech } from './speech/speech';
import type { KeyValueStorage, SqliteConnection } from './storage/storage';
import type { TimePickerProps } from './timePicker/timePicker';

/** The app's only access to the outside world. Each entry point builds one and passes it to `App`. */
export type Services = {
  api: ApiClient;
  billing: Billing;
  clock: Clock;
  crashReporter: CrashReporter;
  device: DeviceInfo;
  files: FileExchange;
  haptics: Haptics;
  keyValueStorage: KeyValueStorage;
  lifecycle: AppLifecycle;
  mediaCache: MediaCache;
  openSqliteConnection: () => Promise<SqliteConnection>;
  random: RandomSource;
  reminders: Reminders;
  sound: SoundPlayer;
  speech: Speech;
  TimePicker: ComponentType<TimePickerProps>;
};
