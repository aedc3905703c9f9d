import type { Exercise } from '@pipstep/catalog';

import type { AppContext } from '@/application/appContext';
import { type ExerciseRecord, getExerciseRecord } from '@/data/entryQueries';
import {
  countActiveDays,
  findPreviousActiveDay,
  getHistoryTotals,
  listActiveDays,
} from '@/data/statisticsQueries';
import {
  type DayKey,
  type DayRange,
  DAYS_PER_WEEK,
  getWeekRange,
  shiftDayKey,
} from '@/domain/calendar';
import { calculateCategoryShares, type CategoryShare } from '@/domain/progress/categoryShares';
import { sumBy } from '@/domain/sum';
import { convertToMinutes } from '@/domain/time';

export type Totals = {
  totalReps: number;
  totalMinutes: number;
  workoutCount: number;
  activeDayCount: number;
  categoryShares: CategoryShare[];
};

export type DayMinutes = { dayKey: DayKey; minutes: number };

export type WeekStatistics = {
  range: DayRange;
  days: DayMinutes[];
  totalMinutes: number;
  hasEarlierWorkouts: boolean;
};

export function readTotals({ database }: AppContext): Totals {
  const { totalReps, durationSec, workoutCount, categoryXp } = getHistoryTotals(database);
  return {
    totalReps,
    totalMinutes: convertToMinutes(durationSec),
    workoutCount,
    activeDayCount: countActiveDays(database),
    categoryShares: calculateCategoryShares(categoryXp),
  };
}

/** Reads the week that contains `dayKey`. */
export function readWeek({ database, services }: AppContext, dayKey: DayKey): WeekStatistics {
  const range = getWeekRange(dayKey, services.device.getFirstWeekday());
  const activeDays = listActiveDays(database, range);
  const durationByDay = new Map(activeDays.map(day => [day.dayKey, day.durationSec]));
  const dayKeys = Array.from({ length: DAYS_PER_WEEK }, (_, index) =>
    shiftDayKey(range.firstDay, index),
  );
  return {
    range,
    days: dayKeys.map(key => ({
      dayKey: key,
      minutes: convertToMinutes(durationByDay.get(key) ?? 0),
    })),
    totalMinutes: convertToMinutes(sumBy(activeDays, day => day.durationSec)),
    hasEarlierWorkouts: findPreviousActiveDay(database, range.firstDay) !== null,
  };
}

export function readExerciseRecord({ database }: AppContext, exercise: Exercise): ExerciseRecord {
  return getExerciseRecord(database, exercise);
}
