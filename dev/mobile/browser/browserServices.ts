import '../preview.css';

import { createMMKV } from 'react-native-mmkv';

import { createApiClient } from '@/services/api/createApiClient';
import type { Billing } from '@/services/billing/billing';
import { systemClock } from '@/services/clock/clock';
import { deviceHaptics } from '@/services/haptics/deviceHaptics';
import { deviceLifecycle } from '@/services/lifecycle/deviceLifecycle';
import { deviceRandom } from '@/services/random/deviceRandom';
import type { RandomSource } from '@/services/random/randomSource';
import type { Services } from '@/services/services';
import { createDeviceSoundPlayer } from '@/services/sound/deviceSoundPlayer';
import { createDeviceSpeech } from '@/services/speech/deviceSpeech';

import { getDevApiUrl } from '../apiUrl';
import { consoleCrashReporter as crashReporter } from '../fakes/consoleCrashReporter';
import { createFakeBilling } from '../fakes/fakeBilling';
import { createSeededRandom } from '../fakes/seededRandom';
import { writeSampleHistory } from '../sampleHistory';
import { openBrowserSqliteConnection } from './browserDatabase';
import { createBrowserDeviceInfo } from './browserDeviceInfo';
import { browserFileExchange } from './browserFileExchange';
import { createBrowserMediaCache } from './browserMediaCache';
import { createBrowserReminders } from './browserReminders';
import { BrowserTimePicker } from './BrowserTimePicker';
import { applyPhoneInsets } from './phoneInsets';
import { parseScenario, type Scenario } from './scenario';

function createBilling({ billingOptions, isPremiumOwned }: Scenario): Billing {
  const billing = createFakeBilling(createMMKV({ id: 'fake-billing' }), billingOptions);
  if (isPremiumOwned) billing.setOwned(true);
  return billing;
}

/** UUIDs are never seeded, because after a reload they would repeat the ids of stored rows. */
function createRandom({ seed }: Scenario): RandomSource {
  if (seed === null) return deviceRandom;
  return { ...deviceRandom, getUint32: createSeededRandom(seed).getUint32 };
}

/** Every caller gets one connection, because two in-memory copies would overwrite each other. */
function createDatabaseOpener(scenario: Scenario): Services['openSqliteConnection'] {
  const connectionPromise = openBrowserSqliteConnection();
  let attemptCount = 0;
  return async () => {
    attemptCount += 1;
    if (scenario.shouldFailFirstDatabaseOpen && attemptCount === 1) {
      throw new Error('The database did not open because the URL has database=fail');
    }
    return connectionPromise;
  };
}

export async function createBrowserServices(): Promise<Services> {
  const scenario = parseScenario(window.location.search);
  const apiUrl = scenario.apiUrl ?? getDevApiUrl(window.location.host);
  if (scenario.hasPhoneInsets) applyPhoneInsets();

  const services: Services = {
    api: createApiClient({ baseUrl: apiUrl, crashReporter }),
    billing: createBilling(scenario),
    clock: systemClock,
    crashReporter,
    device: createBrowserDeviceInfo(),
    files: browserFileExchange,
    haptics: deviceHaptics,
    keyValueStorage: createMMKV({ id: 'preferences' }),
    lifecycle: deviceLifecycle,
    mediaCache: await createBrowserMediaCache(apiUrl),
    openSqliteConnection: createDatabaseOpener(scenario),
    random: createRandom(scenario),
    reminders: createBrowserReminders(scenario.isNotificationPermissionGranted),
    sound: createDeviceSoundPlayer(crashReporter),
    speech: createDeviceSpeech(crashReporter),
    TimePicker: BrowserTimePicker,
  };
  if (scenario.hasSampleHistory) await writeSampleHistory(services);
  return services;
}
