import { useSyncExternalStore } from 'react';

import { useAppContext } from './useAppContext';

export function useIsForeground(): boolean {
  const { lifecycle } = useAppContext().services;
  return useSyncExternalStore(lifecycle.subscribe, lifecycle.getState) === 'foreground';
}
