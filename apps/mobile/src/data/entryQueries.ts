import type { Category, Exercise } from '@pipstep/catalog';
import { and, between, count, desc, eq, exists, gte, max, sql } from 'drizzle-orm';

import type { DayRange } from '@/domain/calendar';
import type { Entry } from '@/domain/workout/types';

import { getAggregateRow, maxOrZero, sumOrZero } from './aggregates';
import type { Database } from './database';
import { memoizeQuery } from './memoizeQuery';
import { exercises } from './schema/catalogTables';
import { entries, workouts } from './schema/workoutTables';

export type ExerciseRecord = { entryCount: number; totalAmount: number; bestAmount: number };

const getEntriesQuery = memoizeQuery(database =>
  database
    .select({
      id: entries.id,
      exerciseId: entries.exerciseId,
      exerciseName: entries.exerciseName,
      category: entries.category,
      kind: entries.kind,
      roll: entries.roll,
      amount: entries.amount,
      completedAt: entries.completedAt,
    })
    .from(entries)
    .where(eq(entries.workoutId, sql.placeholder('workoutId')))
    .orderBy(entries.order)
    .prepare(),
);

export function listEntries(database: Database, workoutId: string): Entry[] {
  return getEntriesQuery(database).all({ workoutId });
}

const getInsertQuery = memoizeQuery(database =>
  database
    .insert(entries)
    .values({
      id: sql.placeholder('id'),
      workoutId: sql.placeholder('workoutId'),
      order: sql.placeholder('order'),
      exerciseId: sql.placeholder('exerciseId'),
      exerciseName: sql.placeholder('exerciseName'),
      category: sql.placeholder('category'),
      kind: sql.placeholder('kind'),
      roll: sql.placeholder('roll'),
      amount: sql.placeholder('amount'),
      completedAt: sql.placeholder('completedAt'),
    })
    .prepare(),
);

/** Inserts `newEntries` with consecutive `order` values from `firstOrder`. */
export function insertEntries(
  database: Database,
  workoutId: string,
  newEntries: Entry[],
  firstOrder = 0,
): void {
  for (const [index, entry] of newEntries.entries()) {
    getInsertQuery(database).run({ ...entry, workoutId, order: firstOrder + index });
  }
}

export function deleteEntriesFrom(database: Database, workoutId: string, firstOrder: number): void {
  database
    .delete(entries)
    .where(and(eq(entries.workoutId, workoutId), gte(entries.order, firstOrder)))
    .run();
}

export function getExerciseRecord(database: Database, exercise: Exercise): ExerciseRecord {
  return getAggregateRow(
    database
      .select({
        entryCount: count(),
        totalAmount: sumOrZero(entries.amount),
        bestAmount: maxOrZero(entries.amount),
      })
      .from(entries)
      .where(and(eq(entries.exerciseId, exercise.id), eq(entries.kind, exercise.kind))),
  );
}

/** One index lookup for each exercise, so the cost does not grow with the history. */
export function countDistinctExercises(database: Database): number {
  const matchingEntries = database
    .select({ exerciseId: entries.exerciseId })
    .from(entries)
    .where(eq(entries.exerciseId, exercises.id));
  const query = database.select({ count: count() }).from(exercises).where(exists(matchingEntries));
  return getAggregateRow(query).count;
}

/** Lists the categories trained in `range`, most recent first. */
export function listRecentCategories(database: Database, range: DayRange): Category[] {
  return database
    .select({ category: entries.category })
    .from(workouts)
    .innerJoin(entries, eq(entries.workoutId, workouts.id))
    .where(between(workouts.dayKey, range.firstDay, range.lastDay))
    .groupBy(entries.category)
    .orderBy(desc(max(entries.completedAt)))
    .all()
    .map(row => row.category);
}
