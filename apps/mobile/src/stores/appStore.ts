import { createStore, type StoreApi } from 'zustand/vanilla';

import type { Catalog } from '@/domain/exercises/catalog';
import type { UserSet } from '@/domain/sets/workoutSet';
import type { Settings } from '@/domain/settings';
import type { ActiveWorkout } from '@/domain/workout/types';
import type { WorkoutSummary } from '@/domain/workout/workoutSummary';

type DemoDownload =
  | { status: 'idle' | 'failed' }
  | { status: 'running'; remainingCount: number; abortController: AbortController };

/** What screens subscribe to. Operations write to storage first and update this afterwards. */
export type AppState = {
  activeWorkout: ActiveWorkout | null;
  /** Set together with the end of `activeWorkout`. Null when there is no Summary to show. */
  lastSummary: WorkoutSummary | null;
  isResumePromptOpen: boolean;
  catalog: Catalog;
  userSets: UserSet[];
  settings: Settings;
  /** History stays in SQLite. This counter tells its readers to query again. */
  historyRevision: number;
  demoDownload: DemoDownload;
};

export type StoredState = Pick<AppState, 'activeWorkout' | 'catalog' | 'userSets' | 'settings'>;

export type AppStore = StoreApi<AppState>;

export function createAppStore(storedState: StoredState): AppStore {
  return createStore<AppState>(() => ({
    ...storedState,
    lastSummary: null,
    isResumePromptOpen: storedState.activeWorkout !== null,
    historyRevision: 0,
    demoDownload: { status: 'idle' },
  }));
}

export function notifyHistoryChanged(store: AppStore): void {
  store.setState(state => ({ historyRevision: state.historyRevision + 1 }));
}
