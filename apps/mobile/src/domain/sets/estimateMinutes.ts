import type { Exercise } from '@pipstep/catalog';

import { calculateAmount, type RepScale } from '@/domain/dice/amount';
import { ROLLS } from '@/domain/dice/roll';
import { sumBy } from '@/domain/sum';
import { SECONDS_PER_MINUTE } from '@/domain/time';

const SECONDS_PER_REP = 3;
const TRANSITION_SEC = 10;

function sumSecondsOverRolls(exercise: Exercise, repScale: RepScale): number {
  const secondsPerUnit = exercise.kind === 'reps' ? SECONDS_PER_REP : 1;
  return sumBy(
    ROLLS,
    roll => calculateAmount(exercise, roll, repScale) * secondsPerUnit + TRANSITION_SEC,
  );
}

/** Returns the mean duration over the six rolls, rounded up. */
export function estimateMinutes(exercises: Exercise[], repScale: RepScale): number {
  const totalSec = sumBy(exercises, exercise => sumSecondsOverRolls(exercise, repScale));
  return Math.ceil(totalSec / (ROLLS.length * SECONDS_PER_MINUTE));
}
