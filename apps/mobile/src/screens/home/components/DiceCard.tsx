import { Card, Die, PressableScale, Text } from '@pipstep/ui';
import Footprints from 'lucide-react-native/icons/footprints';
import Play from 'lucide-react-native/icons/play';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { useAppStore } from '@/hooks/useAppStore';
import { useLayoutSize } from '@/hooks/useLayoutSize';
import { useRollNavigation } from '@/hooks/useRollNavigation';
import { formatWorkoutName, joinDetails } from '@/i18n/format';

import { DiceFilterButton } from './DiceFilterButton';

export function DiceCard(): ReactElement {
  const { t } = useTranslation();
  const workout = useAppStore(state => state.activeWorkout);
  const { openNewWorkout, openActiveWorkout } = useRollNavigation();
  const dieSize = useLayoutSize().isShortScreen ? 84 : 152;

  const { icon, title, hint, onPress } = workout
    ? {
        icon: Play,
        title: t('home.resume'),
        hint: joinDetails(
          formatWorkoutName(workout.mode, workout.set?.name),
          t('home.doneCount', { count: workout.entries.length }),
        ),
        onPress: openActiveWorkout,
      }
    : {
        icon: Footprints,
        title: t('home.roll'),
        hint: t('home.rollHint'),
        onPress: () => openNewWorkout({ mode: 'single' }),
      };

  return (
    <Card variant="main" padding="none" className="grow">
      <PressableScale
        aria-label={title}
        accessibilityHint={hint}
        onPress={onPress}
        className="grow items-center justify-center px-4 pt-5 pb-3"
      >
        <View className="grow flex-row items-center gap-2.5 pb-3">
          <Die color="white" icon={icon} size={dieSize * 0.68} rotation={-14} />
          <Die pipCount={5} size={dieSize} rotation={11} />
        </View>
        <Text variant="title" color="main-foreground" className="text-center">
          {title}
        </Text>
        <Text color="main-muted" className="text-center">
          {hint}
        </Text>
      </PressableScale>
      <DiceFilterButton />
    </Card>
  );
}
