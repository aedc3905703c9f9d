import { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { useEffect, useEffectEvent } from 'react';

import { createPickerDate, getTimeOfDay } from './pickerDate';
import type { TimePickerProps } from './timePicker';

type AndroidTimePickerProps = TimePickerProps & { onError: (error: unknown) => void };

/** Uses the imperative API, because the library's component reopens its dialog on each render. */
export function AndroidTimePicker({
  isOpen,
  confirmLabel,
  initialTime,
  onConfirm,
  onDismiss,
  onError,
}: AndroidTimePickerProps): null {
  const handleConfirm = useEffectEvent(onConfirm);
  const handleDismiss = useEffectEvent(onDismiss);

  const openDialog = useEffectEvent(() => {
    DateTimePickerAndroid.open({
      mode: 'time',
      value: createPickerDate(initialTime),
      positiveButton: { label: confirmLabel },
      onValueChange: (_event, date) => handleConfirm(getTimeOfDay(date)),
      onDismiss: () => handleDismiss(),
      onError: error => {
        onError(error);
        handleDismiss();
      },
    });
  });

  useEffect(() => {
    if (isOpen) {
      openDialog();
    }
  }, [isOpen]);

  return null;
}
