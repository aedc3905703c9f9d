import { catalogSets } from '@pipstep/catalog';
import { useMemo } from 'react';

import type { WorkoutSet } from '@/domain/sets/workoutSet';

import { useAppStore } from './useAppStore';

/** Returns the curated sets, the Joy sets and the user's own. */
export function useWorkoutSets(): WorkoutSet[] {
  const userSets = useAppStore(state => state.userSets);
  return useMemo(
    () => [...catalogSets, ...userSets.map(set => ({ ...set, origin: 'user' as const }))],
    [userSets],
  );
}
