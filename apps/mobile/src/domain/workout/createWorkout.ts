import { type RollInputs, rollTurn } from './nextTurn';
import type { ActiveWorkout, SetSnapshot } from './types';

export type WorkoutPlan = { mode: 'single' | 'endless' } | { mode: 'set'; set: SetSnapshot };

/** Creates a workout with its first turn rolled. */
export function createWorkout(plan: WorkoutPlan, inputs: RollInputs): ActiveWorkout {
  const workout: ActiveWorkout = {
    id: inputs.createUuid(),
    mode: plan.mode,
    set: plan.mode === 'set' ? plan.set : null,
    startedAt: inputs.now,
    rerollsUsed: 0,
    durationMs: 0,
    lastActionAt: inputs.now,
    lastSeenAt: inputs.now,
    entries: [],
    cursor: {
      stage: { type: 'prompt', reason: 'poolEmpty' },
      lastShownExerciseId: null,
      usedExerciseIds: [],
      offeredGoalMinutes: 0,
      setIndex: 0,
    },
    undoCursor: null,
  };
  return rollTurn(workout, inputs);
}
