import type { CatalogSet } from '@pipstep/catalog';

export const MAX_SET_EXERCISE_COUNT = 30;
export const MAX_USER_SET_COUNT = 100;

export type UserSet = {
  id: string;
  name: string;
  exerciseIds: string[];
  createdAt: number;
  updatedAt: number;
};

export type WorkoutSet = CatalogSet | (UserSet & { origin: 'user' });

export function isSetLocked(set: WorkoutSet, isPremium: boolean): boolean {
  return set.origin !== 'user' && set.premium && !isPremium;
}

export function isValidExerciseCount(exerciseCount: number): boolean {
  return exerciseCount >= 1 && exerciseCount <= MAX_SET_EXERCISE_COUNT;
}
