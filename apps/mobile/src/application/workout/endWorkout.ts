import type { AppContext } from '@/application/appContext';
import { recordWorkout } from '@/application/progress/recordWorkout';
import { runTransaction } from '@/data/database';
import { deleteWorkoutRow } from '@/data/workoutQueries';
import { isAbandoned } from '@/domain/workout/activeTime';
import {
  buildAbandonedWorkout,
  buildFinishedWorkout,
  type EndedWorkout,
} from '@/domain/workout/endedWorkout';
import { notifyHistoryChanged } from '@/stores/appStore';

/** Replaces the active row with the ended workout, or with nothing if it has no entry. */
function endWorkout({ services, database, store }: AppContext, workout: EndedWorkout): void {
  const rewards = runTransaction(database, transaction => {
    deleteWorkoutRow(transaction, workout.id);
    return workout.entries.length > 0
      ? recordWorkout(transaction, workout, services.device.getFirstWeekday())
      : null;
  });
  // A user who returns to an abandoned workout with no entry has nothing to be told.
  const hasSummary = rewards !== null || workout.status === 'finished';
  store.setState({
    activeWorkout: null,
    isResumePromptOpen: false,
    lastSummary: hasSummary ? { workout, rewards } : null,
  });
  notifyHistoryChanged(store);
}

export function finishActiveWorkout(context: AppContext): void {
  const { activeWorkout } = context.store.getState();
  if (activeWorkout) {
    endWorkout(context, buildFinishedWorkout(activeWorkout, context.services.clock.getTime()));
  }
}

/** Ends the active workout if the app was closed for longer than the abandon timeout. */
export function endAbandonedWorkout(context: AppContext): void {
  const { activeWorkout } = context.store.getState();
  if (activeWorkout && isAbandoned(activeWorkout, context.services.clock.getTime())) {
    endWorkout(context, buildAbandonedWorkout(activeWorkout));
  }
}
