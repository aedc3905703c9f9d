import { Card, IconTile, ListRow } from '@pipstep/ui';
import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { WorkoutListItem } from '@/application/history/workoutHistory';
import { MODE_APPEARANCE } from '@/components/appearance';
import type { DayKey } from '@/domain/calendar';
import { convertToMinutes } from '@/domain/time';
import { formatAmount, formatRelativeDay, formatWorkoutName, joinDetails } from '@/i18n/format';

type WorkoutCardProps = {
  workout: WorkoutListItem;
  today: DayKey;
};

export function WorkoutCard({ workout, today }: WorkoutCardProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { id: workoutId, mode, setName, dayKey, durationSec, totalReps, timedSec } = workout;

  return (
    <Card padding="none" onPress={() => navigation.navigate('WorkoutDetail', { workoutId })}>
      <ListRow
        size="large"
        title={formatWorkoutName(mode, setName)}
        subtitle={joinDetails(
          formatRelativeDay(dayKey, today),
          t('common.minutes', { count: convertToMinutes(durationSec) }),
          totalReps > 0 ? formatAmount('reps', totalReps) : formatAmount('timed', timedSec),
        )}
        leading={<IconTile {...MODE_APPEARANCE[mode]} />}
        hasChevron
      />
    </Card>
  );
}
