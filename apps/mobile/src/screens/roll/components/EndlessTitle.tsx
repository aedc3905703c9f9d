import { Icon, PressableScale, Text } from '@pipstep/ui';
import Target from 'lucide-react-native/icons/target';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { MS_PER_SECOND } from '@/domain/time';
import { getActiveTimeMs } from '@/domain/workout/activeTime';
import type { ActiveWorkout } from '@/domain/workout/types';
import { sumAmounts } from '@/domain/workout/workoutTotals';
import { useSetting } from '@/hooks/useAppStore';
import { useClockValue } from '@/hooks/useClockValue';
import { formatAmount, formatClock } from '@/i18n/format';

import { TimeGoalSheet } from './TimeGoalSheet';

type EndlessTitleProps = {
  workout: ActiveWorkout;
};

export function EndlessTitle({ workout }: EndlessTitleProps): ReactElement {
  const { t } = useTranslation();
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const goalMinutes = useSetting('goalMinutes');

  return (
    <>
      <PressableScale onPress={() => setIsSheetOpen(true)} className="min-h-11 justify-center">
        <View className="flex-row flex-wrap">
          <ElapsedClock workout={workout} />
          <Text variant="title" color="muted" maxFontSizeMultiplier={1.2}>
            {` · ${formatAmount('reps', sumAmounts(workout.entries, 'reps'))}`}
          </Text>
        </View>
        <View className="flex-row items-center gap-1">
          <Icon icon={Target} size={13} color="accent-text" />
          <Text variant="captionStrong" color="accent-text" maxFontSizeMultiplier={1.2}>
            {goalMinutes > 0 ? t('roll.goal.current', { count: goalMinutes }) : t('roll.goal.set')}
          </Text>
        </View>
      </PressableScale>
      <TimeGoalSheet isOpen={isSheetOpen} onClose={() => setIsSheetOpen(false)} />
    </>
  );
}

function ElapsedClock({ workout }: EndlessTitleProps): ReactElement {
  const elapsedSec = useClockValue(now =>
    Math.floor(getActiveTimeMs(workout, now) / MS_PER_SECOND),
  );

  return (
    <Text variant="title" isTabular maxFontSizeMultiplier={1.2}>
      {formatClock(elapsedSec)}
    </Text>
  );
}
