import type { Exercise } from '@pipstep/catalog';

import { calculateAmount, type RepScale } from '@/domain/dice/amount';
import { applyDiceFilter, type DiceFilter } from '@/domain/dice/diceFilter';
import { drawExercise } from '@/domain/dice/drawExercise';
import type { GetUint32 } from '@/domain/dice/random';
import { rollDie } from '@/domain/dice/roll';
import { type Catalog, isPlayable } from '@/domain/exercises/catalog';

import type { GoalMinutes } from './timeGoal';
import type { ActiveWorkout, PromptReason, SetSnapshot, WorkoutCursor } from './types';

/** Everything outside the workout that a roll depends on. */
export type RollInputs = {
  now: number;
  catalog: Catalog;
  diceFilter: DiceFilter;
  repScale: RepScale;
  goalMinutes: GoalMinutes;
  getUint32: GetUint32;
  createUuid: () => string;
};

export function updateCursor(
  workout: ActiveWorkout,
  changes: Partial<WorkoutCursor>,
): ActiveWorkout {
  return { ...workout, cursor: { ...workout.cursor, ...changes } };
}

export function showPrompt(workout: ActiveWorkout, reason: PromptReason): ActiveWorkout {
  return updateCursor(workout, { stage: { type: 'prompt', reason } });
}

function showExercise(
  workout: ActiveWorkout,
  exercise: Exercise,
  inputs: RollInputs,
): ActiveWorkout {
  const roll = rollDie(inputs.getUint32);
  return updateCursor(workout, {
    lastShownExerciseId: exercise.id,
    stage: {
      type: 'turn',
      id: inputs.createUuid(),
      exercise,
      roll,
      amount: calculateAmount(exercise, roll, inputs.repScale),
      countdown: { status: 'ready' },
      rolledAt: inputs.now,
    },
  });
}

/** Rolls the amount of the first playable exercise at or after `setIndex`. */
function rollFromSet(workout: ActiveWorkout, set: SetSnapshot, inputs: RollInputs): ActiveWorkout {
  for (const [setIndex, exerciseId] of set.exerciseIds.entries()) {
    const exercise = inputs.catalog.exercisesById.get(exerciseId);
    if (setIndex >= workout.cursor.setIndex && exercise && isPlayable(exercise)) {
      return showExercise(updateCursor(workout, { setIndex }), exercise, inputs);
    }
  }
  return showPrompt(updateCursor(workout, { setIndex: set.exerciseIds.length }), 'setComplete');
}

/** Draws an exercise that is unused in this cycle, and starts a new cycle when none is left. */
function rollFromPool(workout: ActiveWorkout, inputs: RollInputs): ActiveWorkout {
  const pool = applyDiceFilter(inputs.catalog.playableExercises, inputs.diceFilter);
  const usedIds = new Set(workout.cursor.usedExerciseIds);
  const unusedExercises = pool.filter(exercise => !usedIds.has(exercise.id));
  const isCycleComplete = unusedExercises.length === 0;
  const exercise = drawExercise(
    isCycleComplete ? pool : unusedExercises,
    {
      lastShownId: workout.cursor.lastShownExerciseId,
      lastCompletedId: workout.entries.at(-1)?.exerciseId ?? null,
    },
    inputs.getUint32,
  );
  if (!exercise) {
    return showPrompt(workout, 'poolEmpty');
  }
  const usedExerciseIds = isCycleComplete ? [] : workout.cursor.usedExerciseIds;
  return showExercise(updateCursor(workout, { usedExerciseIds }), exercise, inputs);
}

/** Rolls a turn at the cursor's position, or shows a prompt when there is nothing to roll. */
export function rollTurn(workout: ActiveWorkout, inputs: RollInputs): ActiveWorkout {
  return workout.set ? rollFromSet(workout, workout.set, inputs) : rollFromPool(workout, inputs);
}
