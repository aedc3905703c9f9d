import type { AppContext } from '@/application/appContext';
import { getProfile, listReachedMilestones, listUnlockedTrophies } from '@/data/progressQueries';
import { countActiveDays, getCategoryXp, listActiveDays } from '@/data/statisticsQueries';
import { type DayKey, getWeekRange } from '@/domain/calendar';
import { type Archetype, getArchetypeWindow } from '@/domain/progress/archetype';
import { calculateCategoryShares, type CategoryShare } from '@/domain/progress/categoryShares';
import { getLevelProgress, type LevelProgress } from '@/domain/progress/level';
import {
  findNextMilestone,
  type Milestone,
  type ReachedMilestone,
} from '@/domain/progress/milestones';
import { listTrophyStatuses, type TrophyStatus } from '@/domain/progress/trophies';

import { readTrophyMetrics } from './trophyMetrics';

export type ProgressOverview = {
  xpTotal: number;
  levelProgress: LevelProgress;
  archetype: Archetype;
  activeDayCount: number;
  weekActiveDayCount: number;
  reachedMilestones: ReachedMilestone[];
  nextMilestone: Milestone | null;
};

export type ProgressDetails = ProgressOverview & {
  /** The shares inside the archetype window that ends today. */
  recentShares: CategoryShare[];
  trophies: TrophyStatus[];
};

export function readProgressOverview(
  { database, services }: AppContext,
  today: DayKey,
): ProgressOverview {
  const { xpTotal, archetype } = getProfile(database);
  const reachedMilestones = listReachedMilestones(database);
  const week = getWeekRange(today, services.device.getFirstWeekday());
  return {
    xpTotal,
    levelProgress: getLevelProgress(xpTotal),
    archetype,
    activeDayCount: countActiveDays(database),
    weekActiveDayCount: listActiveDays(database, week).length,
    reachedMilestones,
    nextMilestone: findNextMilestone(reachedMilestones),
  };
}

export function readProgressDetails(context: AppContext, today: DayKey): ProgressDetails {
  const { database, services } = context;
  const metrics = readTrophyMetrics(database, today, services.device.getFirstWeekday());
  return {
    ...readProgressOverview(context, today),
    recentShares: calculateCategoryShares(getCategoryXp(database, getArchetypeWindow(today))),
    trophies: listTrophyStatuses(metrics, listUnlockedTrophies(database)),
  };
}
