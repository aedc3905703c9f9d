import { Button, Card, EmptyState, Screen } from '@pipstep/ui';
import Eye from 'lucide-react-native/icons/eye';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { FlatList, View } from 'react-native';

import { restoreHiddenExercise } from '@/application/workout/hideExercise';
import { BackHeader } from '@/components/BackHeader';
import { ExerciseRow } from '@/components/ExerciseRow';
import { type CatalogExercise, getExercisesByIds } from '@/domain/exercises/catalog';
import { useAppStore, useSetting } from '@/hooks/useAppStore';
import { useLayoutSize } from '@/hooks/useLayoutSize';
import { useOperationRunner } from '@/hooks/useOperationRunner';

export function HiddenExercisesScreen(): ReactElement {
  const { t } = useTranslation();
  const catalog = useAppStore(state => state.catalog);
  const { hiddenExerciseIds } = useSetting('diceFilter');

  return (
    <Screen mode="list" header={<BackHeader title={t('diceFilter.hidden.title')} />}>
      {scrollProps => (
        <FlatList
          {...scrollProps}
          data={getExercisesByIds(catalog, hiddenExerciseIds)}
          renderItem={({ item }) => <HiddenExerciseCard exercise={item} />}
          ListEmptyComponent={
            <EmptyState
              icon={Eye}
              title={t('diceFilter.hidden.emptyTitle')}
              message={t('diceFilter.hidden.emptyMessage')}
              className="my-auto"
            />
          }
        />
      )}
    </Screen>
  );
}

type HiddenExerciseCardProps = {
  exercise: CatalogExercise;
};

function HiddenExerciseCard({ exercise }: HiddenExerciseCardProps): ReactElement {
  const { t } = useTranslation();
  const runOperation = useOperationRunner();
  const { isLargeText } = useLayoutSize();
  const restoreButton = (
    <Button
      variant="inset"
      size="small"
      label={t('diceFilter.hidden.restore')}
      accessibilityLabel={t('diceFilter.hidden.restoreLabel', { name: exercise.name })}
      onPress={() => runOperation(context => restoreHiddenExercise(context, exercise.id))}
    />
  );

  return (
    <Card padding="none">
      <ExerciseRow
        exercise={exercise}
        subtitle={t(`common.category.${exercise.category}`)}
        trailing={!isLargeText && restoreButton}
      />
      {isLargeText && <View className="px-3 pb-3">{restoreButton}</View>}
    </Card>
  );
}
