import { Spinner as HeroSpinner } from 'heroui-native/spinner';
import type { ReactElement } from 'react';

import type { ColorToken } from '../theme/tokens';
import { useColor } from '../theme/useColor';

type SpinnerProps = {
  color?: ColorToken;
  /** Omit inside a control that reports `aria-busy` itself; the spinner is then decorative. */
  accessibilityLabel?: string;
};

export function Spinner({ color = 'muted', accessibilityLabel }: SpinnerProps): ReactElement {
  const colorValue = useColor(color);

  return (
    <HeroSpinner
      color={colorValue}
      aria-label={accessibilityLabel}
      aria-hidden={!accessibilityLabel}
    />
  );
}
