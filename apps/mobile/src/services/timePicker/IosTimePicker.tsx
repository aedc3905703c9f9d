import { Button, Sheet } from '@pipstep/ui';
import DateTimePicker from '@react-native-community/datetimepicker';
import { type ReactElement, useState } from 'react';
import { View } from 'react-native';

import type { TimeOfDay } from '@/domain/calendar';

import { createPickerDate, getTimeOfDay } from './pickerDate';
import type { TimePickerProps } from './timePicker';

export function IosTimePicker({
  isOpen,
  title,
  confirmLabel,
  initialTime,
  onConfirm,
  onDismiss,
}: TimePickerProps): ReactElement {
  const [selectedTime, setSelectedTime] = useState<TimeOfDay | null>(null);
  if (!isOpen && selectedTime) {
    setSelectedTime(null);
  }
  const time = selectedTime ?? initialTime;

  return (
    <Sheet
      isOpen={isOpen}
      title={title}
      onClose={onDismiss}
      footer={<Button label={confirmLabel} onPress={() => onConfirm(time)} />}
    >
      <View className="items-center">
        <DateTimePicker
          mode="time"
          display="spinner"
          value={createPickerDate(time)}
          onValueChange={(_event, date) => setSelectedTime(getTimeOfDay(date))}
        />
      </View>
    </Sheet>
  );
}
