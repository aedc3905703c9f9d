import { createApiClient } from './api/createApiClient';
import type { Billing } from './billing/billing';
import { systemClock } from './clock/clock';
import type { CrashReporter } from './crashReporter/crashReporter';
import { createDeviceInfo } from './device/createDeviceInfo';
import { createDeviceFileExchange } from './files/deviceFileExchange';
import { deviceHaptics } from './haptics/deviceHaptics';
import { deviceLifecycle } from './lifecycle/deviceLifecycle';
import { createDeviceMediaCache } from './mediaCache/deviceMediaCache';
import { deviceRandom } from './random/deviceRandom';
import { createDeviceReminders } from './reminders/deviceReminders';
import type { Services } from './services';
import { createDeviceSoundPlayer } from './sound/deviceSoundPlayer';
import { createDeviceSpeech } from './speech/deviceSpeech';
import { createDeviceKeyValueStorage, openDeviceSqliteConnection } from './storage/deviceStorage';
import { createDeviceTimePicker } from './timePicker/deviceTimePicker';

type DeviceServicesOptions = {
  apiUrl: string;
  billing: Billing;
  crashReporter: CrashReporter;
};

export function createDeviceServices({
  apiUrl,
  billing,
  crashReporter,
}: DeviceServicesOptions): Services {
  return {
    api: createApiClient({ baseUrl: apiUrl, crashReporter }),
    billing,
    clock: systemClock,
    crashReporter,
    device: createDeviceInfo(),
    files: createDeviceFileExchange(crashReporter),
    haptics: deviceHaptics,
    keyValueStorage: createDeviceKeyValueStorage(),
    lifecycle: deviceLifecycle,
    mediaCache: createDeviceMediaCache({ baseUrl: apiUrl, crashReporter }),
    openSqliteConnection: openDeviceSqliteConnection,
    random: deviceRandom,
    reminders: createDeviceReminders(),
    sound: createDeviceSoundPlayer(crashReporter),
    speech: createDeviceSpeech(crashReporter),
    TimePicker: createDeviceTimePicker(crashReporter),
  };
}
