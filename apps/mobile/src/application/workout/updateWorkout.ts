import type { AppContext } from '@/application/appContext';
import { saveActiveWorkout } from '@/data/activeWorkoutQueries';
import { runTransaction } from '@/data/database';
import { discardIdleTime } from '@/domain/workout/activeTime';
import type { ActiveWorkout } from '@/domain/workout/types';
import { applyWorkoutAction, type WorkoutAction } from '@/domain/workout/workoutActions';

import { getRollInputs } from './rollInputs';

/** Commits `workout` before the screen shows it, so a failed write changes nothing. */
export function commitWorkout({ database, store }: AppContext, workout: ActiveWorkout): void {
  const storedEntryCount = store.getState().activeWorkout?.entries.length ?? 0;
  runTransaction(database, transaction => {
    saveActiveWorkout(transaction, workout, storedEntryCount);
  });
  store.setState({ activeWorkout: workout });
}

function updateWorkout(
  context: AppContext,
  getNextWorkout: (workout: ActiveWorkout) => ActiveWorkout,
): void {
  const { activeWorkout } = context.store.getState();
  if (!activeWorkout) {
    return;
  }
  const nextWorkout = getNextWorkout(activeWorkout);
  if (nextWorkout !== activeWorkout) {
    commitWorkout(context, nextWorkout);
  }
}

export function performWorkoutAction(context: AppContext, action: WorkoutAction): void {
  updateWorkout(context, workout => applyWorkoutAction(workout, action, getRollInputs(context)));
}

export function restartIdleClock(context: AppContext): void {
  updateWorkout(context, workout => discardIdleTime(workout, context.services.clock.getTime()));
}

export function markWorkoutSeen(context: AppContext): void {
  updateWorkout(context, workout => ({ ...workout, lastSeenAt: context.services.clock.getTime() }));
}
