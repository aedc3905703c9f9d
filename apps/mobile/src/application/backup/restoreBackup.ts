import type { AppContext } from '@/application/appContext';
import { awardMilestones } from '@/application/progress/recordWorkout';
import { switchReminder } from '@/application/settings/reminder';
import { updateSettings } from '@/application/settings/updateSettings';
import { type Database, runTransaction } from '@/data/database';
import { getProfile, saveMilestone, saveTrophy, updateProfile } from '@/data/progressQueries';
import { countActiveDays, sumWorkoutXp } from '@/data/statisticsQueries';
import { listUserSets, upsertUserSet } from '@/data/userSetQueries';
import { insertEndedWorkouts } from '@/data/workoutQueries';
import type { Backup } from '@/domain/backup/backupSchema';
import { mergeSets, type SetMerge } from '@/domain/backup/mergeSets';
import {
  type BackupParseResult,
  MAX_BACKUP_BYTE_COUNT,
  parseBackup,
} from '@/domain/backup/parseBackup';
import { i18n } from '@/i18n/i18n';
import { notifyHistoryChanged } from '@/stores/appStore';

/** Lets the user pick a file and validates it. Resolves with null when the user cancels. */
export async function pickBackup({ services }: AppContext): Promise<BackupParseResult | null> {
  const file = await services.files.pickFile();
  if (!file) {
    return null;
  }
  if (file.byteCount > MAX_BACKUP_BYTE_COUNT) {
    return { status: 'tooLarge' };
  }
  return parseBackup(await file.readText());
}

export function planSetMerge({ store }: AppContext, backup: Backup): SetMerge {
  return mergeSets(store.getState().userSets, backup.sets, i18n.t('sets.copyLabel'));
}

function mergeProgress(database: Database, backup: Backup, now: number): void {
  const profile = getProfile(database);
  updateProfile(database, {
    xpTotal: Math.max(profile.xpTotal, backup.xpTotal, sumWorkoutXp(database)),
    archetype: profile.archetype === 'none' ? backup.archetype : profile.archetype,
  });
  for (const trophy of backup.trophies) {
    saveTrophy(database, trophy);
  }
  for (const milestone of backup.milestones) {
    saveMilestone(database, milestone);
  }
  // The merged history can pass a milestone that neither side had reached.
  awardMilestones(database, countActiveDays(database), now);
}

/** Merges the records by id in one transaction, then applies the preferences. */
export async function restoreBackup(context: AppContext, backup: Backup): Promise<void> {
  const { services, database, store } = context;
  const { changedSets } = planSetMerge(context, backup);
  runTransaction(database, transaction => {
    insertEndedWorkouts(transaction, backup.workouts);
    for (const set of changedSets) {
      upsertUserSet(transaction, set);
    }
    mergeProgress(transaction, backup, services.clock.getTime());
  });
  store.setState({ userSets: listUserSets(database) });
  notifyHistoryChanged(store);
  const { isReminderOn, ...otherPreferences } = backup.preferences;
  updateSettings(context, otherPreferences);
  await switchReminder(context, isReminderOn);
}
