import { UiProvider } from '@pipstep/ui';
import { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { render, screen } from '@testing-library/react-native';
import { Platform } from 'react-native';

import { buildTimePickerProps } from '@test/buildTimePickerProps';
import { createFakeCrashReporter } from '@test/fakes/recordingFakes';

import { createDeviceTimePicker } from './deviceTimePicker';

it('shows a spinner on iOS and a dialog on Android', async () => {
  const TimePicker = createDeviceTimePicker(createFakeCrashReporter());

  await render(<TimePicker {...buildTimePickerProps()} />, { wrapper: UiProvider });

  expect({
    spinnerCount: screen.queryAllByTestId('time-picker').length,
    dialogCount: jest.mocked(DateTimePickerAndroid.open).mock.calls.length,
  }).toEqual(
    Platform.select({
      ios: { spinnerCount: 1, dialogCount: 0 },
      android: { spinnerCount: 0, dialogCount: 1 },
    }),
  );
});
