import { useCallback, useSyncExternalStore } from 'react';

import { type DayKey, getDayKey } from '@/domain/calendar';
import { MS_PER_MINUTE } from '@/domain/time';

import { useAppContext } from './useAppContext';

const DEFAULT_INTERVAL_MS = 100;

/**
 * Derives a value from the current time, every `intervalMs` and on foregrounding. The component
 * renders again only when that value changes.
 */
export function useClockValue<Value extends string | number | boolean>(
  deriveValue: (now: number) => Value,
  intervalMs: number = DEFAULT_INTERVAL_MS,
): Value {
  const { clock, lifecycle } = useAppContext().services;
  const subscribe = useCallback(
    (listener: () => void) => {
      const intervalId = setInterval(listener, intervalMs);
      const unsubscribe = lifecycle.subscribe(listener);
      return (): void => {
        clearInterval(intervalId);
        unsubscribe();
      };
    },
    [intervalMs, lifecycle],
  );
  return useSyncExternalStore(subscribe, () => deriveValue(clock.getTime()));
}

export function useToday(): DayKey {
  return useClockValue(getDayKey, MS_PER_MINUTE);
}
