import * as fc from 'fast-check';

import type { AppContext } from '@/application/appContext';
import { readTotals, readWeek } from '@/application/history/readStatistics';
import {
  deleteEndedWorkout,
  readWorkout,
  readWorkoutPage,
} from '@/application/history/workoutHistory';
import { buyPremium } from '@/application/premium/purchases';
import { readProgressDetails } from '@/application/progress/readProgress';
import { eraseAllData } from '@/application/settings/eraseAllData';
import { switchReminder } from '@/application/settings/reminder';
import { updateSettings } from '@/application/settings/updateSettings';
import { getProfile, listReachedMilestones, listUnlockedTrophies } from '@/data/progressQueries';
import { getDayKey } from '@/domain/calendar';
import type { EndedWorkout } from '@/domain/workout/endedWorkout';
import { buildPickedFile } from '@test/fakes/fakeFileExchange';
import { applyHistorySteps, historySteps } from '@test/historySteps';
import {
  createTestContext,
  dumpTables,
  failInserts,
  restoreBackupText,
  seedUserSets,
  seedWorkout,
} from '@test/testContext';

import { createBackup, shareBackup } from './createBackup';
import { pickBackup, restoreBackup } from './restoreBackup';

jest.useFakeTimers({ now: new Date(2027, 0, 8, 12) });

async function createContextWithWorkouts(count: number, overrides: Partial<EndedWorkout> = {}) {
  const context = await createTestContext();
  Array.from({ length: count }, () => seedWorkout(context, overrides));
  return context;
}

function readScreens(context: AppContext) {
  const today = getDayKey(Date.now());
  return {
    totals: readTotals(context),
    week: readWeek(context, today),
    workouts: readWorkoutPage(context, 100).map(({ id }) => readWorkout(context, id)),
    progress: readProgressDetails(context, today),
    userSets: context.store.getState().userSets,
  };
}

it('gives the same Stats, Progress and sets after back up, erase and restore', async () => {
  const property = fc.asyncProperty(historySteps, fc.nat(4), async (steps, setCount) => {
    const context = await createTestContext();
    applyHistorySteps(context, steps);
    seedUserSets(context, setCount);
    const expectedScreens = readScreens(context);

    await shareBackup(context);
    await eraseAllData(context);
    await restoreBackupText(context, context.services.files.sharedFiles[0]!.json);

    expect(readScreens(context)).toEqual(expectedScreens);
  });

  await fc.assert(property, { seed: 3, numRuns: 25 });
});

it('restores a milestone whose workouts were deleted', async () => {
  const source = await createContextWithWorkouts(1, { id: 'workout-1', endedAt: 1000 });
  deleteEndedWorkout(source, 'workout-1');
  const context = await createTestContext();

  await restoreBackup(context, createBackup(source));

  expect(listReachedMilestones(context.database)).toEqual([
    { activeDaysRequired: 1, reachedAt: 1000 },
  ]);
});

it('merges 40 workouts into 3', async () => {
  const context = await createContextWithWorkouts(3);

  await restoreBackup(context, createBackup(await createContextWithWorkouts(40)));

  expect(readTotals(context).workoutCount).toBe(43);
});

it('changes nothing when the same backup is restored again', async () => {
  const source = await createContextWithWorkouts(40);
  seedUserSets(source, 2);
  const context = await createContextWithWorkouts(3);
  await restoreBackup(context, createBackup(source));
  const expectedTables = dumpTables(context);

  await restoreBackup(context, createBackup(source));

  expect(dumpTables(context)).toEqual(expectedTables);
});

it.each([
  [30, 90],
  [500, 500],
])('merges %i XP in the file and 90 XP in the workouts to %i', async (xpTotal, expectedXp) => {
  const context = await createContextWithWorkouts(2);
  const backup = createBackup(await createContextWithWorkouts(1));

  await restoreBackup(context, { ...backup, xpTotal });

  expect(getProfile(context.database).xpTotal).toBe(expectedXp);
});

it("keeps the device's XP when it is the largest", async () => {
  const context = await createContextWithWorkouts(1, { id: 'workout-1' });
  deleteEndedWorkout(context, 'workout-1');

  await restoreBackup(context, createBackup(await createTestContext()));

  expect(getProfile(context.database).xpTotal).toBe(30);
});

it.each([
  [1000, 2000],
  [2000, 1000],
])('keeps the earlier of the unlock times %i and %i', async (deviceTime, backupTime) => {
  const context = await createContextWithWorkouts(1, { endedAt: deviceTime });
  const source = await createContextWithWorkouts(1, { endedAt: backupTime });

  await restoreBackup(context, createBackup(source));

  expect(listUnlockedTrophies(context.database)).toMatchObject([{ unlockedAt: 1000 }]);
  expect(listReachedMilestones(context.database)).toMatchObject([{ reachedAt: 1000 }]);
});

it('never restores premium', async () => {
  const source = await createTestContext();
  await buyPremium(source);
  const context = await createTestContext();

  await restoreBackupText(context, JSON.stringify({ ...createBackup(source), premium: true }));

  expect(getProfile(context.database).premium).toBe(false);
});

it('schedules the reminder of the restored preferences', async () => {
  const source = await createTestContext();
  updateSettings(source, { reminderTime: { hour: 7, minute: 30 } });
  await switchReminder(source, true);
  const context = await createTestContext();

  await restoreBackup(context, createBackup(source));

  expect(context.services.reminders.scheduledTimes).toEqual([{ hour: 7, minute: 30 }]);
});

it('applies neither records nor preferences when the transaction fails', async () => {
  const source = await createContextWithWorkouts(2);
  updateSettings(source, { repScale: 1.3 });
  const context = await createTestContext();
  const expectedTables = dumpTables(context);
  failInserts(context, 'milestones');

  await expect(restoreBackup(context, createBackup(source))).rejects.toThrow('simulated');
  expect(dumpTables(context)).toEqual(expectedTables);
  expect(context.store.getState().settings.repScale).toBe(1);
});

it('refuses a file over 50 MB without reading it', async () => {
  const context = await createTestContext();
  const readText = jest.fn();
  context.services.files.nextPickedFile = {
    ...buildPickedFile(''),
    byteCount: 50_000_001,
    readText,
  };

  expect(await pickBackup(context)).toEqual({ status: 'tooLarge' });
  expect(readText).not.toHaveBeenCalled();
});
