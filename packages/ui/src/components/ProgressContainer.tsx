import type { ReactElement } from 'react';
import { View, type ViewProps } from 'react-native';
import { clamp } from 'react-native-reanimated';

export type ProgressProps = {
  /** The completed fraction, from 0 to 1. */
  value: number;
  accessibilityLabel: string;
  /** Use `main` on the main card. */
  variant?: 'surface' | 'main';
};

type ProgressContainerProps = ViewProps & Omit<ProgressProps, 'variant'>;

/** Reports `value` to screen readers as a whole percentage. */
export function ProgressContainer({
  value,
  accessibilityLabel,
  ...viewProps
}: ProgressContainerProps): ReactElement {
  return (
    <View
      accessible
      role="progressbar"
      aria-label={accessibilityLabel}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={Math.round(clamp(value, 0, 1) * 100)}
      {...viewProps}
    />
  );
}
