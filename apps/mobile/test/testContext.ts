import { bundledPacks, type Exercise } from '@pipstep/catalog';

import type { AppContext } from '@/application/appContext';
import { restoreBackup } from '@/application/backup/restoreBackup';
import { launchApp } from '@/application/launchApp';
import { recordWorkout } from '@/application/progress/recordWorkout';
import { saveUserSet } from '@/application/sets/userSets';
import { loadCatalog } from '@/application/storedState';
import { performWorkoutAction } from '@/application/workout/updateWorkout';
import { savePack } from '@/data/packQueries';
import { parseBackup } from '@/domain/backup/parseBackup';
import type { EndedWorkout } from '@/domain/workout/endedWorkout';
import type { ActiveWorkout, Turn } from '@/domain/workout/types';
import type { WorkoutRewards } from '@/domain/workout/workoutSummary';

import { buildEndedWorkout, buildPack } from './builders';
import { createFakeServices, type FakeServices } from './fakeServices';

export type TestContext = AppContext & { services: FakeServices };

/** Launches on fake services. `exercises`, when given, replaces the bundled catalog. */
export async function createTestContext(exercises?: Exercise[]): Promise<TestContext> {
  const services = await createFakeServices();
  const context = { ...(await launchApp(services)), services };
  if (exercises) {
    for (const pack of bundledPacks) {
      savePack(context.database, { ...pack, exercises: [] }, null);
    }
    savePack(context.database, buildPack({ exercises }), null);
    context.store.setState({ catalog: loadCatalog(context.database) });
  }
  return context;
}

export function getTurn(workout: ActiveWorkout | null): Turn {
  const stage = workout?.cursor.stage;
  if (stage?.type !== 'turn') {
    throw new Error(`Expected a turn, got stage ${JSON.stringify(stage)}`);
  }
  return stage;
}

export function getActiveTurn(context: AppContext): Turn {
  return getTurn(context.store.getState().activeWorkout);
}

export function completeActiveTurn(context: AppContext): void {
  performWorkoutAction(context, { type: 'complete', turnId: getActiveTurn(context).id });
}

export function seedWorkout(
  { database, services }: AppContext,
  overrides: Partial<EndedWorkout> = {},
): WorkoutRewards {
  return recordWorkout(database, buildEndedWorkout(overrides), services.device.getFirstWeekday());
}

/** Saves sets named `Set 1`, `Set 2`, …. */
export function seedUserSets(context: AppContext, count: number): void {
  for (let setNumber = 1; setNumber <= count; setNumber += 1) {
    saveUserSet(context, { name: `Set ${setNumber}`, exerciseIds: ['squat'] });
  }
}

export async function restoreBackupText(context: AppContext, text: string): Promise<void> {
  const result = parseBackup(text);
  if (result.status !== 'valid') {
    throw new Error(`Expected a valid backup, got ${JSON.stringify(result)}`);
  }
  await restoreBackup(context, result.backup);
}

/** Makes every later insert into `tableName` fail. */
export function failInserts({ services }: TestContext, tableName: string): void {
  services.sqlite.exec(
    `create trigger fail_insert before insert on ${tableName}
     begin select raise(abort, 'simulated write failure'); end`,
  );
}

/** Returns the rows of every table in the database, by table name. */
export function dumpTables({ services }: TestContext): Record<string, unknown[]> {
  const selectRows = (sql: string): unknown[][] => services.sqlite.exec(sql)[0]?.values ?? [];
  const tableNames = selectRows("select name from sqlite_schema where type = 'table'").flat();
  return Object.fromEntries(
    tableNames.map(name => [String(name), selectRows(`select * from "${String(name)}"`)]),
  );
}
