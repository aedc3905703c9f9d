import { type NavigationContainerRef, StackActions } from '@react-navigation/native';
import { useEffect } from 'react';

import { useAppContext } from '@/hooks/useAppContext';

import type { RootRoutes } from './routes';

function closeRoll(navigation: NavigationContainerRef<RootRoutes>): void {
  const routes = navigation.getRootState()?.routes ?? [];
  const rollIndex = routes.findIndex(route => route.name === 'Roll');
  if (rollIndex !== -1) {
    navigation.dispatch(StackActions.pop(routes.length - rollIndex));
  }
}

/** Replaces Roll with Summary however the workout ends, so Back cannot reach an ended workout. */
export function useWorkoutEndNavigation(navigation: NavigationContainerRef<RootRoutes>): void {
  const { store } = useAppContext();

  useEffect(
    () =>
      store.subscribe((state, previousState) => {
        if (state.activeWorkout || !previousState.activeWorkout) {
          return;
        }
        closeRoll(navigation);
        if (state.lastSummary) {
          navigation.navigate('Summary', state.lastSummary);
        }
      }),
    [navigation, store],
  );
}
