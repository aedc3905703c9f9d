import Constants from 'expo-constants';
import { createMMKV } from 'react-native-mmkv';

import { createDeviceServices } from '@/services/createDeviceServices';
import type { Services } from '@/services/services';

import { getDevApiUrl } from './apiUrl';
import { consoleCrashReporter } from './fakes/consoleCrashReporter';
import { createFakeBilling } from './fakes/fakeBilling';

export function createPhoneServices(): Services {
  return createDeviceServices({
    apiUrl: getDevApiUrl(Constants.expoConfig?.hostUri ?? 'localhost'),
    billing: createFakeBilling(createMMKV({ id: 'fake-billing' })),
    crashReporter: consoleCrashReporter,
  });
}
