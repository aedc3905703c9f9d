import { DIFFICULTIES, type Difficulty, type Exercise } from '@pipstep/catalog';

export const RESTRICTIONS = ['noJumping', 'standingOnly', 'noKneeLoad', 'noWristLoad'] as const;

export type Restriction = (typeof RESTRICTIONS)[number];

/** The user's limits on single and endless rolls. */
export type DiceFilter = {
  restrictions: Restriction[];
  difficulties: Difficulty[];
  hiddenExerciseIds: string[];
};

export type FilterConflict = Restriction | 'difficulty' | 'hidden';

export const DEFAULT_DICE_FILTER: DiceFilter = {
  restrictions: [],
  difficulties: [...DIFFICULTIES],
  hiddenExerciseIds: [],
};

function violatesRestriction(exercise: Exercise, restriction: Restriction): boolean {
  switch (restriction) {
    case 'noJumping':
      return exercise.hasJumping;
    case 'standingOnly':
      return exercise.posture !== 'standing';
    case 'noKneeLoad':
      return exercise.hasKneeLoad;
    case 'noWristLoad':
      return exercise.hasWristLoad;
  }
}

/** Returns the first reason why `filter` excludes `exercise`, or null when it allows it. */
export function findFilterConflict(exercise: Exercise, filter: DiceFilter): FilterConflict | null {
  const restriction = filter.restrictions.find(item => violatesRestriction(exercise, item));
  if (restriction) {
    return restriction;
  }
  if (filter.hiddenExerciseIds.includes(exercise.id)) {
    return 'hidden';
  }
  return filter.difficulties.includes(exercise.difficulty) ? null : 'difficulty';
}

export function applyDiceFilter(exercises: Exercise[], filter: DiceFilter): Exercise[] {
  return exercises.filter(exercise => findFilterConflict(exercise, filter) === null);
}
