import { CATEGORIES } from '@pipstep/catalog';

import type { Database } from '@/data/database';
import { countDistinctExercises } from '@/data/entryQueries';
import { getProfile } from '@/data/progressQueries';
import { findPreviousActiveDay, getTrophyTotals, listActiveDays } from '@/data/statisticsQueries';
import { countDaysBetween, type DayKey, getWeekRange, type Weekday } from '@/domain/calendar';
import { getLevel } from '@/domain/progress/level';
import type { TrophyMetrics } from '@/domain/progress/trophies';
import { sumBy } from '@/domain/sum';
import { convertToMinutes } from '@/domain/time';

/** Reads the metrics for a workout on `dayKey`. */
export function readTrophyMetrics(
  database: Database,
  dayKey: DayKey,
  firstWeekday: Weekday,
): TrophyMetrics {
  const { categoryXp, durationSec, timedSec, maxDurationSec, ...counts } =
    getTrophyTotals(database);
  const weekDays = listActiveDays(database, getWeekRange(dayKey, firstWeekday));
  const previousDay = findPreviousActiveDay(database, dayKey);
  return {
    ...counts,
    totalMinutes: convertToMinutes(durationSec),
    timedMinutes: convertToMinutes(timedSec),
    maxWorkoutMinutes: convertToMinutes(maxDurationSec),
    categoryCount: CATEGORIES.filter(category => categoryXp[category] > 0).length,
    distinctExerciseCount: countDistinctExercises(database),
    fullBodyCoreXp: categoryXp.fullBodyCore,
    legsGlutesXp: categoryXp.legsGlutes,
    cardioHiitXp: categoryXp.cardioHiit,
    mobilityYogaXp: categoryXp.mobilityYoga,
    level: getLevel(getProfile(database).xpTotal),
    weekMinutes: convertToMinutes(sumBy(weekDays, day => day.durationSec)),
    weekActiveDayCount: weekDays.length,
    breakDayCount: previousDay ? countDaysBetween(previousDay, dayKey) - 1 : 0,
  };
}
