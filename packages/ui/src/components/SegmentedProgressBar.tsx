import type { ReactElement } from 'react';

import { ProgressContainer, type ProgressProps } from './ProgressContainer';
import { ProgressTrack } from './ProgressTrack';

const MAX_SEGMENTS_WITH_WIDE_GAP = 15;

type SegmentedProgressBarProps = Omit<ProgressProps, 'value'> & {
  /** From 1 to 30. */
  segmentCount: number;
  /** The number of filled segments: 2.5 fills two segments and half of the third. */
  value: number;
};

export function SegmentedProgressBar({
  segmentCount,
  value,
  variant,
  accessibilityLabel,
}: SegmentedProgressBarProps): ReactElement {
  return (
    <ProgressContainer
      value={value / segmentCount}
      accessibilityLabel={accessibilityLabel}
      className={segmentCount > MAX_SEGMENTS_WITH_WIDE_GAP ? 'flex-row gap-0.5' : 'flex-row gap-1'}
    >
      {Array.from({ length: segmentCount }, (_, index) => (
        <ProgressTrack key={index} value={value - index} variant={variant} />
      ))}
    </ProgressContainer>
  );
}
