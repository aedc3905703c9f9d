import type { Category, Difficulty, Exercise, ExerciseKind } from '@pipstep/catalog';
import { integer, sqliteTable, text } from 'drizzle-orm/sqlite-core';

export const packs = sqliteTable('packs', {
  id: text().primaryKey(),
  name: text().notNull(),
  version: integer().notNull(),
  premium: integer({ mode: 'boolean' }).notNull(),
  /** Null for a bundled pack. */
  downloadedAt: integer(),
});

export const exercises = sqliteTable('exercises', {
  id: text().primaryKey(),
  packId: text()
    .notNull()
    .references(() => packs.id),
  name: text().notNull(),
  category: text().$type<Category>().notNull(),
  difficulty: integer().$type<Difficulty>().notNull(),
  kind: text().$type<ExerciseKind>().notNull(),
  base: integer().notNull(),
  step: integer().notNull(),
  instructions: text().notNull(),
  mediaId: text().notNull(),
  premium: integer({ mode: 'boolean' }).notNull(),
  posture: text().$type<Exercise['posture']>().notNull(),
  hasJumping: integer({ mode: 'boolean' }).notNull(),
  hasKneeLoad: integer({ mode: 'boolean' }).notNull(),
  hasWristLoad: integer({ mode: 'boolean' }).notNull(),
  isUnilateral: integer({ mode: 'boolean' }).notNull(),
  isRetired: integer({ mode: 'boolean' }).notNull(),
});

/** At most one row: the `since` value of the next pack request. */
export const packSync = sqliteTable('pack_sync', {
  id: integer().primaryKey(),
  since: integer().notNull(),
});
