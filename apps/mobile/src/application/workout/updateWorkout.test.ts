import { catalogSets } from '@pipstep/catalog';
import * as fc from 'fast-check';

import type { AppContext } from '@/application/appContext';
import { launchApp } from '@/application/launchApp';
import { saveActiveWorkout } from '@/data/activeWorkoutQueries';
import { createWorkout } from '@/domain/workout/createWorkout';
import type { WorkoutAction } from '@/domain/workout/workoutActions';
import { buildRollInputs } from '@test/builders';
import { completeActiveTurn, createTestContext, dumpTables, failInserts } from '@test/testContext';

import { type StartRequest, startWorkout } from './startWorkout';
import { performWorkoutAction, restartIdleClock } from './updateWorkout';

jest.useFakeTimers();

const startRequests = fc.constantFrom<StartRequest>(
  { mode: 'single' },
  { mode: 'endless' },
  { mode: 'set', set: catalogSets[0]!, isShuffled: true },
);

const steps = fc.record({
  delayMs: fc.nat(60_000),
  type: fc.constantFrom<WorkoutAction['type']>(
    'complete',
    'completeAutomatically',
    'skip',
    'reroll',
    'replaceExercise',
    'adjustReps',
    'startCountdown',
    'pauseCountdown',
    'rollAgain',
    'undo',
  ),
});

function performStep(context: AppContext, delayMs: number, type: WorkoutAction['type']) {
  jest.advanceTimersByTime(delayMs);
  const stage = context.store.getState().activeWorkout?.cursor.stage;
  const turnId = stage?.type === 'turn' ? stage.id : '';
  performWorkoutAction(context, { type, turnId, difference: -1 } as WorkoutAction);
}

it('restores the same workout after a restart, whatever the actions were', async () => {
  const property = fc.asyncProperty(
    startRequests,
    fc.array(steps, { maxLength: 40, size: 'max' }),
    async (request, stepList) => {
      const context = await createTestContext();
      startWorkout(context, request);
      stepList.forEach(step => performStep(context, step.delayMs, step.type));

      const { store } = await launchApp(context.services);

      expect(store.getState().activeWorkout).toEqual(context.store.getState().activeWorkout);
    },
  );

  await fc.assert(property, { seed: 1, numRuns: 40 });
});

it('keeps the stored workout when a write fails', async () => {
  const context = await createTestContext();
  startWorkout(context, { mode: 'endless' });
  const expectedTables = dumpTables(context);
  failInserts(context, 'entries');

  expect(() => completeActiveTurn(context)).toThrow('simulated write failure');
  expect(dumpTables(context)).toEqual(expectedTables);
});

it('counts none of an idle gap on resume', async () => {
  const context = await createTestContext();
  startWorkout(context, { mode: 'endless' });
  jest.advanceTimersByTime(3_600_000);

  restartIdleClock(context);
  jest.advanceTimersByTime(30_000);
  completeActiveTurn(context);

  expect(context.store.getState().activeWorkout?.durationMs).toBe(30_000);
});

it('rejects a second active workout in the database', async () => {
  const context = await createTestContext();
  startWorkout(context, { mode: 'single' });
  const workout = { ...createWorkout({ mode: 'single' }, buildRollInputs()), id: 'second' };

  expect(() => saveActiveWorkout(context.database, workout, 0)).toThrow('UNIQUE constraint failed');
});
