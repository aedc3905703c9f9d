import '../preview.css';
import './componentOverrides.css';

import { createMMKV } from 'react-native-mmkv';

import { createApiClient } from '@/services/api/createApiClient';
import type { Billing } from '@/services/billing/billing';
import { systemClock } from '@/services/clock/clock';
import type { DeviceInfo } from '@/services/device/deviceInfo';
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
import { applyFontScale } from './fontScale';
import { applyPhoneInsets } from './phoneInsets';
import { parseScenario, type Scenario } from './scenario';

function createBilling({ billingOptions, isPremiumOwned, shouldStallPurchase }: Scenario): Billing {
  const billing = createFakeBilling(createMMKV({ id: 'fake-billing' }), billingOptions);
  if (isPremiumOwned) {
    billing.setOwned(true);
  }
  return shouldStallPurchase ? { ...billing, buy: () => new Promise(() => undefined) } : billing;
}

/** UUIDs are never seeded, because after a reload they would repeat the ids of stored rows. */
function createRandom({ seed, initialDraws }: Scenario): RandomSource {
  const { getUint32 } = seed === null ? deviceRandom : createSeededRandom(seed);
  const remainingDraws = [...initialDraws];
  return { ...deviceRandom, getUint32: () => remainingDraws.shift() ?? getUint32() };
}

function createDevice({ shouldFailRender }: Scenario): DeviceInfo {
  const device = createBrowserDeviceInfo();
  if (!shouldFailRender) {
    return device;
  }
  return {
    ...device,
    // Home calls this while it renders.
    getFirstWeekday: () => {
      throw new Error('Rendering failed because the URL has render=fail');
    },
  };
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
  if (scenario.hasPhoneInsets) {
    applyPhoneInsets();
  }
  if (scenario.fontScale !== 1) {
    applyFontScale(scenario.fontScale);
  }

  const services: Services = {
    api: createApiClient({ baseUrl: apiUrl, crashReporter }),
    billing: createBilling(scenario),
    clock: systemClock,
    crashReporter,
    device: createDevice(scenario),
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
  if (scenario.hasSampleHistory) {
    await writeSampleHistory(services);
  }
  return services;
}
