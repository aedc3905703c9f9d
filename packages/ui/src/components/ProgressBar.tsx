import type { ReactElement } from 'react';

import { ProgressContainer, type ProgressProps } from './ProgressContainer';
import { ProgressTrack } from './ProgressTrack';

type ProgressBarProps = ProgressProps & {
  /** The fraction from which the fill animates on mount. Defaults to `value`. */
  startValue?: number;
};

export function ProgressBar({
  value,
  startValue,
  variant,
  accessibilityLabel,
}: ProgressBarProps): ReactElement {
  return (
    <ProgressContainer value={value} accessibilityLabel={accessibilityLabel} className="flex-row">
      <ProgressTrack value={value} startValue={startValue} variant={variant} />
    </ProgressContainer>
  );
}
