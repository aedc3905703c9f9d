import { integer, sqliteTable, text } from 'drizzle-orm/sqlite-core';

export const userSets = sqliteTable('user_sets', {
  id: text().primaryKey(),
  name: text().notNull(),
  nameKey: text().notNull().unique(),
  exerciseIds: text({ mode: 'json' }).$type<string[]>().notNull(),
  createdAt: integer().notNull(),
  updatedAt: integer().notNull(),
});
