import { between, count, countDistinct, lt, max, type SQL, sql } from 'drizzle-orm';

import type { DayKey, DayRange } from '@/domain/calendar';
import type { CategoryXp } from '@/domain/progress/xp';

import { getAggregateRow, maxOrZero, sumOrZero } from './aggregates';
import type { Database } from './database';
import { workouts } from './schema/workoutTables';

export type HistoryTotals = {
  workoutCount: number;
  totalReps: number;
  durationSec: number;
  categoryXp: CategoryXp;
};

export type TrophyTotals = HistoryTotals & {
  setWorkoutCount: number;
  timedSec: number;
  sixCount: number;
  maxWorkoutReps: number;
  maxDurationSec: number;
  maxDistinctRollCount: number;
  maxEndlessExerciseCount: number;
};

export type ActiveDay = { dayKey: DayKey; durationSec: number };

const categoryXpColumns = {
  fullBodyCore: sumOrZero(workouts.fullBodyCoreXp),
  legsGlutes: sumOrZero(workouts.legsGlutesXp),
  cardioHiit: sumOrZero(workouts.cardioHiitXp),
  mobilityYoga: sumOrZero(workouts.mobilityYogaXp),
};

const historyTotalColumns = {
  workoutCount: count(workouts.endedAt),
  totalReps: sumOrZero(workouts.totalReps),
  durationSec: sumOrZero(workouts.durationSec),
  categoryXp: categoryXpColumns,
};

function isInRange(range: DayRange): SQL {
  return between(workouts.dayKey, range.firstDay, range.lastDay);
}

export function getHistoryTotals(database: Database): HistoryTotals {
  return getAggregateRow(database.select(historyTotalColumns).from(workouts));
}

export function getTrophyTotals(database: Database): TrophyTotals {
  const query = database
    .select({
      ...historyTotalColumns,
      setWorkoutCount: count(workouts.setId),
      timedSec: sumOrZero(workouts.timedSec),
      sixCount: sumOrZero(workouts.sixCount),
      maxWorkoutReps: maxOrZero(workouts.totalReps),
      maxDurationSec: maxOrZero(workouts.durationSec),
      maxDistinctRollCount: maxOrZero(workouts.distinctRollCount),
      maxEndlessExerciseCount: maxOrZero(
        sql`case when ${workouts.mode} = 'endless' then ${workouts.exerciseCount} end`,
      ),
    })
    .from(workouts);
  return getAggregateRow(query);
}

export function sumWorkoutXp(database: Database): number {
  return getAggregateRow(database.select({ xp: sumOrZero(workouts.xp) }).from(workouts)).xp;
}

export function getCategoryXp(database: Database, range: DayRange): CategoryXp {
  return getAggregateRow(database.select(categoryXpColumns).from(workouts).where(isInRange(range)));
}

export function countActiveDays(database: Database): number {
  const query = database.select({ count: countDistinct(workouts.dayKey) }).from(workouts);
  return getAggregateRow(query).count;
}

export function listActiveDays(database: Database, range: DayRange): ActiveDay[] {
  return database
    .select({
      dayKey: sql<DayKey>`${workouts.dayKey}`,
      durationSec: sumOrZero(workouts.durationSec),
    })
    .from(workouts)
    .where(isInRange(range))
    .groupBy(workouts.dayKey)
    .all();
}

export function isActiveDay(database: Database, dayKey: DayKey): boolean {
  return listActiveDays(database, { firstDay: dayKey, lastDay: dayKey }).length > 0;
}

export function findPreviousActiveDay(database: Database, dayKey: DayKey): DayKey | null {
  const query = database
    .select({ dayKey: max(workouts.dayKey) })
    .from(workouts)
    .where(lt(workouts.dayKey, dayKey));
  return getAggregateRow(query).dayKey;
}
