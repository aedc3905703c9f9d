import { IconButton, Screen, SectionHeader } from '@pipstep/ui';
import Trash from 'lucide-react-native/icons/trash';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { FlatList, View } from 'react-native';

import { deleteEndedWorkout, readWorkout } from '@/application/history/workoutHistory';
import { MODE_APPEARANCE } from '@/components/appearance';
import { BackHeader } from '@/components/BackHeader';
import { DeleteDialog } from '@/components/DeleteDialog';
import { DetailHeading } from '@/components/DetailHeading';
import { WorkoutFigures } from '@/components/WorkoutFigures';
import { calculateWorkoutXp } from '@/domain/progress/xp';
import { useAppContext } from '@/hooks/useAppContext';
import { useToday } from '@/hooks/useClockValue';
import { useHistoryQuery } from '@/hooks/useHistoryQuery';
import { useOperationRunner } from '@/hooks/useOperationRunner';
import { formatRelativeDay, formatTime, formatWorkoutName, joinDetails } from '@/i18n/format';
import type { RootScreenProps } from '@/navigation/routes';

import { EntryCard } from './components/EntryCard';

export function WorkoutDetailScreen({
  navigation,
  route,
}: RootScreenProps<'WorkoutDetail'>): ReactElement | null {
  const { t } = useTranslation();
  const { device } = useAppContext().services;
  const runOperation = useOperationRunner();
  const today = useToday();
  const workout = useHistoryQuery(readWorkout, route.params.workoutId);
  const [isDeleteDialogOpen, setIsDeleteDialogOpen] = useState(false);

  function handleDelete(): void {
    runOperation(context => {
      deleteEndedWorkout(context, route.params.workoutId);
      navigation.goBack();
    });
  }

  // The workout is absent only while the screen closes after Delete.
  if (!workout) {
    return null;
  }
  const deleteButton = (
    <IconButton
      icon={Trash}
      accessibilityLabel={t('stats.workout.delete')}
      onPress={() => setIsDeleteDialogOpen(true)}
    />
  );
  const listHeader = (
    <View className="gap-3">
      <DetailHeading
        {...MODE_APPEARANCE[workout.mode]}
        title={formatWorkoutName(workout.mode, workout.setName)}
        subtitle={joinDetails(
          formatRelativeDay(workout.dayKey, today),
          formatTime(workout.endedAt, device.uses24HourClock()),
          t('summary.gainedXp', { count: calculateWorkoutXp(workout.entries, workout.status) }),
        )}
      />
      <WorkoutFigures workout={workout} />
      <SectionHeader title={t('stats.workout.exercises')} />
    </View>
  );

  return (
    <>
      <Screen mode="list" header={<BackHeader trailing={deleteButton} />}>
        {scrollProps => (
          <FlatList
            {...scrollProps}
            data={workout.entries}
            renderItem={({ item }) => <EntryCard entry={item} />}
            ListHeaderComponent={listHeader}
          />
        )}
      </Screen>
      <DeleteDialog
        isOpen={isDeleteDialogOpen}
        title={t('stats.workout.deleteTitle')}
        message={t('stats.workout.deleteMessage')}
        onClose={() => setIsDeleteDialogOpen(false)}
        onDelete={handleDelete}
      />
    </>
  );
}
