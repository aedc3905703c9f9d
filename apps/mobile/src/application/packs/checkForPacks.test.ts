import { bundledPacks } from '@pipstep/catalog';

import { readWorkout } from '@/application/history/workoutHistory';
import { launchApp } from '@/application/launchApp';
import { buildExercise, buildExercises, buildPack } from '@test/builders';
import { performWorkout } from '@test/historySteps';
import { createTestContext, dumpTables, failInserts } from '@test/testContext';

import { checkForPacks, checkForPacksDaily } from './checkForPacks';

jest.useFakeTimers({ now: new Date(2027, 0, 8, 12) });

it('does not report the bundled packs as new', async () => {
  const context = await createTestContext();
  context.services.api.packs = bundledPacks;

  expect(await checkForPacks(context)).toEqual({
    status: 'checked',
    newPackNames: [],
    updatedPackNames: [],
  });
});

it('requests from the highest version received', async () => {
  const context = await createTestContext();
  context.services.api.packs = [buildPack({ version: 7 })];

  await checkForPacks(context);
  await checkForPacks(context);

  expect(context.services.api.requestedSinceValues).toEqual([0, 7]);
});

it('stores neither the pack nor the since value when a write fails', async () => {
  const context = await createTestContext();
  const expectedTables = dumpTables(context);
  context.services.api.packs = [buildPack()];
  failInserts(context, 'exercises');

  await expect(checkForPacks(context)).rejects.toThrow('simulated write failure');
  expect(dumpTables(context)).toEqual(expectedTables);
});

it('retires an exercise that an update drops', async () => {
  const context = await createTestContext(buildExercises(2));
  context.services.api.packs = [buildPack({ version: 11, exercises: buildExercises(1) })];

  await checkForPacks(context);

  const exercise = context.store.getState().catalog.exercisesById.get('move-2');
  expect(exercise?.availability).toBe('retired');
});

it('keeps the exercise name in history when an update renames it', async () => {
  const context = await createTestContext([buildExercise({ name: 'Old name' })]);
  const { id } = performWorkout(context);
  const exercises = [buildExercise({ name: 'New name' })];
  context.services.api.packs = [buildPack({ version: 11, exercises })];

  await checkForPacks(context);

  expect(readWorkout(context, id)?.entries).toMatchObject([{ exerciseName: 'Old name' }]);
});

it('keeps a downloaded pack that is newer than its bundled copy', async () => {
  const context = await createTestContext();
  const exercises = [buildExercise({ id: 'squat', name: 'Updated squat' })];
  context.services.api.packs = [buildPack({ id: 'essentials', version: 9, exercises })];
  await checkForPacks(context);

  const { store } = await launchApp(context.services);

  expect(store.getState().catalog.exercisesById.get('squat')?.name).toBe('Updated squat');
});

describe('checkForPacksDaily', () => {
  it('sends no second request on the same day', async () => {
    const context = await createTestContext();
    await checkForPacksDaily(context);

    await checkForPacksDaily(await launchApp(context.services));

    expect(context.services.api.requestedSinceValues).toHaveLength(1);
  });

  it('checks again on the next day', async () => {
    const context = await createTestContext();
    await checkForPacksDaily(context);
    jest.advanceTimersByTime(86_400_000);

    await checkForPacksDaily(context);

    expect(context.services.api.requestedSinceValues).toHaveLength(2);
  });
});
