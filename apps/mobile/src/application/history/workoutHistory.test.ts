import * as fc from 'fast-check';

import type { AppContext } from '@/application/appContext';
import { getProfile, listReachedMilestones, listUnlockedTrophies } from '@/data/progressQueries';
import { sumBy } from '@/domain/sum';
import type { EndedWorkout } from '@/domain/workout/endedWorkout';
import { applyHistoryStep, applyHistorySteps, historySteps } from '@test/historySteps';
import { createTestContext, dumpTables, seedWorkout } from '@test/testContext';

import { readTotals } from './readStatistics';
import { deleteEndedWorkout, readWorkoutPage } from './workoutHistory';

jest.useFakeTimers({ now: new Date(2027, 0, 8, 12) });

function readEarnings({ database }: AppContext) {
  return {
    xpTotal: getProfile(database).xpTotal,
    unlocks: [...listUnlockedTrophies(database), ...listReachedMilestones(database)],
  };
}

function recountTotals(workouts: EndedWorkout[]) {
  const repsEntries = workouts
    .flatMap(({ entries }) => entries)
    .filter(({ kind }) => kind === 'reps');
  return {
    workoutCount: workouts.length,
    totalReps: sumBy(repsEntries, entry => entry.amount),
    totalMinutes: Math.floor(sumBy(workouts, workout => workout.durationSec) / 60),
    activeDayCount: new Set(workouts.map(({ endedAt }) => new Date(endedAt).toDateString())).size,
  };
}

it('keeps the totals equal to a recount after any workouts, deletions and date jumps', async () => {
  const property = fc.asyncProperty(historySteps, async steps => {
    const context = await createTestContext();

    const workouts = applyHistorySteps(context, steps);

    expect(readTotals(context)).toMatchObject(recountTotals(workouts));
  });

  await fc.assert(property, { seed: 1, numRuns: 25 });
});

it('never lowers XP or revokes an unlock at any step', async () => {
  const property = fc.asyncProperty(historySteps, async steps => {
    const context = await createTestContext();
    let workouts: EndedWorkout[] = [];

    for (const step of steps) {
      const before = readEarnings(context);
      workouts = applyHistoryStep(context, workouts, step);
      const after = readEarnings(context);

      expect(after.xpTotal).toBeGreaterThanOrEqual(before.xpTotal);
      expect(after.unlocks).toEqual(expect.arrayContaining(before.unlocks));
    }
  });

  await fc.assert(property, { seed: 2, numRuns: 25 });
});

it('sums seconds before converting them to minutes', async () => {
  const context = await createTestContext();
  seedWorkout(context, { durationSec: 90 });
  seedWorkout(context, { durationSec: 90 });

  expect(readTotals(context).totalMinutes).toBe(3);
});

it('deletes the entries with their workout', async () => {
  const context = await createTestContext();
  seedWorkout(context, { id: 'workout-1' });

  deleteEndedWorkout(context, 'workout-1');

  expect(dumpTables(context).entries).toEqual([]);
});

it('continues a page between workouts that ended at the same time', async () => {
  const context = await createTestContext();
  seedWorkout(context, { id: 'a', endedAt: 1000 });
  seedWorkout(context, { id: 'b', endedAt: 2000 });
  seedWorkout(context, { id: 'c', endedAt: 2000 });
  const [newestWorkout] = readWorkoutPage(context, 1);

  expect(readWorkoutPage(context, 20, newestWorkout).map(({ id }) => id)).toEqual(['b', 'a']);
});
