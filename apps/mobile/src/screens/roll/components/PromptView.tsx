import { Button, Die, Text, useAnnouncement } from '@pipstep/ui';
import Check from 'lucide-react-native/icons/check';
import Flag from 'lucide-react-native/icons/flag';
import SkipForward from 'lucide-react-native/icons/skip-forward';
import SlidersHorizontal from 'lucide-react-native/icons/sliders-horizontal';
import Target from 'lucide-react-native/icons/target';
import Undo2 from 'lucide-react-native/icons/undo-2';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { FadeInView } from '@/components/FadeInView';
import { FigureCard } from '@/components/Figure';
import { calculateEntryXp } from '@/domain/progress/xp';
import { sumBy } from '@/domain/sum';
import type { ActiveWorkout, PromptReason } from '@/domain/workout/types';
import { sumAmounts } from '@/domain/workout/workoutTotals';
import { formatAmount, formatNumber } from '@/i18n/format';

import { useWorkoutDispatch } from '../useWorkoutDispatch';

const DICE = {
  completed: { icon: Check, color: 'terracotta' },
  skipped: { icon: SkipForward, color: 'white' },
  setComplete: { icon: Flag, color: 'terracotta' },
  goalReached: { icon: Target, color: 'terracotta' },
  poolEmpty: { icon: SlidersHorizontal, color: 'white' },
} as const;

type PromptViewProps = {
  workout: ActiveWorkout;
  reason: PromptReason;
};

export function PromptView({ workout, reason }: PromptViewProps): ReactElement {
  const { t } = useTranslation();
  const dispatchAction = useWorkoutDispatch();
  const { entries, cursor, undoCursor } = workout;
  const title = t(`roll.prompt.${reason}.title`);
  useAnnouncement(title);

  const undoableEntry = undoCursor && entries.at(-1);
  const repCount = sumAmounts(entries, 'reps');

  return (
    <FadeInView className="grow gap-3">
      <View className="grow items-center justify-center gap-4">
        <Die {...DICE[reason]} size={108} rotation={-8} />
        <View className="gap-1">
          <Text role="heading" variant="display" className="text-center">
            {title}
          </Text>
          <Text color="muted" className="text-center">
            {t(`roll.prompt.${reason}.message`, { minutes: cursor.offeredGoalMinutes })}
          </Text>
        </View>
        {undoableEntry && (
          <Button
            variant="secondary"
            size="small"
            icon={Undo2}
            label={t('roll.undoAmount', {
              amount: formatAmount(undoableEntry.kind, undoableEntry.amount),
            })}
            onPress={() => dispatchAction({ type: 'undo' })}
          />
        )}
      </View>
      {entries.length > 0 && (
        <FigureCard
          figures={[
            {
              value: formatNumber(entries.length),
              label: t('common.unit.exercises', { count: entries.length }),
            },
            { value: formatNumber(repCount), label: t('common.unit.reps', { count: repCount }) },
            { value: formatNumber(sumBy(entries, calculateEntryXp)), label: t('common.unit.xp') },
          ]}
        />
      )}
    </FadeInView>
  );
}
