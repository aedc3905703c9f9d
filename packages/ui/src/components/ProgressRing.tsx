import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import Animated, { useAnimatedProps } from 'react-native-reanimated';
import Svg, { Circle } from 'react-native-svg';

import { useAnimatedProgress } from '../hooks/useAnimatedProgress';
import { useColor } from '../theme/useColor';
import { ProgressContainer, type ProgressProps } from './ProgressContainer';

const STROKE_WIDTH = 8;

const AnimatedCircle = Animated.createAnimatedComponent(Circle);

type ProgressRingProps = ProgressProps & {
  /** The fraction from which the arc animates on mount. Defaults to `value`. */
  startValue?: number;
  size?: number;
  /** Centred inside the ring. */
  children?: ReactNode;
};

export function ProgressRing({
  value,
  startValue,
  variant,
  size = 84,
  accessibilityLabel,
  children,
}: ProgressRingProps): ReactElement {
  const trackColor = useColor(variant === 'main' ? 'main-track' : 'inset');
  const arcColor = useColor('brand');
  const progress = useAnimatedProgress(value, startValue);

  const radius = (size - STROKE_WIDTH) / 2;
  const circumference = 2 * Math.PI * radius;
  const circleProps = {
    cx: size / 2,
    cy: size / 2,
    r: radius,
    strokeWidth: STROKE_WIDTH,
    fill: 'none',
  };
  const arcProps = useAnimatedProps(() => ({
    strokeDashoffset: circumference * (1 - progress.get()),
  }));

  return (
    <ProgressContainer
      value={value}
      accessibilityLabel={accessibilityLabel}
      className="items-center justify-center"
      style={{ width: size, height: size }}
    >
      <View className="absolute inset-0 -rotate-90">
        <Svg width={size} height={size}>
          <Circle {...circleProps} stroke={trackColor} />
          <AnimatedCircle
            {...circleProps}
            stroke={arcColor}
            strokeLinecap="round"
            strokeDasharray={[circumference, circumference]}
            animatedProps={arcProps}
          />
        </Svg>
      </View>
      {children}
    </ProgressContainer>
  );
}
