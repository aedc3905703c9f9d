import { type DayKey, getDayKey } from '@/domain/calendar';
import { MS_PER_SECOND } from '@/domain/time';

import { discardIdleTime, getActiveTimeMs } from './activeTime';
import { getCountdownPhase } from './countdown';
import type { ActiveWorkout, EndedStatus, Entry, WorkoutMode } from './types';
import { createEntry } from './workoutActions';

export type EndedWorkout = {
  id: string;
  mode: WorkoutMode;
  setId: string | null;
  setName: string | null;
  status: EndedStatus;
  startedAt: number;
  endedAt: number;
  /** The local date at `endedAt`. It is never recomputed after a time zone change. */
  dayKey: DayKey;
  rerollsUsed: number;
  durationSec: number;
  entries: Entry[];
};

function buildEndedWorkout(
  workout: ActiveWorkout,
  status: EndedStatus,
  endedAt: number,
): EndedWorkout {
  return {
    id: workout.id,
    mode: workout.mode,
    setId: workout.set?.id ?? null,
    setName: workout.set?.name ?? null,
    status,
    startedAt: workout.startedAt,
    endedAt,
    dayKey: getDayKey(endedAt),
    rerollsUsed: workout.rerollsUsed,
    durationSec: Math.round(workout.durationMs / MS_PER_SECOND),
    entries: workout.entries,
  };
}

/** Ends the workout at `now`. The turn on screen is logged only if its countdown reached 0. */
export function buildFinishedWorkout(workout: ActiveWorkout, now: number): EndedWorkout {
  const { stage } = workout.cursor;
  const entries =
    stage.type === 'turn' && getCountdownPhase(stage, now) === 'ended'
      ? [...workout.entries, createEntry(stage, now)]
      : workout.entries;
  const durationMs = getActiveTimeMs(discardIdleTime(workout, now), now);
  return buildEndedWorkout({ ...workout, entries, durationMs }, 'finished', now);
}

/** Ends the workout at its last completed entry. */
export function buildAbandonedWorkout(workout: ActiveWorkout): EndedWorkout {
  const endedAt = workout.entries.at(-1)?.completedAt ?? workout.startedAt;
  const durationMs = Math.min(workout.durationMs, Math.max(0, endedAt - workout.startedAt));
  return buildEndedWorkout({ ...workout, durationMs }, 'abandoned', endedAt);
}
