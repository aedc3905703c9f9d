import Constants from 'expo-constants';
import { getCalendars } from 'expo-localization';
import { Platform } from 'react-native';

import type { Weekday } from '@/domain/calendar';

import type { DeviceInfo } from './deviceInfo';

const MONDAY = 1;

/** Calendar settings are read on each call, because Android changes them without a restart. */
export function createDeviceInfo(): DeviceInfo {
  return {
    appVersion: Constants.expoConfig?.version ?? '0.0.0',
    platform: Platform.OS === 'ios' ? 'ios' : 'android',
    getFirstWeekday: () => {
      const [{ firstWeekday }] = getCalendars();
      // expo-localization numbers Sunday as 1.
      return firstWeekday ? ((firstWeekday - 1) as Weekday) : MONDAY;
    },
    uses24HourClock: () => getCalendars()[0].uses24hourClock ?? false,
  };
}
