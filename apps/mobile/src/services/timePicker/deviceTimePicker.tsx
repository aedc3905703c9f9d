import type { ComponentType, ReactElement } from 'react';
import { Platform } from 'react-native';

import type { CrashReporter } from '@/services/crashReporter/crashReporter';

import { AndroidTimePicker } from './AndroidTimePicker';
import { IosTimePicker } from './IosTimePicker';
import type { TimePickerProps } from './timePicker';

export function createDeviceTimePicker(
  crashReporter: CrashReporter,
): ComponentType<TimePickerProps> {
  return function DeviceTimePicker(props: TimePickerProps): ReactElement {
    return Platform.OS === 'android' ? (
      <AndroidTimePicker {...props} onError={crashReporter.recordError} />
    ) : (
      <IosTimePicker {...props} />
    );
  };
}
