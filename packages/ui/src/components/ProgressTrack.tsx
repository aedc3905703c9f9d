import type { ReactElement } from 'react';
import { View } from 'react-native';
import Animated, { useAnimatedStyle } from 'react-native-reanimated';

import { useAnimatedProgress } from '../hooks/useAnimatedProgress';
import { mergeClasses } from '../theme/mergeClasses';
import type { ProgressProps } from './ProgressContainer';

type ProgressTrackProps = Pick<ProgressProps, 'value' | 'variant'> & {
  startValue?: number;
};

/** One track with an animated fill. It shares the width of its parent row. */
export function ProgressTrack({ value, startValue, variant }: ProgressTrackProps): ReactElement {
  const progress = useAnimatedProgress(value, startValue);
  const fillStyle = useAnimatedStyle(() => ({ width: `${progress.get() * 100}%` }));

  return (
    <View
      className={mergeClasses(
        'h-2 flex-1 overflow-hidden rounded-full',
        variant === 'main' ? 'bg-main-track' : 'bg-inset',
      )}
    >
      <Animated.View className="h-full rounded-full bg-brand" style={fillStyle} />
    </View>
  );
}
