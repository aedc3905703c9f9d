import path from 'node:path';

import { bundledPacks } from '@pipstep/catalog';

import type { ScenarioParameters } from './preview';

export const MEDIA_DIRECTORY = path.resolve(__dirname, '../../packages/catalog/media');

/** The pool of a fresh install, in the app's order: by the code points of the lowercase name. */
export const freeExercises = bundledPacks
  .flatMap(pack => pack.exercises)
  .filter(exercise => !exercise.premium)
  .sort((first, second) => (first.name.toLowerCase() < second.name.toLowerCase() ? -1 : 1));

/** Returns the scenario in which the first roll from `freeExercises` has this result. */
export function buildRollScenario(exerciseName: string, roll: number): ScenarioParameters {
  const exerciseIndex = freeExercises.findIndex(exercise => exercise.name === exerciseName);
  if (exerciseIndex === -1) {
    throw new Error(`exerciseName must name a free exercise, got "${exerciseName}"`);
  }
  return { draws: `${exerciseIndex},${roll - 1}` };
}
