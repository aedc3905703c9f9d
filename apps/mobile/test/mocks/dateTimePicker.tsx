import { View, type ViewProps } from 'react-native';

/** Tests pick a time by calling the `onValueChange` that was passed to `open`. */
export const DateTimePickerAndroid = { open: jest.fn(), dismiss: jest.fn() };

/** Tests pick a time with `fireEvent(screen.getByTestId('time-picker'), 'valueChange', {}, date)`. */
export default function DateTimePicker(props: ViewProps) {
  return <View testID="time-picker" {...props} />;
}
