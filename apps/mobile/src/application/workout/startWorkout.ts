import type { AppContext } from '@/application/appContext';
import { shuffleItems } from '@/domain/dice/random';
import { getExercisesByIds, isPlayable } from '@/domain/exercises/catalog';
import { isSetLocked, type WorkoutSet } from '@/domain/sets/workoutSet';
import { createWorkout, type WorkoutPlan } from '@/domain/workout/createWorkout';
import type { RollInputs } from '@/domain/workout/nextTurn';

import { getRollInputs } from './rollInputs';
import { commitWorkout } from './updateWorkout';

export type StartRequest =
  { mode: 'single' | 'endless' } | { mode: 'set'; set: WorkoutSet; isShuffled: boolean };

export type StartResult = 'started' | 'workoutActive' | 'setLocked' | 'nothingToRoll';

function buildPlan(request: StartRequest, inputs: RollInputs): WorkoutPlan {
  if (request.mode !== 'set') {
    return request;
  }
  const { set, isShuffled } = request;
  const playableIds = getExercisesByIds(inputs.catalog, set.exerciseIds)
    .filter(isPlayable)
    .map(exercise => exercise.id);
  const exerciseIds = isShuffled ? shuffleItems(playableIds, inputs.getUint32) : playableIds;
  return { mode: 'set', set: { id: set.id, name: set.name, exerciseIds } };
}

/** While another workout is active, this opens the "Resume or finish" prompt instead. */
export function startWorkout(context: AppContext, request: StartRequest): StartResult {
  const { activeWorkout, catalog } = context.store.getState();
  if (activeWorkout) {
    context.store.setState({ isResumePromptOpen: true });
    return 'workoutActive';
  }
  if (request.mode === 'set' && isSetLocked(request.set, catalog.isPremium)) {
    return 'setLocked';
  }
  const inputs = getRollInputs(context);
  const workout = createWorkout(buildPlan(request, inputs), inputs);
  if (workout.cursor.stage.type !== 'turn') {
    return 'nothingToRoll';
  }
  commitWorkout(context, workout);
  return 'started';
}

export function closeResumePrompt({ store }: AppContext): void {
  store.setState({ isResumePromptOpen: false });
}
