import { Die, mergeClasses, type Tone, TONE_FILL_CLASSES } from '@pipstep/ui';
import Check from 'lucide-react-native/icons/check';
import { type ReactElement, useEffect } from 'react';
import { View } from 'react-native';
import Animated, {
  type SharedValue,
  useAnimatedStyle,
  useSharedValue,
  withSpring,
} from 'react-native-reanimated';

import { useLayoutSize } from '@/hooks/useLayoutSize';

/** `x` and `y` are the final offset from the centre of the die. */
type Particle = { x: number; y: number; rotation: number; tone: Tone };

const PARTICLES: Particle[] = [
  { x: -140, y: -28, rotation: 200, tone: 'terracotta' },
  { x: -100, y: 34, rotation: 140, tone: 'ochre' },
  { x: -78, y: -48, rotation: -160, tone: 'rose' },
  { x: -148, y: 26, rotation: 110, tone: 'sage' },
  { x: 84, y: 8, rotation: 190, tone: 'ochre' },
  { x: 120, y: -38, rotation: -200, tone: 'sage' },
  { x: 142, y: 36, rotation: 130, tone: 'rose' },
];

export function Celebration(): ReactElement {
  const { isShortScreen } = useLayoutSize();
  const progress = useSharedValue(0);

  useEffect(() => {
    progress.set(withSpring(1, { duration: 700, dampingRatio: 0.6 }));
  }, [progress]);

  const dieStyle = useAnimatedStyle(() => ({
    transform: [{ scale: 0.5 + progress.get() / 2 }, { rotate: `${30 - 38 * progress.get()}deg` }],
  }));

  return (
    <View
      aria-hidden
      className={mergeClasses('items-center justify-center', isShortScreen ? 'h-24' : 'h-34')}
    >
      {PARTICLES.map(particle => (
        <ConfettiParticle key={particle.x} {...particle} progress={progress} />
      ))}
      <Animated.View style={dieStyle}>
        <Die icon={Check} size={isShortScreen ? 80 : 112} />
      </Animated.View>
    </View>
  );
}

type ConfettiParticleProps = Particle & {
  progress: SharedValue<number>;
};

function ConfettiParticle({ x, y, rotation, tone, progress }: ConfettiParticleProps): ReactElement {
  const particleStyle = useAnimatedStyle(() => ({
    transform: [
      { translateX: x * progress.get() },
      { translateY: y * progress.get() },
      { rotate: `${rotation * progress.get()}deg` },
    ],
  }));

  return (
    <Animated.View
      className={mergeClasses('absolute size-3 rounded-sm', TONE_FILL_CLASSES[tone])}
      style={particleStyle}
    />
  );
}
