// The fixtures hold data as version 1 stored it. Never regenerate them: add a new file for each
// new format version, and keep these tests passing.
import { readFileSync } from 'node:fs';
import path from 'node:path';

import { createBackup } from '@/application/backup/createBackup';
import { readTotals } from '@/application/history/readStatistics';
import { launchApp } from '@/application/launchApp';

import { createFakeServices } from './fakeServices';
import backupV1 from './fixtures/backup-v1.json';
import settingsV1 from './fixtures/settings-v1.json';
import { createTestContext, restoreBackupText } from './testContext';

jest.useFakeTimers({ now: new Date('2027-01-07T12:30:00Z') });

const { workouts, sets, preferences, xpTotal, archetype, trophies, milestones } = backupV1;
const expectedRecords = { workouts, sets, preferences, xpTotal, archetype, trophies, milestones };

describe('a version 1 device', () => {
  async function launchVersion1Device() {
    const databaseFile = readFileSync(path.join(__dirname, 'fixtures/database-v1.sqlite'));
    const services = await createFakeServices(databaseFile);
    services.keyValueStorage.set('settings', JSON.stringify(settingsV1));
    return launchApp(services);
  }

  it('keeps every record and preference', async () => {
    expect(createBackup(await launchVersion1Device())).toMatchObject(expectedRecords);
  });

  it('keeps its totals', async () => {
    expect(readTotals(await launchVersion1Device())).toMatchObject({
      totalReps: 19,
      totalMinutes: 4,
      workoutCount: 3,
      activeDayCount: 3,
    });
  });

  it('keeps its active workout and paused countdown', async () => {
    const { store } = await launchVersion1Device();

    expect(store.getState().activeWorkout).toMatchObject({
      rerollsUsed: 1,
      entries: [{ exerciseId: 'neck-tilt', amount: 16 }],
      cursor: { stage: { amount: 45, countdown: { status: 'paused', remainingMs: 35_000 } } },
    });
  });

  it('keeps premium', async () => {
    const { store } = await launchVersion1Device();

    expect(store.getState().catalog.isPremium).toBe(true);
  });

  it('keeps its downloaded pack', async () => {
    const { store } = await launchVersion1Device();

    expect(store.getState().catalog.exercisesById.get('neck-tilt')?.availability).toBe('playable');
  });
});

it('restores every record and preference of a version 1 backup', async () => {
  const context = await createTestContext();

  await restoreBackupText(context, JSON.stringify(backupV1));

  expect(createBackup(context)).toMatchObject(expectedRecords);
});
