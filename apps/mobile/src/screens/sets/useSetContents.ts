import { type CatalogExercise, getExercisesByIds, isPlayable } from '@/domain/exercises/catalog';
import { estimateMinutes } from '@/domain/sets/estimateMinutes';
import { isSetLocked, type WorkoutSet } from '@/domain/sets/workoutSet';
import { useAppStore, useSetting } from '@/hooks/useAppStore';

type SetContents = {
  exercises: CatalogExercise[];
  playableCount: number;
  estimatedMinutes: number;
  isLocked: boolean;
};

export function useSetContents(set: WorkoutSet): SetContents {
  const catalog = useAppStore(state => state.catalog);
  const repScale = useSetting('repScale');
  const exercises = getExercisesByIds(catalog, set.exerciseIds);
  const playableExercises = exercises.filter(isPlayable);
  const isLocked = isSetLocked(set, catalog.isPremium);
  return {
    exercises,
    playableCount: playableExercises.length,
    // A locked set shows how long it takes once unlocked.
    estimatedMinutes: estimateMinutes(isLocked ? exercises : playableExercises, repScale),
    isLocked,
  };
}
