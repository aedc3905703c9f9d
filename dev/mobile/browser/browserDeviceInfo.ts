import type { Weekday } from '@/domain/calendar';
import { createDeviceInfo } from '@/services/device/createDeviceInfo';
import type { DeviceInfo } from '@/services/device/deviceInfo';

const MONDAY: Weekday = 1;

/** On the web, expo-localization numbers weekdays differently and often has no clock format. */
export function createBrowserDeviceInfo(): DeviceInfo {
  const { hour12 } = new Intl.DateTimeFormat(undefined, { hour: 'numeric' }).resolvedOptions();

  return {
    appVersion: createDeviceInfo().appVersion,
    platform: 'web',
    getFirstWeekday: () => MONDAY,
    uses24HourClock: () => !hour12,
  };
}
