import { Screen, SectionHeader, Tag, Text } from '@pipstep/ui';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { BackHeader } from '@/components/BackHeader';
import { CategoryTag } from '@/components/CategoryTag';
import { DemoMedia } from '@/components/DemoMedia';
import { InstructionsCard } from '@/components/InstructionsCard';
import { PaywallButton } from '@/components/PaywallButton';
import { useAppStore } from '@/hooks/useAppStore';
import { useExerciseDemo } from '@/hooks/useExerciseDemo';
import type { RootScreenProps } from '@/navigation/routes';

import { DiceRangeCard } from './components/DiceRangeCard';
import { ExerciseRecordCard } from './components/ExerciseRecordCard';

export function ExerciseDetailScreen({ route }: RootScreenProps<'ExerciseDetail'>): ReactElement {
  const { t } = useTranslation();
  const { exerciseId } = route.params;
  const exercise = useAppStore(state => state.catalog.exercisesById.get(exerciseId));
  if (!exercise) {
    throw new Error(`exerciseId "${exerciseId}" is not in the catalog`);
  }
  const demo = useExerciseDemo(exercise.mediaId);

  return (
    <Screen
      header={<BackHeader title={exercise.name} />}
      footer={exercise.availability === 'locked' && <PaywallButton />}
    >
      {demo.isUnavailable ? (
        <InstructionsCard exercise={exercise} />
      ) : (
        <View className="h-74 overflow-hidden rounded-main border border-separator bg-clip">
          <DemoMedia exerciseName={exercise.name} demo={demo} />
        </View>
      )}
      <View className="flex-row flex-wrap gap-2">
        <CategoryTag category={exercise.category} />
        <Tag label={t(`common.difficulty.${exercise.difficulty}`)} />
        <Tag label={t(`exercises.posture.${exercise.posture}`)} />
      </View>
      {!demo.isUnavailable && <Text>{exercise.instructions}</Text>}
      <DiceRangeCard exercise={exercise} />
      <SectionHeader title={t('exercises.detail.record')} />
      <ExerciseRecordCard exercise={exercise} />
    </Screen>
  );
}
