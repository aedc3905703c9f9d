import type { AppLifecycle, LifecycleState } from '@/services/lifecycle/appLifecycle';

export type FakeLifecycle = AppLifecycle & {
  /** Notifies the listeners if `state` differs from the current state. */
  setState: (state: LifecycleState) => void;
};

export function createFakeLifecycle(): FakeLifecycle {
  const listeners = new Set<(state: LifecycleState) => void>();
  let currentState: LifecycleState = 'foreground';

  return {
    getState: () => currentState,
    subscribe: listener => {
      listeners.add(listener);
      return () => {
        listeners.delete(listener);
      };
    },
    setState: state => {
      if (state === currentState) {
        return;
      }
      currentState = state;
      [...listeners].forEach(listener => listener(state));
    },
  };
}
