import type { TimeOfDay } from '@/domain/calendar';

/** A modal time picker. Each opening ends with one call of `onConfirm` or `onDismiss`. */
export type TimePickerProps = {
  isOpen: boolean;
  title: string;
  confirmLabel: string;
  initialTime: TimeOfDay;
  onConfirm: (time: TimeOfDay) => void;
  onDismiss: () => void;
};
