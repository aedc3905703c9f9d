import type { ExerciseKind } from '@pipstep/catalog';

import { calculateWorkoutXp, type CategoryXp, sumCategoryXp } from '@/domain/progress/xp';
import { sumBy } from '@/domain/sum';

import type { EndedWorkout } from './endedWorkout';
import type { Entry } from './types';

export type WorkoutTotals = {
  totalReps: number;
  /** The seconds of timed exercises. They never count as reps. */
  timedSec: number;
  exerciseCount: number;
  sixCount: number;
  distinctRollCount: number;
  xp: number;
  categoryXp: CategoryXp;
};

export function sumAmounts(entries: Entry[], kind: ExerciseKind): number {
  return sumBy(entries, entry => (entry.kind === kind ? entry.amount : 0));
}

export function calculateWorkoutTotals({ entries, status }: EndedWorkout): WorkoutTotals {
  return {
    totalReps: sumAmounts(entries, 'reps'),
    timedSec: sumAmounts(entries, 'timed'),
    exerciseCount: entries.length,
    sixCount: entries.filter(entry => entry.roll === 6).length,
    distinctRollCount: new Set(entries.map(entry => entry.roll)).size,
    xp: calculateWorkoutXp(entries, status),
    categoryXp: sumCategoryXp(entries),
  };
}
