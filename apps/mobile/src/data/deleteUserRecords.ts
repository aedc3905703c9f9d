import type { Database } from './database';
import { updateProfile } from './progressQueries';
import { milestones, trophies } from './schema/progressTables';
import { userSets } from './schema/setTables';
import { entries, workouts } from './schema/workoutTables';

/** Deletes everything except the catalog and the premium entitlement. */
export function deleteUserRecords(database: Database): void {
  for (const table of [entries, workouts, userSets, trophies, milestones]) {
    database.delete(table).run();
  }
  updateProfile(database, { xpTotal: 0, archetype: 'none' });
}
