import { UiProvider } from '@pipstep/ui';
import { fireEvent, render, screen } from '@testing-library/react-native';

import { buildTimePickerProps } from '@test/buildTimePickerProps';

import { IosTimePicker } from './IosTimePicker';

async function renderPicker() {
  const props = buildTimePickerProps();
  await render(<IosTimePicker {...props} />, { wrapper: UiProvider });
  return props;
}

const selectTime = (hour: number, minute: number) =>
  fireEvent(
    screen.getByTestId('time-picker'),
    'valueChange',
    {},
    new Date(2026, 0, 15, hour, minute),
  );

const pressConfirm = () => fireEvent.press(screen.getByRole('button', { name: 'Set time' }));

it('confirms initialTime when the spinner is not moved', async () => {
  const { onConfirm } = await renderPicker();

  await pressConfirm();

  expect(onConfirm).toHaveBeenCalledWith({ hour: 18, minute: 30 });
});

it('confirms only the last selected time', async () => {
  const { onConfirm } = await renderPicker();

  await selectTime(7, 30);
  await selectTime(7, 45);
  await pressConfirm();

  expect(jest.mocked(onConfirm).mock.calls).toEqual([[{ hour: 7, minute: 45 }]]);
});

it('calls onDismiss when the sheet is dismissed', async () => {
  const { onDismiss } = await renderPicker();

  await fireEvent(screen.getByTestId('sheet'), 'accessibilityEscape');

  expect(onDismiss).toHaveBeenCalledTimes(1);
});

it('discards an unconfirmed selection when it closes', async () => {
  const props = await renderPicker();
  await selectTime(7, 45);

  await screen.rerender(<IosTimePicker {...props} isOpen={false} />);
  await screen.rerender(<IosTimePicker {...props} />);
  await pressConfirm();

  expect(props.onConfirm).toHaveBeenCalledWith({ hour: 18, minute: 30 });
});
