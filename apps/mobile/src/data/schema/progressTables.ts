import { integer, sqliteTable, text } from 'drizzle-orm/sqlite-core';

import type { Archetype } from '@/domain/progress/archetype';
import type { Milestone } from '@/domain/progress/milestones';

/** At most one row. The level is derived from `xpTotal`. */
export const profile = sqliteTable('profile', {
  id: integer().primaryKey(),
  xpTotal: integer().notNull(),
  archetype: text().$type<Archetype>().notNull(),
  premium: integer({ mode: 'boolean' }).notNull(),
});

export const trophies = sqliteTable('trophies', {
  id: text().primaryKey(),
  unlockedAt: integer().notNull(),
});

export const milestones = sqliteTable('milestones', {
  activeDaysRequired: integer().$type<Milestone>().primaryKey(),
  reachedAt: integer().notNull(),
});
