import { Card, SegmentedControl, Sheet, Text } from '@pipstep/ui';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { GOAL_MINUTES_OPTIONS, type GoalMinutes } from '@/domain/workout/timeGoal';
import { useSetting } from '@/hooks/useAppStore';
import { useSettingsUpdate } from '@/hooks/useSettingsUpdate';

type TimeGoalSheetProps = {
  isOpen: boolean;
  onClose: () => void;
};

export function TimeGoalSheet({ isOpen, onClose }: TimeGoalSheetProps): ReactElement {
  const { t } = useTranslation();
  const updateSettings = useSettingsUpdate();
  const currentGoalMinutes = useSetting('goalMinutes');

  function handleChange(goalMinutes: GoalMinutes): void {
    updateSettings({ goalMinutes });
    onClose();
  }

  return (
    <Sheet isOpen={isOpen} onClose={onClose} title={t('roll.goal.title')}>
      <Card className="gap-3">
        <SegmentedControl
          accessibilityLabel={t('roll.goal.title')}
          options={GOAL_MINUTES_OPTIONS.map(value => ({
            value,
            label: value > 0 ? t('common.minutes', { count: value }) : t('roll.goal.none'),
          }))}
          value={currentGoalMinutes}
          onValueChange={handleChange}
        />
        <Text color="muted">{t('roll.goal.hint')}</Text>
      </Card>
    </Sheet>
  );
}
