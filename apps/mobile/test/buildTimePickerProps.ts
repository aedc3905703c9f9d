import type { TimePickerProps } from '@/services/timePicker/timePicker';

export function buildTimePickerProps(): TimePickerProps {
  return {
    isOpen: true,
    title: 'Reminder time',
    confirmLabel: 'Set time',
    initialTime: { hour: 18, minute: 30 },
    onConfirm: jest.fn(),
    onDismiss: jest.fn(),
  };
}
