import { AppState } from 'react-native';

import type { AppLifecycle, LifecycleState } from './appLifecycle';

function convertStatus(status: typeof AppState.currentState): LifecycleState {
  return status === 'background' ? 'background' : 'foreground';
}

export const deviceLifecycle: AppLifecycle = {
  getState: () => convertStatus(AppState.currentState),

  subscribe: listener => {
    let previousState = convertStatus(AppState.currentState);
    const subscription = AppState.addEventListener('change', status => {
      const state = convertStatus(status);
      if (status === 'inactive' || state === previousState) {
        return;
      }
      previousState = state;
      listener(state);
    });
    return () => subscription.remove();
  },
};
