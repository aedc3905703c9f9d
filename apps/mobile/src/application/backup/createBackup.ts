import type { AppContext } from '@/application/appContext';
import { getProfile, listReachedMilestones, listUnlockedTrophies } from '@/data/progressQueries';
import { listEndedWorkouts } from '@/data/workoutQueries';
import { type Backup, BACKUP_FORMAT, BACKUP_VERSION } from '@/domain/backup/backupSchema';
import { getDayKey } from '@/domain/calendar';
import { preferencesSchema } from '@/domain/preferences';

export function createBackup({ services, database, store }: AppContext): Backup {
  const { xpTotal, archetype } = getProfile(database);
  const { settings, userSets } = store.getState();
  return {
    format: BACKUP_FORMAT,
    version: BACKUP_VERSION,
    createdAt: services.clock.getTime(),
    // Parsing drops the settings that belong to this device.
    preferences: preferencesSchema.parse(settings),
    xpTotal,
    archetype,
    trophies: listUnlockedTrophies(database),
    milestones: listReachedMilestones(database),
    sets: userSets,
    workouts: listEndedWorkouts(database),
  };
}

export async function shareBackup(context: AppContext): Promise<void> {
  const backup = createBackup(context);
  const fileName = `${BACKUP_FORMAT}-${getDayKey(backup.createdAt)}.json`;
  await context.services.files.shareJsonFile(fileName, JSON.stringify(backup));
}
