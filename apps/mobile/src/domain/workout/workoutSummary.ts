import type { UnlockedArchetype } from '@/domain/progress/archetype';
import type { Milestone } from '@/domain/progress/milestones';
import type { TrophyId } from '@/domain/progress/trophies';

import type { EndedWorkout } from './endedWorkout';

export type WorkoutRewards = {
  previousXpTotal: number;
  xpTotal: number;
  isNewActiveDay: boolean;
  activeDayCount: number;
  newMilestones: Milestone[];
  newTrophyIds: TrophyId[];
  /** Null when the archetype did not change. */
  newArchetype: UnlockedArchetype | null;
};

export type WorkoutSummary = {
  workout: EndedWorkout;
  /** Null when the workout had no entry and was discarded. */
  rewards: WorkoutRewards | null;
};
