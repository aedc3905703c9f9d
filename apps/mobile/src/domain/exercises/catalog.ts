import type { Exercise } from '@pipstep/catalog';

export type StoredExercise = Exercise & { isRetired: boolean };

type Availability = 'playable' | 'locked' | 'retired';

export type CatalogExercise = Exercise & { availability: Availability };

/** The installed exercises, resolved against the user's entitlement. */
export type Catalog = {
  isPremium: boolean;
  /** Includes retired exercises. */
  exercisesById: ReadonlyMap<string, CatalogExercise>;
  /** The playable exercises, then the locked ones. */
  currentExercises: CatalogExercise[];
  playableExercises: CatalogExercise[];
};

function getAvailability(exercise: StoredExercise, isPremium: boolean): Availability {
  if (exercise.isRetired) {
    return 'retired';
  }
  return exercise.premium && !isPremium ? 'locked' : 'playable';
}

export function buildCatalog(storedExercises: StoredExercise[], isPremium: boolean): Catalog {
  const exercises = storedExercises.map(exercise => ({
    ...exercise,
    availability: getAvailability(exercise, isPremium),
  }));
  const playableExercises = exercises.filter(isPlayable);
  const lockedExercises = exercises.filter(exercise => exercise.availability === 'locked');
  return {
    isPremium,
    exercisesById: new Map(exercises.map(exercise => [exercise.id, exercise])),
    currentExercises: [...playableExercises, ...lockedExercises],
    playableExercises,
  };
}

export function isPlayable(exercise: CatalogExercise): boolean {
  return exercise.availability === 'playable';
}

/** Resolves ids in order. It omits an id whose pack is not installed, as in a restored set. */
export function getExercisesByIds(catalog: Catalog, exerciseIds: string[]): CatalogExercise[] {
  return exerciseIds.flatMap(exerciseId => catalog.exercisesById.get(exerciseId) ?? []);
}
