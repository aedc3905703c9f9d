import { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { render, screen } from '@testing-library/react-native';

import { buildTimePickerProps } from '@test/buildTimePickerProps';

import { AndroidTimePicker } from './AndroidTimePicker';

const CHANGE_EVENT = { nativeEvent: { timestamp: 0, utcOffset: 0 } };
const openDialog = jest.mocked(DateTimePickerAndroid.open);
const getDialogOptions = () => openDialog.mock.lastCall?.[0];

async function renderPicker(overrides = {}) {
  const props = { ...buildTimePickerProps(), onError: jest.fn(), ...overrides };
  await render(<AndroidTimePicker {...props} />);
  return props;
}

beforeEach(() => openDialog.mockClear());

it('opens no dialog while isOpen is false', async () => {
  await renderPicker({ isOpen: false });

  expect(openDialog).not.toHaveBeenCalled();
});

it('opens a time dialog at initialTime', async () => {
  await renderPicker();

  expect(getDialogOptions()).toMatchObject({ mode: 'time', value: new Date(2026, 0, 15, 18, 30) });
});

it('does not reopen the dialog when it renders with new props', async () => {
  await renderPicker();

  await screen.rerender(<AndroidTimePicker {...buildTimePickerProps()} onError={jest.fn()} />);

  expect(openDialog).toHaveBeenCalledTimes(1);
});

it('confirms the selected time', async () => {
  const { onConfirm } = await renderPicker();

  getDialogOptions()?.onValueChange?.(CHANGE_EVENT, new Date(2026, 0, 15, 7, 45));

  expect(onConfirm).toHaveBeenCalledWith({ hour: 7, minute: 45 });
});

it('calls onDismiss when the dialog is cancelled', async () => {
  const { onDismiss } = await renderPicker();

  getDialogOptions()?.onDismiss?.();

  expect(onDismiss).toHaveBeenCalledTimes(1);
});

it('ends the opening with onError and onDismiss when the dialog fails', async () => {
  const { onDismiss, onError } = await renderPicker();

  getDialogOptions()?.onError?.(new Error('No activity'));

  expect(onError).toHaveBeenCalledWith(new Error('No activity'));
  expect(onDismiss).toHaveBeenCalledTimes(1);
});
