import { useState } from 'react';

import {
  readWorkoutPage,
  WORKOUT_PAGE_SIZE,
  type WorkoutListItem,
} from '@/application/history/workoutHistory';
import { useAppContext } from '@/hooks/useAppContext';
import { useAppStore } from '@/hooks/useAppStore';

type WorkoutPages = { workouts: WorkoutListItem[]; loadNextPage: () => void };

export function useWorkoutPages(): WorkoutPages {
  const context = useAppContext();
  const historyRevision = useAppStore(state => state.historyRevision);
  const [workouts, setWorkouts] = useState(() => readWorkoutPage(context, WORKOUT_PAGE_SIZE));
  const [loadedRevision, setLoadedRevision] = useState(historyRevision);

  // Reloads as many rows as were loaded, so the scroll position survives a deletion.
  if (loadedRevision !== historyRevision) {
    setLoadedRevision(historyRevision);
    setWorkouts(readWorkoutPage(context, Math.max(workouts.length, WORKOUT_PAGE_SIZE)));
  }

  function loadNextPage(): void {
    const page = readWorkoutPage(context, WORKOUT_PAGE_SIZE, workouts.at(-1));
    if (page.length > 0) {
      setWorkouts([...workouts, ...page]);
    }
  }

  return { workouts, loadNextPage };
}
