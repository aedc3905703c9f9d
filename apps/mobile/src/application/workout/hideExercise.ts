import type { AppContext } from '@/application/appContext';
import { updateSettings } from '@/application/settings/updateSettings';
import { applyDiceFilter } from '@/domain/dice/diceFilter';
import type { Turn } from '@/domain/workout/types';

import { performWorkoutAction } from './updateWorkout';

/**
 * Hides the turn's exercise from the dice and rolls another one without using a reroll.
 * The last exercise in the pool cannot be hidden.
 */
export function hideExercise(context: AppContext, turn: Turn): 'hidden' | 'lastExercise' {
  const { catalog, settings } = context.store.getState();
  const hiddenExerciseIds = [
    ...new Set([...settings.diceFilter.hiddenExerciseIds, turn.exercise.id]),
  ];
  const diceFilter = { ...settings.diceFilter, hiddenExerciseIds };
  if (applyDiceFilter(catalog.playableExercises, diceFilter).length === 0) {
    return 'lastExercise';
  }
  updateSettings(context, { diceFilter });
  performWorkoutAction(context, { type: 'replaceExercise', turnId: turn.id });
  return 'hidden';
}

export function restoreHiddenExercise(context: AppContext, exerciseId: string): void {
  const { diceFilter } = context.store.getState().settings;
  const hiddenExerciseIds = diceFilter.hiddenExerciseIds.filter(id => id !== exerciseId);
  updateSettings(context, { diceFilter: { ...diceFilter, hiddenExerciseIds } });
}
