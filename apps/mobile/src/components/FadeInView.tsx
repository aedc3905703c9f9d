import { DURATION_MS } from '@pipstep/ui';
import { type ReactElement, type ReactNode, useEffect } from 'react';
import Animated, {
  ReduceMotion,
  useAnimatedStyle,
  useReducedMotion,
  useSharedValue,
  withDelay,
  withTiming,
} from 'react-native-reanimated';

const RISE_DISTANCE = 10;
const FADE_TIMING = { duration: DURATION_MS.medium, reduceMotion: ReduceMotion.Never };

type FadeInViewProps = {
  delayMs?: number;
  className?: string;
  children: ReactNode;
};

/** Fades and rises into position on mount. With reduced motion it only fades, without delay. */
export function FadeInView({ delayMs = 0, className, children }: FadeInViewProps): ReactElement {
  const riseDistance = useReducedMotion() ? 0 : RISE_DISTANCE;
  const progress = useSharedValue(0);

  useEffect(() => {
    progress.set(withDelay(delayMs, withTiming(1, FADE_TIMING)));
  }, [delayMs, progress]);

  const entranceStyle = useAnimatedStyle(() => ({
    opacity: progress.get(),
    transform: [{ translateY: riseDistance * (1 - progress.get()) }],
  }));

  return (
    <Animated.View className={className} style={entranceStyle}>
      {children}
    </Animated.View>
  );
}
