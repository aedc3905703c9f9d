import type { Exercise } from '@pipstep/catalog';

import type { Roll } from './roll';

export const REP_SCALES = [0.7, 1, 1.3] as const;

export type RepScale = (typeof REP_SCALES)[number];

export type AmountRange = { minimum: number; maximum: number };

export const TIMED_AMOUNT_STEP_SEC = 5;

/** Returns reps, or seconds for a timed exercise. */
export function calculateAmount(exercise: Exercise, roll: Roll, repScale: RepScale): number {
  // Integer tenths keep halves exact: in floating point, 45 * 0.7 is 31.499999999999996.
  const amountInTenths = (exercise.base + (roll - 1) * exercise.step) * Math.round(repScale * 10);
  const multiple = exercise.kind === 'timed' ? TIMED_AMOUNT_STEP_SEC : 1;
  return Math.max(1, Math.round(amountInTenths / (10 * multiple))) * multiple;
}

export function getAmountRange(exercise: Exercise, repScale: RepScale): AmountRange {
  return {
    minimum: calculateAmount(exercise, 1, repScale),
    maximum: calculateAmount(exercise, 6, repScale),
  };
}
