import { sql } from 'drizzle-orm';

import type { ActiveWorkout } from '@/domain/workout/types';

import type { Database } from './database';
import { deleteEntriesFrom, insertEntries, listEntries } from './entryQueries';
import { workouts } from './schema/workoutTables';

export function findActiveWorkout(database: Database): ActiveWorkout | null {
  // A literal, not a parameter, so that SQLite can use the partial index.
  const row = database
    .select()
    .from(workouts)
    .where(sql`${workouts.status} = 'active'`)
    .get();
  if (!row?.activeState) {
    return null;
  }
  const { id, mode, startedAt, rerollsUsed, activeState } = row;
  return { id, mode, startedAt, rerollsUsed, ...activeState, entries: listEntries(database, id) };
}

/** Saves `workout`, of which `storedEntryCount` entries were saved before its last action. */
export function saveActiveWorkout(
  database: Database,
  workout: ActiveWorkout,
  storedEntryCount: number,
): void {
  const { id, mode, startedAt, rerollsUsed, entries, ...activeState } = workout;
  database
    .insert(workouts)
    .values({ id, mode, status: 'active', startedAt, rerollsUsed, activeState })
    .onConflictDoUpdate({ target: workouts.id, set: { rerollsUsed, activeState } })
    .run();
  if (entries.length > storedEntryCount) {
    insertEntries(database, id, entries.slice(storedEntryCount), storedEntryCount);
  } else if (entries.length < storedEntryCount) {
    deleteEntriesFrom(database, id, entries.length);
  }
}
