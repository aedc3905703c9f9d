import { Card, Icon, mergeClasses, PressableScale } from '@pipstep/ui';
import { useNavigation } from '@react-navigation/native';
import Info from 'lucide-react-native/icons/info';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, View } from 'react-native';

import { CheckCircle } from '@/components/CheckCircle';
import { ExerciseRow } from '@/components/ExerciseRow';
import { type CatalogExercise, isPlayable } from '@/domain/exercises/catalog';
import { formatExerciseDetails } from '@/i18n/format';

type PickerResultProps = {
  exercise: CatalogExercise;
  isSelected: boolean;
  isDisabled: boolean;
  onToggle: () => void;
};

export function PickerResult({
  exercise,
  isSelected,
  isDisabled,
  onToggle,
}: PickerResultProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const subtitle = formatExerciseDetails(exercise);

  if (!isPlayable(exercise)) {
    return (
      <Card padding="none" onPress={() => navigation.navigate('Paywall')} className="bg-surface/50">
        <ExerciseRow exercise={exercise} subtitle={subtitle} />
      </Card>
    );
  }
  return (
    <View className="justify-center">
      <PressableScale
        role="checkbox"
        aria-label={exercise.name}
        aria-checked={isSelected}
        accessibilityHint={subtitle}
        isDisabled={isDisabled}
        onPress={onToggle}
      >
        <Card padding="none" className={mergeClasses(isDisabled && 'opacity-45')}>
          <ExerciseRow
            exercise={exercise}
            subtitle={subtitle}
            trailing={<CheckCircle isChecked={isSelected} />}
          />
        </Card>
        {isSelected && <View className="absolute inset-0 rounded-card border-2 border-accent" />}
      </PressableScale>
      {/* Covers the thumbnail. It is a sibling, because screen readers skip nested controls. */}
      <Pressable
        role="button"
        aria-label={t('exercises.about', { name: exercise.name })}
        onPress={() => navigation.navigate('ExerciseDetail', { exerciseId: exercise.id })}
        className="absolute left-2.5 size-14 items-end justify-end active:opacity-50"
      >
        <View className="rounded-full bg-surface p-0.5">
          <Icon icon={Info} size={15} color="muted" />
        </View>
      </Pressable>
    </View>
  );
}
