import type { Pack } from '@pipstep/catalog';
import { eq, sql } from 'drizzle-orm';

import type { StoredExercise } from '@/domain/exercises/catalog';

import type { Database } from './database';
import { exercises, packs, packSync } from './schema/catalogTables';

const PACK_SYNC_ID = 1;

export function listExercises(database: Database): StoredExercise[] {
  return database
    .select()
    .from(exercises)
    .orderBy(sql`${exercises.name} collate nocase`)
    .all();
}

/** Returns the installed version of each pack, by pack id. */
export function getPackVersions(database: Database): Map<string, number> {
  const rows = database.select({ id: packs.id, version: packs.version }).from(packs).all();
  return new Map(rows.map(row => [row.id, row.version]));
}

/** Inserts or replaces a pack. An exercise that the new version drops is retired, not deleted. */
export function savePack(database: Database, pack: Pack, downloadedAt: number | null): void {
  const { id, name, version, premium } = pack;
  const packRow = { id, name, version, premium, downloadedAt };
  database
    .insert(packs)
    .values(packRow)
    .onConflictDoUpdate({ target: packs.id, set: packRow })
    .run();
  database.update(exercises).set({ isRetired: true }).where(eq(exercises.packId, id)).run();
  for (const exercise of pack.exercises) {
    const exerciseRow = { ...exercise, isRetired: false };
    database
      .insert(exercises)
      .values(exerciseRow)
      .onConflictDoUpdate({ target: exercises.id, set: exerciseRow })
      .run();
  }
}

export function getPackSince(database: Database): number {
  return database.select().from(packSync).get()?.since ?? 0;
}

export function savePackSince(database: Database, since: number): void {
  database
    .insert(packSync)
    .values({ id: PACK_SYNC_ID, since })
    .onConflictDoUpdate({ target: packSync.id, set: { since } })
    .run();
}
