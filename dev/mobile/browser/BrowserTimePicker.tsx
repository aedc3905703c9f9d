import { Button, Sheet } from '@pipstep/ui';
import { lightFormat } from 'date-fns/lightFormat';
import { parse } from 'date-fns/parse';
import { type ReactElement, useState } from 'react';

import { createPickerDate, getTimeOfDay } from '@/services/timePicker/pickerDate';
import type { TimePickerProps } from '@/services/timePicker/timePicker';

const INPUT_FORMAT = 'HH:mm';

export function BrowserTimePicker({
  isOpen,
  title,
  confirmLabel,
  initialTime,
  onConfirm,
  onDismiss,
}: TimePickerProps): ReactElement {
  const [editedValue, setEditedValue] = useState<string | null>(null);
  if (!isOpen && editedValue !== null) {
    setEditedValue(null);
  }
  const initialDate = createPickerDate(initialTime);
  const value = editedValue ?? lightFormat(initialDate, INPUT_FORMAT);

  function confirmValue(): void {
    onConfirm(getTimeOfDay(parse(value, INPUT_FORMAT, initialDate)));
  }

  return (
    <Sheet
      isOpen={isOpen}
      title={title}
      onClose={onDismiss}
      footer={<Button label={confirmLabel} isDisabled={value === ''} onPress={confirmValue} />}
    >
      <input
        type="time"
        aria-label={title}
        value={value}
        onChange={event => setEditedValue(event.target.value)}
        className="type-display my-2 self-center rounded-card bg-surface p-4 text-foreground outline-accent dark:scheme-dark"
      />
    </Sheet>
  );
}
