import { MS_PER_MINUTE } from '@/domain/time';

import type { ActiveWorkout } from './types';

/** 0 means no goal. */
export const GOAL_MINUTES_OPTIONS = [0, 5, 10, 15] as const;

export type GoalMinutes = (typeof GOAL_MINUTES_OPTIONS)[number];

/** Whether an endless workout has reached a goal that it has not yet offered to finish at. */
export function isGoalDue(workout: ActiveWorkout, goalMinutes: GoalMinutes): boolean {
  return (
    goalMinutes > workout.cursor.offeredGoalMinutes &&
    workout.durationMs >= goalMinutes * MS_PER_MINUTE
  );
}
