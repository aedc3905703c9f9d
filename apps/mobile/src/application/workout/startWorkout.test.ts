import { catalogSets } from '@pipstep/catalog';

import type { AppContext } from '@/application/appContext';
import { launchApp } from '@/application/launchApp';
import { updateSettings } from '@/application/settings/updateSettings';
import { DEFAULT_DICE_FILTER, RESTRICTIONS } from '@/domain/dice/diceFilter';
import { buildExercises, buildUserSet } from '@test/builders';
import { createTestContext, getActiveTurn } from '@test/testContext';

import { hideExercise } from './hideExercise';
import { startWorkout } from './startWorkout';
import { performWorkoutAction } from './updateWorkout';

function rollExercises(context: AppContext, rollCount: number) {
  return Array.from({ length: rollCount }, () => {
    const { id, exercise } = getActiveTurn(context);
    performWorkoutAction(context, { type: 'skip', turnId: id });
    return exercise;
  });
}

function buildOwnSet(exerciseIds: string[]) {
  return { ...buildUserSet({ exerciseIds }), origin: 'user' as const };
}

it('refuses a premium set without premium', async () => {
  const context = await createTestContext();
  const set = catalogSets.find(catalogSet => catalogSet.premium)!;

  expect(startWorkout(context, { mode: 'set', set, isShuffled: false })).toBe('setLocked');
});

it('runs an own set without its locked and unknown exercises', async () => {
  const context = await createTestContext();
  const set = buildOwnSet(['pistol-squat', 'squat', 'unknown', 'squat']);

  startWorkout(context, { mode: 'set', set, isShuffled: false });

  expect(context.store.getState().activeWorkout?.set?.exerciseIds).toEqual(['squat', 'squat']);
});

it('shuffles only the copy of the set that the workout keeps', async () => {
  const context = await createTestContext(buildExercises(2));
  const set = buildOwnSet(['move-1', 'move-2']);
  context.services.random.queueValues(0, 0);

  startWorkout(context, { mode: 'set', set, isShuffled: true });

  expect(context.store.getState().activeWorkout?.set?.exerciseIds).toEqual(['move-2', 'move-1']);
  expect(set.exerciseIds).toEqual(['move-1', 'move-2']);
});

it('starts nothing when the pool is empty', async () => {
  const context = await createTestContext(buildExercises(2, { premium: true }));

  expect(startWorkout(context, { mode: 'single' })).toBe('nothingToRoll');
});

it('rolls no premium exercise without premium', async () => {
  const context = await createTestContext();
  startWorkout(context, { mode: 'endless' });

  expect(rollExercises(context, 200).filter(exercise => exercise.premium)).toEqual([]);
});

it('breaks none of the four restrictions in 1,000 rolls', async () => {
  const context = await createTestContext();
  const diceFilter = { ...DEFAULT_DICE_FILTER, restrictions: [...RESTRICTIONS] };
  updateSettings(context, { diceFilter });
  startWorkout(context, { mode: 'endless' });

  expect(rollExercises(context, 1000)).toMatchObject(
    Array(1000).fill({
      posture: 'standing',
      hasJumping: false,
      hasKneeLoad: false,
      hasWristLoad: false,
    }),
  );
});

it('never rolls a hidden exercise after a restart', async () => {
  const context = await createTestContext(buildExercises(3));
  startWorkout(context, { mode: 'endless' });
  const turn = getActiveTurn(context);
  hideExercise(context, turn);

  const exercises = rollExercises(await launchApp(context.services), 50);

  expect(exercises.map(exercise => exercise.id)).not.toContain(turn.exercise.id);
});

it('refuses to hide the last exercise of the pool', async () => {
  const context = await createTestContext(buildExercises(1));
  startWorkout(context, { mode: 'single' });

  expect(hideExercise(context, getActiveTurn(context))).toBe('lastExercise');
});
