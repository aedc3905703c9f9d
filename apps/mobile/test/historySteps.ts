import * as fc from 'fast-check';

import type { AppContext } from '@/application/appContext';
import { deleteEndedWorkout } from '@/application/history/workoutHistory';
import { finishActiveWorkout } from '@/application/workout/endWorkout';
import { startWorkout } from '@/application/workout/startWorkout';
import type { EndedWorkout } from '@/domain/workout/endedWorkout';

import { completeActiveTurn } from './testContext';

const HOUR_MS = 3_600_000;
const EXERCISE_DURATION_MS = 70_000;

type HistoryStep =
  | { type: 'workout'; exerciseCount: number }
  | { type: 'delete'; index: number }
  | { type: 'dateJump'; hourCount: number };

export const historySteps: fc.Arbitrary<HistoryStep[]> = fc.array(
  fc.oneof(
    fc.record({ type: fc.constant('workout'), exerciseCount: fc.integer({ min: 1, max: 6 }) }),
    fc.record({ type: fc.constant('delete'), index: fc.nat(5) }),
    fc.record({ type: fc.constant('dateJump'), hourCount: fc.integer({ min: -72, max: 400 }) }),
  ),
  { maxLength: 40, size: 'max' },
);

/** Runs an endless workout on Jest's fake clock. */
export function performWorkout(context: AppContext, exerciseCount = 1): EndedWorkout {
  startWorkout(context, { mode: 'endless' });
  for (let index = 0; index < exerciseCount; index += 1) {
    jest.advanceTimersByTime(EXERCISE_DURATION_MS);
    completeActiveTurn(context);
  }
  finishActiveWorkout(context);
  return context.store.getState().lastSummary!.workout;
}

/** Applies `step` to the app, and returns the workouts that should exist afterwards. */
export function applyHistoryStep(
  context: AppContext,
  workouts: EndedWorkout[],
  step: HistoryStep,
): EndedWorkout[] {
  switch (step.type) {
    case 'workout':
      return [...workouts, performWorkout(context, step.exerciseCount)];
    case 'delete': {
      const workoutId = workouts[step.index]?.id ?? 'absent';
      deleteEndedWorkout(context, workoutId);
      return workouts.filter(workout => workout.id !== workoutId);
    }
    case 'dateJump':
      jest.setSystemTime(Date.now() + step.hourCount * HOUR_MS);
      return workouts;
  }
}

export function applyHistorySteps(context: AppContext, steps: HistoryStep[]): EndedWorkout[] {
  return steps.reduce<EndedWorkout[]>(
    (workouts, step) => applyHistoryStep(context, workouts, step),
    [],
  );
}
