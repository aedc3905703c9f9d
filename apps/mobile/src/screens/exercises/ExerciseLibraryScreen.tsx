import { Card, Icon } from '@pipstep/ui';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { BackHeader } from '@/components/BackHeader';
import { ExerciseRow } from '@/components/ExerciseRow';
import { isPlayable } from '@/domain/exercises/catalog';
import { formatExerciseDetails } from '@/i18n/format';
import type { RootScreenProps } from '@/navigation/routes';

import { SearchLayout } from './components/SearchLayout';

export function ExerciseLibraryScreen({
  navigation,
}: RootScreenProps<'ExerciseLibrary'>): ReactElement {
  const { t } = useTranslation();

  return (
    <SearchLayout
      header={<BackHeader title={t('exercises.libraryTitle')} />}
      renderResult={exercise => (
        <Card
          padding="none"
          onPress={() => navigation.navigate('ExerciseDetail', { exerciseId: exercise.id })}
        >
          <ExerciseRow
            exercise={exercise}
            subtitle={formatExerciseDetails(exercise)}
            trailing={isPlayable(exercise) && <Icon icon={ChevronRight} color="muted" />}
          />
        </Card>
      )}
    />
  );
}
