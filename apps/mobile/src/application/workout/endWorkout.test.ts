import { launchApp } from '@/application/launchApp';
import { getProfile } from '@/data/progressQueries';
import { buildExercise } from '@test/builders';
import { completeActiveTurn, createTestContext, dumpTables, failInserts } from '@test/testContext';

import { finishActiveWorkout } from './endWorkout';
import { startWorkout } from './startWorkout';
import { markWorkoutSeen } from './updateWorkout';

const HOUR_MS = 3_600_000;

jest.useFakeTimers();

async function createContextWithEntry() {
  const context = await createTestContext([buildExercise({ base: 10, step: 0 })]);
  startWorkout(context, { mode: 'single' });
  completeActiveTurn(context);
  return context;
}

describe('finishActiveWorkout', () => {
  it('awards XP once when called twice', async () => {
    const context = await createContextWithEntry();

    finishActiveWorkout(context);
    finishActiveWorkout(context);

    expect(getProfile(context.database).xpTotal).toBe(30);
  });

  it('leaves no row behind for a workout without an entry', async () => {
    const context = await createTestContext();
    const expectedTables = dumpTables(context);
    startWorkout(context, { mode: 'single' });

    finishActiveWorkout(context);

    expect(dumpTables(context)).toEqual(expectedTables);
  });

  it.each(['workouts', 'entries', 'profile', 'milestones', 'trophies'])(
    'changes nothing when the write to %s fails',
    async tableName => {
      const context = await createContextWithEntry();
      const expectedTables = dumpTables(context);
      const expectedState = context.store.getState();
      failInserts(context, tableName);

      expect(() => finishActiveWorkout(context)).toThrow('simulated write failure');
      expect(dumpTables(context)).toEqual(expectedTables);
      expect(context.store.getState()).toBe(expectedState);
    },
  );
});

describe('abandonment', () => {
  it('keeps the workout active after exactly 2 hours', async () => {
    const { services } = await createContextWithEntry();
    jest.advanceTimersByTime(2 * HOUR_MS);

    const { store } = await launchApp(services);

    expect(store.getState().activeWorkout).not.toBeNull();
  });

  it('awards everything except the finish bonus after more than 2 hours', async () => {
    const { services } = await createContextWithEntry();
    jest.advanceTimersByTime(2 * HOUR_MS + 1);

    const { store } = await launchApp(services);

    expect(store.getState().lastSummary?.rewards).toMatchObject({
      xpTotal: 10,
      activeDayCount: 1,
      newMilestones: [1],
      newTrophyIds: expect.arrayContaining(['firstWorkout']),
    });
  });

  it('measures the 2 hours from when the app was last seen', async () => {
    const context = await createContextWithEntry();
    jest.advanceTimersByTime(2 * HOUR_MS);
    markWorkoutSeen(context);
    jest.advanceTimersByTime(HOUR_MS);

    const { store } = await launchApp(context.services);

    expect(store.getState().activeWorkout).not.toBeNull();
  });

  it('discards a workout without an entry and shows no summary', async () => {
    const context = await createTestContext();
    startWorkout(context, { mode: 'single' });
    jest.advanceTimersByTime(3 * HOUR_MS);

    const { store } = await launchApp(context.services);

    expect(store.getState()).toMatchObject({ activeWorkout: null, lastSummary: null });
  });
});
