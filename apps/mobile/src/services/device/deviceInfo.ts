import type { Weekday } from '@/domain/calendar';

export type DeviceInfo = {
  appVersion: string;
  platform: 'ios' | 'android' | 'web';
  getFirstWeekday: () => Weekday;
  uses24HourClock: () => boolean;
};
