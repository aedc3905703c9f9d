import { MS_PER_MINUTE } from '@/domain/time';

import type { ActiveWorkout } from './types';

const IDLE_TIMEOUT_MS = 3 * MS_PER_MINUTE;
const ABANDON_TIMEOUT_MS = 120 * MS_PER_MINUTE;

export function isIdle(workout: ActiveWorkout, now: number): boolean {
  return now - workout.lastActionAt > IDLE_TIMEOUT_MS;
}

export function isAbandoned(workout: ActiveWorkout, now: number): boolean {
  return now - workout.lastSeenAt > ABANDON_TIMEOUT_MS;
}

/** The time since the last action counts up to the idle timeout, and as 0 if the clock went back. */
export function getActiveTimeMs(workout: ActiveWorkout, now: number): number {
  return workout.durationMs + Math.min(Math.max(0, now - workout.lastActionAt), IDLE_TIMEOUT_MS);
}

/** Adds the active time since the previous action and ends the chance to undo. */
export function recordAction(workout: ActiveWorkout, now: number): ActiveWorkout {
  return {
    ...workout,
    durationMs: getActiveTimeMs(workout, now),
    lastActionAt: now,
    lastSeenAt: now,
    undoCursor: null,
  };
}

/** Restarts the clock of an idle workout without counting the time since its last action. */
export function discardIdleTime(workout: ActiveWorkout, now: number): ActiveWorkout {
  return isIdle(workout, now) ? { ...workout, lastActionAt: now, lastSeenAt: now } : workout;
}
