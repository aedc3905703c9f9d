import { MAX_USER_SET_COUNT } from '@/domain/sets/workoutSet';
import { useAppStore } from '@/hooks/useAppStore';

export function useIsAtSetLimit(): boolean {
  return useAppStore(state => state.userSets.length >= MAX_USER_SET_COUNT);
}
