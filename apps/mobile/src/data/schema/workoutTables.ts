import type { Category, ExerciseKind } from '@pipstep/catalog';
import { sql } from 'drizzle-orm';
import {
  index,
  integer,
  primaryKey,
  sqliteTable,
  text,
  uniqueIndex,
} from 'drizzle-orm/sqlite-core';

import type { Roll } from '@/domain/dice/roll';
import type { ActiveWorkout, EndedStatus, WorkoutMode } from '@/domain/workout/types';

/** Stored as JSON, so a change to this shape needs a migration. */
type ActiveState = Pick<
  ActiveWorkout,
  'set' | 'durationMs' | 'lastActionAt' | 'lastSeenAt' | 'cursor' | 'undoCursor'
>;

export const workouts = sqliteTable(
  'workouts',
  {
    id: text().primaryKey(),
    mode: text().$type<WorkoutMode>().notNull(),
    status: text().$type<'active' | EndedStatus>().notNull(),
    startedAt: integer().notNull(),
    rerollsUsed: integer().notNull(),
    /** Null once the workout has ended. */
    activeState: text({ mode: 'json' }).$type<ActiveState>(),

    // The remaining columns are null or 0 until the workout ends. Totals are sums over them.
    setId: text(),
    setName: text(),
    endedAt: integer(),
    dayKey: text(),
    durationSec: integer().notNull().default(0),
    totalReps: integer().notNull().default(0),
    timedSec: integer().notNull().default(0),
    exerciseCount: integer().notNull().default(0),
    sixCount: integer().notNull().default(0),
    distinctRollCount: integer().notNull().default(0),
    xp: integer().notNull().default(0),
    fullBodyCoreXp: integer().notNull().default(0),
    legsGlutesXp: integer().notNull().default(0),
    cardioHiitXp: integer().notNull().default(0),
    mobilityYogaXp: integer().notNull().default(0),
  },
  table => [
    uniqueIndex('workouts_one_active')
      .on(table.status)
      .where(sql`status = 'active'`),
    index('workouts_day_key').on(table.dayKey),
    index('workouts_ended_at').on(table.endedAt, table.id),
  ],
);

/** One row for each completed exercise. Skipped and rerolled exercises are not stored. */
export const entries = sqliteTable(
  'entries',
  {
    id: text().notNull(),
    workoutId: text()
      .notNull()
      .references(() => workouts.id, { onDelete: 'cascade' }),
    order: integer().notNull(),
    /** Not a foreign key: restored history may refer to a pack that is not installed. */
    exerciseId: text().notNull(),
    exerciseName: text().notNull(),
    category: text().$type<Category>().notNull(),
    kind: text().$type<ExerciseKind>().notNull(),
    roll: integer().$type<Roll>().notNull(),
    amount: integer().notNull(),
    completedAt: integer().notNull(),
  },
  table => [
    primaryKey({ columns: [table.workoutId, table.order] }),
    index('entries_exercise').on(table.exerciseId, table.kind, table.amount),
  ],
);
