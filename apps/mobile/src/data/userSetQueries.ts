import { desc, eq } from 'drizzle-orm';

import { getSetNameKey } from '@/domain/sets/setName';
import type { UserSet } from '@/domain/sets/workoutSet';

import type { Database } from './database';
import { userSets } from './schema/setTables';

/** Lists the user's sets, newest first. */
export function listUserSets(database: Database): UserSet[] {
  const { id, name, exerciseIds, createdAt, updatedAt } = userSets;
  return database
    .select({ id, name, exerciseIds, createdAt, updatedAt })
    .from(userSets)
    .orderBy(desc(createdAt), name)
    .all();
}

export function upsertUserSet(database: Database, set: UserSet): void {
  const row = { ...set, nameKey: getSetNameKey(set.name) };
  database.insert(userSets).values(row).onConflictDoUpdate({ target: userSets.id, set: row }).run();
}

export function deleteUserSetRow(database: Database, setId: string): void {
  database.delete(userSets).where(eq(userSets.id, setId)).run();
}
