import { Button, Card, IconTile, Notice, SwitchRow } from '@pipstep/ui';
import Bell from 'lucide-react-native/icons/bell';
import BellOff from 'lucide-react-native/icons/bell-off';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import {
  changeReminderTime,
  openNotificationSettings,
  switchReminder,
} from '@/application/settings/reminder';
import type { TimeOfDay } from '@/domain/calendar';
import { useAppContext } from '@/hooks/useAppContext';
import { useSetting } from '@/hooks/useAppStore';
import { useOperationRunner } from '@/hooks/useOperationRunner';
import { formatTimeOfDay } from '@/i18n/format';

export function ReminderSettings(): ReactElement {
  const { t } = useTranslation();
  const { device, TimePicker } = useAppContext().services;
  const runOperation = useOperationRunner();
  const isReminderOn = useSetting('isReminderOn');
  const reminderTime = useSetting('reminderTime');
  const isPermissionDenied = useSetting('isNotificationPermissionDenied');
  const [isPickerOpen, setIsPickerOpen] = useState(false);
  const time = formatTimeOfDay(reminderTime, device.uses24HourClock());

  function handleTimeConfirm(newTime: TimeOfDay): void {
    setIsPickerOpen(false);
    runOperation(context => changeReminderTime(context, newTime));
  }

  return (
    <>
      <Card padding="rows">
        <SwitchRow
          title={t('settings.reminder.title')}
          leading={<IconTile icon={Bell} tone="rose" size="small" />}
          accessory={
            isReminderOn && (
              <Button
                variant="inset"
                size="small"
                label={time}
                accessibilityLabel={t('settings.reminder.timeLabel', { time })}
                onPress={() => setIsPickerOpen(true)}
                className="px-3"
              />
            )
          }
          isSelected={isReminderOn}
          onSelectedChange={isOn => runOperation(context => switchReminder(context, isOn))}
        />
        <TimePicker
          isOpen={isPickerOpen}
          title={t('settings.reminder.time')}
          confirmLabel={t('common.done')}
          initialTime={reminderTime}
          onConfirm={handleTimeConfirm}
          onDismiss={() => setIsPickerOpen(false)}
        />
      </Card>
      {isPermissionDenied && (
        <Notice
          icon={BellOff}
          message={t('settings.reminder.denied')}
          action={{
            label: t('settings.reminder.openSettings'),
            onPress: () => runOperation(openNotificationSettings),
          }}
        />
      )}
    </>
  );
}
