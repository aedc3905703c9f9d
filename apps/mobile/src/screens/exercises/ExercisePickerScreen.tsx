import { Button, Notice } from '@pipstep/ui';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { BackHeader } from '@/components/BackHeader';
import { MAX_SET_EXERCISE_COUNT } from '@/domain/sets/workoutSet';
import { toggleItem } from '@/domain/toggleItem';
import type { RootScreenProps } from '@/navigation/routes';

import { PickerResult } from './components/PickerResult';
import { SearchLayout } from './components/SearchLayout';

export function ExercisePickerScreen({
  navigation,
  route,
}: RootScreenProps<'ExercisePicker'>): ReactElement {
  const { t } = useTranslation();
  const [selectedIds, setSelectedIds] = useState<string[]>([]);
  const isFull = selectedIds.length >= route.params.maxSelectionCount;

  function handleAdd(): void {
    navigation.popTo('SetEditor', { pickedExerciseIds: selectedIds }, { merge: true });
  }

  return (
    <SearchLayout
      header={<BackHeader variant="close" title={t('exercises.pickerTitle')} />}
      footer={
        <>
          {isFull && <Notice message={t('sets.editor.full', { count: MAX_SET_EXERCISE_COUNT })} />}
          <Button
            label={t('exercises.add', { count: selectedIds.length })}
            isDisabled={selectedIds.length === 0}
            onPress={handleAdd}
          />
        </>
      }
      renderResult={exercise => (
        <PickerResult
          exercise={exercise}
          isSelected={selectedIds.includes(exercise.id)}
          isDisabled={isFull && !selectedIds.includes(exercise.id)}
          onToggle={() => setSelectedIds(toggleItem(selectedIds, exercise.id))}
        />
      )}
    />
  );
}
