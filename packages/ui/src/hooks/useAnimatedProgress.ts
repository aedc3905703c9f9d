import { useEffect } from 'react';
import { clamp, type SharedValue, useSharedValue, withTiming } from 'react-native-reanimated';

import { DURATION_MS } from '../theme/motion';

/** Returns a shared value that starts at `startValue` and follows `value`, clamped to 0–1. */
export function useAnimatedProgress(
  value: number,
  startValue: number = value,
): SharedValue<number> {
  const progress = useSharedValue(clamp(startValue, 0, 1));
  const targetValue = clamp(value, 0, 1);

  useEffect(() => {
    progress.set(withTiming(targetValue, { duration: DURATION_MS.slow }));
  }, [progress, targetValue]);

  return progress;
}
