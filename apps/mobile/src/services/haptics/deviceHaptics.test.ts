import { impactAsync, notificationAsync, selectionAsync } from 'expo-haptics';

import { deviceHaptics } from './deviceHaptics';

jest.mock('expo-haptics', () => ({
  ImpactFeedbackStyle: { Medium: 'medium' },
  NotificationFeedbackType: { Success: 'success' },
  impactAsync: jest.fn(async () => {}),
  notificationAsync: jest.fn(async () => {}),
  selectionAsync: jest.fn(async () => {}),
}));

it('plays selection as selection feedback', () => {
  deviceHaptics.playPattern('selection');

  expect(selectionAsync).toHaveBeenCalledTimes(1);
});

it('plays impact as a medium impact', () => {
  deviceHaptics.playPattern('impact');

  expect(impactAsync).toHaveBeenCalledWith('medium');
});

it('plays success as a success notification', () => {
  deviceHaptics.playPattern('success');

  expect(notificationAsync).toHaveBeenCalledWith('success');
});
