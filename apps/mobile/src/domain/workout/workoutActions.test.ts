import * as fc from 'fast-check';

import { createSeededRandom } from '@dev/mobile/fakes/seededRandom';
import { buildExercise, buildExercises, buildFreeCatalog, buildRollInputs } from '@test/builders';
import { getTurn } from '@test/testContext';

import { createWorkout, type WorkoutPlan } from './createWorkout';
import type { RollInputs } from './nextTurn';
import type { ActiveWorkout } from './types';
import { applyWorkoutAction, type WorkoutAction } from './workoutActions';

type ActionType = Exclude<WorkoutAction['type'], 'adjustReps'>;

const inputs = buildRollInputs();
const setPlan: WorkoutPlan = {
  mode: 'set',
  set: { id: 'set-1', name: 'Pair', exerciseIds: ['move-2', 'move-4'] },
};

function applyActions(workout: ActiveWorkout, types: ActionType[], rollInputs = inputs) {
  return types.reduce((current, type) => {
    const turnId = current.cursor.stage.type === 'turn' ? current.cursor.stage.id : '';
    return applyWorkoutAction(current, { type, turnId }, rollInputs);
  }, workout);
}

function runWorkout(plan: WorkoutPlan, types: ActionType[], rollInputs: RollInputs = inputs) {
  return applyActions(createWorkout(plan, rollInputs), types, rollInputs);
}

function buildPoolInputs(poolSize: number, seed = 1) {
  const catalog = buildFreeCatalog(buildExercises(poolSize));
  return buildRollInputs({ catalog, ...createSeededRandom(seed) });
}

describe('single mode', () => {
  it('prompts after Done', () => {
    const workout = runWorkout({ mode: 'single' }, ['complete']);

    expect(workout.cursor.stage).toEqual({ type: 'prompt', reason: 'completed' });
  });

  it('logs nothing for Skip and Reroll', () => {
    expect(runWorkout({ mode: 'single' }, ['reroll', 'skip']).entries).toEqual([]);
  });

  it('ignores a fourth reroll', () => {
    const workout = runWorkout({ mode: 'single' }, ['reroll', 'reroll', 'reroll']);

    expect(applyActions(workout, ['reroll'])).toBe(workout);
  });

  it('uses no reroll to replace an exercise', () => {
    expect(runWorkout({ mode: 'single' }, ['replaceExercise']).rerollsUsed).toBe(0);
  });

  it('keeps adjusted reps at 1 or more', () => {
    const workout = runWorkout({ mode: 'single' }, []);
    const action = { type: 'adjustReps', turnId: getTurn(workout).id, difference: -100 } as const;

    expect(getTurn(applyWorkoutAction(workout, action, inputs)).amount).toBe(1);
  });
});

describe('endless mode', () => {
  const poolSizes = fc.integer({ min: 2, max: 30 });

  it('ignores a second Done on the same turn', () => {
    const workout = runWorkout({ mode: 'endless' }, []);
    const action = { type: 'complete', turnId: getTurn(workout).id } as const;
    const completedWorkout = applyWorkoutAction(workout, action, inputs);

    expect(applyWorkoutAction(completedWorkout, action, inputs)).toBe(completedWorkout);
  });

  it('completes every exercise once in a cycle, wherever a reroll falls', () => {
    const property = fc.property(poolSizes, fc.nat(30), fc.nat(), (poolSize, rerollIndex, seed) => {
      const types = Array<ActionType>(poolSize).fill('complete');
      types.splice(rerollIndex, 0, 'reroll');

      const { entries } = runWorkout({ mode: 'endless' }, types, buildPoolInputs(poolSize, seed));

      expect(new Set(entries.map(entry => entry.exerciseId)).size).toBe(poolSize);
    });

    fc.assert(property, { seed: 1 });
  });

  it('never starts a cycle with the last exercise of the previous one', () => {
    const property = fc.property(poolSizes, fc.nat(), (poolSize, seed) => {
      const types = Array<ActionType>(poolSize).fill('complete');

      const workout = runWorkout({ mode: 'endless' }, types, buildPoolInputs(poolSize, seed));

      expect(getTurn(workout).exercise.id).not.toBe(workout.entries.at(-1)?.exerciseId);
    });

    fc.assert(property, { seed: 1 });
  });

  it('counts a skipped exercise as used in this cycle', () => {
    const workout = runWorkout({ mode: 'endless' }, []);

    expect(applyActions(workout, ['skip']).cursor.usedExerciseIds).toEqual([
      getTurn(workout).exercise.id,
    ]);
  });

  it('keeps the exercise when the last one of a cycle is rerolled', () => {
    const workout = runWorkout({ mode: 'endless' }, ['skip', 'skip', 'skip', 'skip']);

    expect(getTurn(applyActions(workout, ['reroll'])).exercise).toBe(getTurn(workout).exercise);
  });

  it('includes an exercise that joins the pool during a cycle', () => {
    const workout = runWorkout({ mode: 'endless' }, ['complete'], buildPoolInputs(2));

    const nextWorkout = applyActions(workout, ['complete'], buildPoolInputs(3));

    expect(getTurn(nextWorkout).exercise.id).toBe('move-3');
  });

  it('offers a time goal only once', () => {
    const goalInputs = buildRollInputs({ goalMinutes: 5 });
    const workout = { ...runWorkout({ mode: 'endless' }, []), durationMs: 300_000 };

    const nextWorkout = applyActions(workout, ['complete', 'rollAgain', 'complete'], goalInputs);

    expect(nextWorkout.cursor).toMatchObject({ offeredGoalMinutes: 5, stage: { type: 'turn' } });
  });

  it('never completes a reps exercise automatically', () => {
    expect(runWorkout({ mode: 'endless' }, ['completeAutomatically']).entries).toEqual([]);
  });
});

describe('set mode', () => {
  it('runs the exercises in order', () => {
    const { entries } = runWorkout(setPlan, ['complete', 'complete']);

    expect(entries.map(entry => entry.exerciseId)).toEqual(['move-2', 'move-4']);
  });

  it('keeps the exercise on Reroll', () => {
    expect(getTurn(runWorkout(setPlan, ['reroll'])).exercise.id).toBe('move-2');
  });

  it('is complete after the last exercise', () => {
    const workout = runWorkout(setPlan, ['complete', 'skip']);

    expect(workout.cursor.stage).toEqual({ type: 'prompt', reason: 'setComplete' });
  });

  it('passes over an exercise that became locked during the workout', () => {
    const catalog = buildFreeCatalog([buildExercise({ id: 'move-4', premium: true })]);

    const workout = applyActions(runWorkout(setPlan, []), ['skip'], buildRollInputs({ catalog }));

    expect(workout.cursor.stage).toEqual({ type: 'prompt', reason: 'setComplete' });
  });
});

describe('undo', () => {
  it('restores the workout as it was before Done', () => {
    const workout = runWorkout({ mode: 'endless' }, []);

    expect(applyActions(workout, ['complete', 'undo'])).toEqual(workout);
  });

  it('does nothing after another action', () => {
    expect(runWorkout({ mode: 'endless' }, ['complete', 'skip', 'undo']).entries).toHaveLength(1);
  });
});
