import { sql } from 'drizzle-orm';

import { type Database, runTransaction } from './database';
import { updateProfile } from './progressQueries';
import { milestones, trophies } from './schema/progressTables';
import { userSets } from './schema/setTables';
import { entries, workouts } from './schema/workoutTables';

/** Deletes everything except the catalog and the premium entitlement, in one transaction. */
export function deleteUserRecords(database: Database): void {
  // SQLite truncates a table, instead of deleting row by row, only while foreign keys are off.
  database.run(sql`PRAGMA foreign_keys = OFF`);
  try {
    runTransaction(database, transaction => {
      for (const table of [entries, workouts, userSets, trophies, milestones]) {
        transaction.delete(table).run();
      }
      updateProfile(transaction, { xpTotal: 0, archetype: 'none' });
    });
  } finally {
    database.run(sql`PRAGMA foreign_keys = ON`);
  }
}
