import { type Calendar, getCalendars } from 'expo-localization';

import { createDeviceInfo } from './createDeviceInfo';

jest.mock('expo-constants', () => ({ expoConfig: { version: '1.2.3' } }));
jest.mock('expo-localization', () => ({ getCalendars: jest.fn() }));
jest.mock('react-native', () => ({ Platform: { OS: 'ios' } }));

function stubCalendar(calendar: Partial<Calendar>) {
  jest.mocked(getCalendars).mockReturnValue([calendar as Calendar]);
}

it('reads the app version and the platform', () => {
  expect(createDeviceInfo()).toMatchObject({ appVersion: '1.2.3', platform: 'ios' });
});

it.each([
  [1, 0],
  [2, 1],
  [7, 6],
  [null, 1],
])('converts the firstWeekday %p to %i', (firstWeekday, expected) => {
  stubCalendar({ firstWeekday });

  expect(createDeviceInfo().getFirstWeekday()).toBe(expected);
});

it('follows a clock format that changes while the app runs', () => {
  stubCalendar({ uses24hourClock: false });
  const device = createDeviceInfo();

  stubCalendar({ uses24hourClock: true });

  expect(device.uses24HourClock()).toBe(true);
});
