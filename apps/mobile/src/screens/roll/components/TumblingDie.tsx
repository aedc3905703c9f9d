import { type ReactElement, useEffect } from 'react';
import Animated, {
  Easing,
  type SharedValue,
  useAnimatedStyle,
  useSharedValue,
  withTiming,
} from 'react-native-reanimated';

const TUMBLE_DURATION_MS = 650;
const DROP_HEIGHT = 120;
const BOUNCE_COUNT = 2.5;
const SPIN_DEGREES = 400;
const SLIDE_DISTANCE = 50;
/** The fraction of the tumble after which the last face stays up. */
const LAST_FACE_PROGRESS = 0.6;

type TumblingDieProps = {
  /** Shown in order. The die lands on the last one. */
  faces: ReactElement[];
  size: number;
  /** The side from which the die enters: −1 for left, 1 for right. */
  side: -1 | 1;
};

/** With reduced motion, Reanimated skips to the landed die. */
export function TumblingDie({ faces, size, side }: TumblingDieProps): ReactElement {
  const progress = useSharedValue(0);

  useEffect(() => {
    progress.set(withTiming(1, { duration: TUMBLE_DURATION_MS, easing: Easing.linear }));
  }, [progress]);

  const tumbleStyle = useAnimatedStyle(() => {
    const amplitude = (1 - progress.get()) ** 2;
    const height = Math.abs(Math.cos(progress.get() * BOUNCE_COUNT * Math.PI)) * amplitude;
    return {
      transform: [
        { translateX: side * SLIDE_DISTANCE * amplitude },
        { translateY: -DROP_HEIGHT * height },
        { rotate: `${side * SPIN_DEGREES * amplitude}deg` },
      ],
    };
  });

  return (
    <Animated.View style={[{ width: size, height: size }, tumbleStyle]}>
      {faces.map((face, index) => (
        <DieFace key={index} index={index} lastIndex={faces.length - 1} progress={progress}>
          {face}
        </DieFace>
      ))}
    </Animated.View>
  );
}

type DieFaceProps = {
  index: number;
  lastIndex: number;
  progress: SharedValue<number>;
  children: ReactElement;
};

/** All faces stay mounted and switch by opacity, so the tumble needs no React render. */
function DieFace({ index, lastIndex, progress, children }: DieFaceProps): ReactElement {
  const visibilityStyle = useAnimatedStyle(() => {
    const visibleIndex = Math.floor(Math.min(progress.get() / LAST_FACE_PROGRESS, 1) * lastIndex);
    return { opacity: visibleIndex === index ? 1 : 0 };
  });

  return (
    <Animated.View className="absolute inset-0" style={visibilityStyle}>
      {children}
    </Animated.View>
  );
}
