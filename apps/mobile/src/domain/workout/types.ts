import type { Category, Exercise, ExerciseKind } from '@pipstep/catalog';

import type { Roll } from '@/domain/dice/roll';

export const WORKOUT_MODES = ['single', 'endless', 'set'] as const;
export const ENDED_STATUSES = ['finished', 'abandoned'] as const;

export type WorkoutMode = (typeof WORKOUT_MODES)[number];
export type EndedStatus = (typeof ENDED_STATUSES)[number];

/** A completed exercise. It copies the exercise's fields, so a pack update cannot change history. */
export type Entry = {
  id: string;
  exerciseId: string;
  exerciseName: string;
  category: Category;
  kind: ExerciseKind;
  roll: Roll;
  amount: number;
  completedAt: number;
};

type Countdown =
  | { status: 'ready' }
  | { status: 'running'; startsAt: number; endsAt: number }
  | { status: 'paused'; remainingMs: number };

/** The rolled exercise on screen. Its `id` becomes the id of its entry. */
export type Turn = {
  type: 'turn';
  id: string;
  exercise: Exercise;
  roll: Roll;
  amount: number;
  /** Stays `ready` for a reps exercise. */
  countdown: Countdown;
  rolledAt: number;
};

export type PromptReason = 'completed' | 'skipped' | 'setComplete' | 'goalReached' | 'poolEmpty';

/** The state between turns, in which the user chooses to roll again or to finish. */
type Prompt = { type: 'prompt'; reason: PromptReason };

/** The position of a workout in its sequence of exercises. Undo restores an earlier cursor. */
export type WorkoutCursor = {
  stage: Turn | Prompt;
  lastShownExerciseId: string | null;
  /** Endless mode: the exercises completed or skipped in this cycle. */
  usedExerciseIds: string[];
  /** Endless mode: the time goal that was already offered, or 0. */
  offeredGoalMinutes: number;
  /** Set mode: the index of the current exercise in `exerciseIds`. */
  setIndex: number;
};

/** The workout's own copy of a set, so editing or deleting the set does not affect it. */
export type SetSnapshot = { id: string; name: string; exerciseIds: string[] };

export type ActiveWorkout = {
  id: string;
  mode: WorkoutMode;
  set: SetSnapshot | null;
  startedAt: number;
  rerollsUsed: number;
  /** Active time up to `lastActionAt`. */
  durationMs: number;
  lastActionAt: number;
  lastSeenAt: number;
  entries: Entry[];
  cursor: WorkoutCursor;
  /** The cursor before the last Done, kept until the next action. */
  undoCursor: WorkoutCursor | null;
};
