import type { Database } from '@/data/database';
import { listRecentCategories } from '@/data/entryQueries';
import {
  getProfile,
  listReachedMilestones,
  listUnlockedTrophies,
  saveMilestone,
  saveTrophy,
  updateProfile,
} from '@/data/progressQueries';
import { countActiveDays, getCategoryXp, isActiveDay } from '@/data/statisticsQueries';
import { insertEndedWorkouts } from '@/data/workoutQueries';
import type { DayKey, Weekday } from '@/domain/calendar';
import {
  getArchetypeWindow,
  selectArchetype,
  type UnlockedArchetype,
} from '@/domain/progress/archetype';
import { getLevel } from '@/domain/progress/level';
import { findNewMilestones, type Milestone } from '@/domain/progress/milestones';
import { findNewTrophies, type TrophyId } from '@/domain/progress/trophies';
import { calculateWorkoutXp } from '@/domain/progress/xp';
import type { EndedWorkout } from '@/domain/workout/endedWorkout';
import type { WorkoutRewards } from '@/domain/workout/workoutSummary';

import { readTrophyMetrics } from './trophyMetrics';

export function awardMilestones(
  database: Database,
  activeDayCount: number,
  reachedAt: number,
): Milestone[] {
  const newMilestones = findNewMilestones(activeDayCount, listReachedMilestones(database));
  for (const activeDaysRequired of newMilestones) {
    saveMilestone(database, { activeDaysRequired, reachedAt });
  }
  return newMilestones;
}

function awardTrophies(
  database: Database,
  workout: EndedWorkout,
  firstWeekday: Weekday,
): TrophyId[] {
  const metrics = readTrophyMetrics(database, workout.dayKey, firstWeekday);
  const newTrophyIds = findNewTrophies(metrics, listUnlockedTrophies(database));
  for (const id of newTrophyIds) {
    saveTrophy(database, { id, unlockedAt: workout.endedAt });
  }
  return newTrophyIds;
}

/** Returns the archetype if it changed. */
function updateArchetype(database: Database, dayKey: DayKey): UnlockedArchetype | null {
  const profile = getProfile(database);
  const range = getArchetypeWindow(dayKey);
  const archetype = selectArchetype({
    level: getLevel(profile.xpTotal),
    currentArchetype: profile.archetype,
    categoryXp: getCategoryXp(database, range),
    recentCategories: listRecentCategories(database, range),
  });
  if (archetype === 'none' || archetype === profile.archetype) {
    return null;
  }
  updateProfile(database, { archetype });
  return archetype;
}

/** Stores an ended workout with everything that it earns. Call it inside a transaction. */
export function recordWorkout(
  database: Database,
  workout: EndedWorkout,
  firstWeekday: Weekday,
): WorkoutRewards {
  const isNewActiveDay = !isActiveDay(database, workout.dayKey);
  const previousXpTotal = getProfile(database).xpTotal;
  const xpTotal = previousXpTotal + calculateWorkoutXp(workout.entries, workout.status);
  insertEndedWorkouts(database, [workout]);
  updateProfile(database, { xpTotal });
  const activeDayCount = countActiveDays(database);
  return {
    previousXpTotal,
    xpTotal,
    isNewActiveDay,
    activeDayCount,
    newMilestones: awardMilestones(database, activeDayCount, workout.endedAt),
    newTrophyIds: awardTrophies(database, workout, firstWeekday),
    newArchetype: updateArchetype(database, workout.dayKey),
  };
}
