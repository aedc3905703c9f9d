/** Figures over all ended workouts, except where noted. */
export type TrophyMetrics = {
  workoutCount: number;
  setWorkoutCount: number;
  totalReps: number;
  totalMinutes: number;
  timedMinutes: number;
  sixCount: number;
  categoryCount: number;
  distinctExerciseCount: number;
  maxWorkoutReps: number;
  maxWorkoutMinutes: number;
  maxDistinctRollCount: number;
  maxEndlessExerciseCount: number;
  fullBodyCoreXp: number;
  legsGlutesXp: number;
  cardioHiitXp: number;
  mobilityYogaXp: number;
  level: number;
  /** In the week under evaluation. */
  weekMinutes: number;
  /** In the week under evaluation. */
  weekActiveDayCount: number;
  /** The days without a workout before the workout under evaluation. */
  breakDayCount: number;
};

type TrophyRule = { metric: keyof TrophyMetrics; target: number };

/** In display order. The keys are stored on devices and in backups, so they never change. */
const TROPHY_RULES = {
  firstWorkout: { metric: 'workoutCount', target: 1 },
  firstSix: { metric: 'sixCount', target: 1 },
  reps100: { metric: 'totalReps', target: 100 },
  allCategories: { metric: 'categoryCount', target: 4 },
  firstSet: { metric: 'setWorkoutCount', target: 1 },
  workout5Minutes: { metric: 'maxWorkoutMinutes', target: 5 },
  week3Days: { metric: 'weekActiveDayCount', target: 3 },
  endless10: { metric: 'maxEndlessExerciseCount', target: 10 },
  workouts10: { metric: 'workoutCount', target: 10 },
  exercises25: { metric: 'distinctExerciseCount', target: 25 },
  allRolls: { metric: 'maxDistinctRollCount', target: 6 },
  comeback: { metric: 'breakDayCount', target: 7 },
  reps1000: { metric: 'totalReps', target: 1000 },
  timed30Minutes: { metric: 'timedMinutes', target: 30 },
  week60Minutes: { metric: 'weekMinutes', target: 60 },
  workout15Minutes: { metric: 'maxWorkoutMinutes', target: 15 },
  workout200Reps: { metric: 'maxWorkoutReps', target: 200 },
  sets20: { metric: 'setWorkoutCount', target: 20 },
  fullBodyCore1000: { metric: 'fullBodyCoreXp', target: 1000 },
  legsGlutes1000: { metric: 'legsGlutesXp', target: 1000 },
  cardioHiit1000: { metric: 'cardioHiitXp', target: 1000 },
  mobilityYoga1000: { metric: 'mobilityYogaXp', target: 1000 },
  exercises50: { metric: 'distinctExerciseCount', target: 50 },
  level10: { metric: 'level', target: 10 },
  sixes100: { metric: 'sixCount', target: 100 },
  endless50: { metric: 'maxEndlessExerciseCount', target: 50 },
  workouts100: { metric: 'workoutCount', target: 100 },
  minutes1000: { metric: 'totalMinutes', target: 1000 },
  reps10000: { metric: 'totalReps', target: 10_000 },
  level20: { metric: 'level', target: 20 },
} satisfies Record<string, TrophyRule>;

export type TrophyId = keyof typeof TROPHY_RULES;

const TROPHY_IDS = Object.keys(TROPHY_RULES) as TrophyId[];
const FEATURED_TROPHY_COUNT = 6;

/** `id` may be unknown to this release when it comes from a backup. */
export type UnlockedTrophy = { id: string; unlockedAt: number };

export type TrophyStatus = {
  id: TrophyId;
  unlockedAt: number | null;
  /** The metric's current value, at most `target`. */
  value: number;
  target: number;
};

export function listTrophyStatuses(
  metrics: TrophyMetrics,
  unlockedTrophies: UnlockedTrophy[],
): TrophyStatus[] {
  return TROPHY_IDS.map(id => {
    const { metric, target } = TROPHY_RULES[id];
    const unlockedAt = unlockedTrophies.find(trophy => trophy.id === id)?.unlockedAt ?? null;
    return { id, unlockedAt, value: Math.min(metrics[metric], target), target };
  });
}

export function findNewTrophies(
  metrics: TrophyMetrics,
  unlockedTrophies: UnlockedTrophy[],
): TrophyId[] {
  return listTrophyStatuses(metrics, unlockedTrophies)
    .filter(trophy => trophy.unlockedAt === null && trophy.value === trophy.target)
    .map(trophy => trophy.id);
}

/** False for one-step trophies, and for the comeback, whose progress would count missed days. */
export function hasVisibleProgress({ id, target }: TrophyStatus): boolean {
  return target > 1 && id !== 'comeback';
}

/** Coarse, so that trophies with similar progress keep their display order, easiest first. */
function countCompletedQuarters({ value, target }: TrophyStatus): number {
  return Math.floor((4 * value) / target);
}

/** Selects the latest unlocks and the locked trophies closest to their target, half of each. */
export function selectFeaturedTrophies(trophies: TrophyStatus[]): TrophyStatus[] {
  const latestUnlocked = trophies
    .filter(trophy => trophy.unlockedAt !== null)
    .sort((left, right) => Number(right.unlockedAt) - Number(left.unlockedAt));
  const closestLocked = trophies
    .filter(trophy => trophy.unlockedAt === null && trophy.id !== 'comeback')
    .sort((left, right) => countCompletedQuarters(right) - countCompletedQuarters(left));
  const lockedCount = Math.min(closestLocked.length, FEATURED_TROPHY_COUNT / 2);
  const featuredUnlocks = latestUnlocked.slice(0, FEATURED_TROPHY_COUNT - lockedCount);
  return [...featuredUnlocks, ...closestLocked].slice(0, FEATURED_TROPHY_COUNT);
}
