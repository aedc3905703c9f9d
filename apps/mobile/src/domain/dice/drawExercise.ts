import type { Exercise } from '@pipstep/catalog';

import { drawItem, type GetUint32 } from './random';

export type RecentExerciseIds = {
  lastShownId: string | null;
  lastCompletedId: string | null;
};

function excludeUnlessOnly(exercises: Exercise[], excludedId: string | null): Exercise[] {
  const otherExercises = exercises.filter(exercise => exercise.id !== excludedId);
  return otherExercises.length > 0 ? otherExercises : exercises;
}

/** Draws uniformly from `pool` without the recent exercises, unless the pool is too small for that. */
export function drawExercise(
  pool: Exercise[],
  { lastShownId, lastCompletedId }: RecentExerciseIds,
  getUint32: GetUint32,
): Exercise | undefined {
  const candidates = excludeUnlessOnly(excludeUnlessOnly(pool, lastShownId), lastCompletedId);
  return drawItem(candidates, getUint32);
}
