import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { EndedWorkout } from '@/domain/workout/endedWorkout';
import { calculateWorkoutTotals } from '@/domain/workout/workoutTotals';
import { formatClock, formatNumber } from '@/i18n/format';

import { FigureCard } from './Figure';

type WorkoutFiguresProps = {
  workout: EndedWorkout;
};

export function WorkoutFigures({ workout }: WorkoutFiguresProps): ReactElement {
  const { t } = useTranslation();
  const { totalReps, timedSec, exerciseCount } = calculateWorkoutTotals(workout);
  const timedFigure = { value: formatNumber(timedSec), label: t('common.unit.timedSeconds') };

  return (
    <FigureCard
      figures={[
        { value: formatClock(workout.durationSec), label: t('common.unit.duration') },
        { value: formatNumber(totalReps), label: t('common.unit.reps', { count: totalReps }) },
        ...(timedSec > 0 ? [timedFigure] : []),
        {
          value: formatNumber(exerciseCount),
          label: t('common.unit.exercises', { count: exerciseCount }),
        },
      ]}
    />
  );
}
