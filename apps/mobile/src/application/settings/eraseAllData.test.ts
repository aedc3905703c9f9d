import { checkForPacks } from '@/application/packs/checkForPacks';
import { buyPremium } from '@/application/premium/purchases';
import { startWorkout } from '@/application/workout/startWorkout';
import { buildEntry, buildPack } from '@test/builders';
import { createTestContext, dumpTables, seedUserSets, seedWorkout } from '@test/testContext';

import { eraseAllData } from './eraseAllData';
import { switchReminder } from './reminder';
import { updateSettings } from './updateSettings';

jest.useFakeTimers();

/** A fresh install with the two things that Erase keeps: premium and a downloaded pack. */
async function createFreshContext() {
  const context = await createTestContext();
  context.services.api.packs = [buildPack()];
  await checkForPacks(context);
  await buyPremium(context);
  return context;
}

async function createUsedContext() {
  const context = await createFreshContext();
  seedWorkout(context, { entries: [buildEntry({ amount: 2000 })] });
  seedUserSets(context, 2);
  startWorkout(context, { mode: 'endless' });
  updateSettings(context, { repScale: 1.3, feedbackDraft: 'More yoga' });
  await switchReminder(context, true);
  await context.services.mediaCache.downloadFile('squat-v1', 'clip');
  return context;
}

it('is tested with a row in every table of the schema', async () => {
  const tables = Object.entries(dumpTables(await createUsedContext()));

  expect(tables.filter(([, rows]) => rows.length === 0)).toEqual([]);
});

it('leaves every table as in a fresh install with premium and the catalog', async () => {
  const context = await createUsedContext();

  await eraseAllData(context);

  expect(dumpTables(context)).toEqual(dumpTables(await createFreshContext()));
});

it('resets the in-memory state', async () => {
  const context = await createUsedContext();
  const { store } = await createFreshContext();

  await eraseAllData(context);

  expect(context.store.getState()).toEqual({ ...store.getState(), historyRevision: 1 });
});

it('removes the stored settings', async () => {
  const context = await createUsedContext();

  await eraseAllData(context);

  expect(context.services.keyValueStorage.values.size).toBe(0);
});

it('cancels the reminder', async () => {
  const context = await createUsedContext();

  await eraseAllData(context);

  expect(context.services.reminders.scheduledTimes).toEqual([]);
});

it('clears the media cache', async () => {
  const context = await createUsedContext();

  await eraseAllData(context);

  expect(context.services.mediaCache.cachedUris.size).toBe(0);
});

it('leaves foreign keys on, also when its cached statements run again', async () => {
  const context = await createUsedContext();

  await eraseAllData(context);
  await eraseAllData(context);

  expect(context.services.sqlite.exec('PRAGMA foreign_keys')[0]?.values).toEqual([[1]]);
});

it("deletes the app's copy of a shared backup", async () => {
  const context = await createUsedContext();
  await context.services.files.shareJsonFile('backup.json', '{}');

  await eraseAllData(context);

  expect(context.services.files.copyCount).toBe(0);
});
