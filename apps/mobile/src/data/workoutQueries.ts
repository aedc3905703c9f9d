import { and, desc, eq, isNotNull, sql } from 'drizzle-orm';

import type { DayKey } from '@/domain/calendar';
import type { EndedWorkout } from '@/domain/workout/endedWorkout';
import type { EndedStatus } from '@/domain/workout/types';
import { calculateWorkoutTotals, type WorkoutTotals } from '@/domain/workout/workoutTotals';

import type { Database } from './database';
import { insertEntries, listEntries } from './entryQueries';
import { memoizeQuery } from './memoizeQuery';
import { workouts } from './schema/workoutTables';

export type WorkoutListItem = Pick<
  EndedWorkout & WorkoutTotals,
  'id' | 'mode' | 'setName' | 'endedAt' | 'dayKey' | 'durationSec' | 'totalReps' | 'timedSec'
>;

const isEnded = isNotNull(workouts.endedAt);

// The `sql` wrappers narrow the types of the columns that every ended workout has.
const listedColumns = {
  id: workouts.id,
  mode: workouts.mode,
  setName: workouts.setName,
  endedAt: sql<number>`${workouts.endedAt}`,
  dayKey: sql<DayKey>`${workouts.dayKey}`,
  durationSec: workouts.durationSec,
};

const endedWorkoutColumns = {
  ...listedColumns,
  setId: workouts.setId,
  status: sql<EndedStatus>`${workouts.status}`,
  startedAt: workouts.startedAt,
  rerollsUsed: workouts.rerollsUsed,
};

/** Inserts each workout with its totals and entries. A workout whose id is stored is skipped. */
export function insertEndedWorkouts(database: Database, endedWorkouts: EndedWorkout[]): void {
  for (const workout of endedWorkouts) {
    const { categoryXp, ...totals } = calculateWorkoutTotals(workout);
    const { changes } = database
      .insert(workouts)
      .values({
        ...workout,
        ...totals,
        fullBodyCoreXp: categoryXp.fullBodyCore,
        legsGlutesXp: categoryXp.legsGlutes,
        cardioHiitXp: categoryXp.cardioHiit,
        mobilityYogaXp: categoryXp.mobilityYoga,
      })
      .onConflictDoNothing({ target: workouts.id })
      .run();
    if (changes > 0) {
      insertEntries(database, workout.id, workout.entries);
    }
  }
}

/** Deletes a workout and, by cascade, its entries. */
export function deleteWorkoutRow(database: Database, workoutId: string): void {
  database.delete(workouts).where(eq(workouts.id, workoutId)).run();
}

const getEndedWorkoutQuery = memoizeQuery(database =>
  database
    .select(endedWorkoutColumns)
    .from(workouts)
    .where(and(eq(workouts.id, sql.placeholder('workoutId')), isEnded))
    .prepare(),
);

export function findEndedWorkout(database: Database, workoutId: string): EndedWorkout | null {
  const row = getEndedWorkoutQuery(database).get({ workoutId });
  return row ? { ...row, entries: listEntries(database, workoutId) } : null;
}

/** Lists up to `limit` workouts, newest first, that follow `previousItem` in that order. */
export function listWorkoutPage(
  database: Database,
  limit: number,
  previousItem?: WorkoutListItem,
): WorkoutListItem[] {
  return database
    .select({ ...listedColumns, totalReps: workouts.totalReps, timedSec: workouts.timedSec })
    .from(workouts)
    .where(
      previousItem
        ? sql`(${workouts.endedAt}, ${workouts.id}) < (${previousItem.endedAt}, ${previousItem.id})`
        : isEnded,
    )
    .orderBy(desc(workouts.endedAt), desc(workouts.id))
    .limit(limit)
    .all();
}

/** Reads the whole history, oldest first. Only the backup needs it. */
export function listEndedWorkouts(database: Database): EndedWorkout[] {
  return database
    .select(endedWorkoutColumns)
    .from(workouts)
    .where(isEnded)
    .orderBy(workouts.endedAt, workouts.id)
    .all()
    .map(row => ({ ...row, entries: listEntries(database, row.id) }));
}
