import { Card, Tag } from '@pipstep/ui';
import { useNavigation } from '@react-navigation/native';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { ExerciseRow } from '@/components/ExerciseRow';
import { getAmountRange } from '@/domain/dice/amount';
import { findFilterConflict } from '@/domain/dice/diceFilter';
import type { CatalogExercise } from '@/domain/exercises/catalog';
import { useSetting } from '@/hooks/useAppStore';
import { formatAmountRange } from '@/i18n/format';

type SetExerciseCardProps = {
  exercise: CatalogExercise;
};

export function SetExerciseCard({ exercise }: SetExerciseCardProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const amountRange = getAmountRange(exercise, useSetting('repScale'));
  const conflict = findFilterConflict(exercise, useSetting('diceFilter'));

  return (
    <Card
      padding="none"
      onPress={() => navigation.navigate('ExerciseDetail', { exerciseId: exercise.id })}
    >
      <ExerciseRow
        exercise={exercise}
        subtitle={t(`common.category.${exercise.category}`)}
        value={formatAmountRange(exercise.kind, amountRange)}
      />
      {conflict && (
        <View className="-mt-1.5 items-start pr-4 pb-2.5 pl-18">
          <Tag tone="ochre" icon={TriangleAlert} label={t(`diceFilter.conflict.${conflict}`)} />
        </View>
      )}
    </Card>
  );
}
