export type LifecycleState = 'foreground' | 'background';

export type AppLifecycle = {
  getState: () => LifecycleState;
  /**
   * Calls `listener` on each change of state and returns the function that unsubscribes.
   * A system dialog over the app (iOS `inactive`) is not a change.
   */
  subscribe: (listener: (state: LifecycleState) => void) => () => void;
};
