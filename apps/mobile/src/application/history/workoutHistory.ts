import type { AppContext } from '@/application/appContext';
import {
  deleteWorkoutRow,
  findEndedWorkout,
  listWorkoutPage,
  type WorkoutListItem,
} from '@/data/workoutQueries';
import type { EndedWorkout } from '@/domain/workout/endedWorkout';
import { notifyHistoryChanged } from '@/stores/appStore';

export type { WorkoutListItem };

export const WORKOUT_PAGE_SIZE = 20;

export function readWorkoutPage(
  { database }: AppContext,
  limit: number,
  previousItem?: WorkoutListItem,
): WorkoutListItem[] {
  return listWorkoutPage(database, limit, previousItem);
}

export function readWorkout({ database }: AppContext, workoutId: string): EndedWorkout | null {
  return findEndedWorkout(database, workoutId);
}

/** Lowers the totals. XP, archetype, trophies and milestones stay. */
export function deleteEndedWorkout({ database, store }: AppContext, workoutId: string): void {
  deleteWorkoutRow(database, workoutId);
  notifyHistoryChanged(store);
}
