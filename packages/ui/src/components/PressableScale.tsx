import { PressableFeedback, type PressableFeedbackProps } from 'heroui-native/pressable-feedback';
import type { ReactElement } from 'react';

import { mergeClasses } from '../theme/mergeClasses';
import { DURATION_MS } from '../theme/motion';

const PRESS_ANIMATION = {
  scale: {
    value: 0.96,
    ignoreScaleCoefficient: true,
    timingConfig: { duration: DURATION_MS.fast },
  },
};

type PressableScaleProps = Omit<PressableFeedbackProps, 'animation'>;

/** The base of every pressable. With reduced motion it does not scale, and only dims. */
export function PressableScale({
  className,
  ...pressableProps
}: PressableScaleProps): ReactElement {
  return (
    <PressableFeedback
      role="button"
      animation={PRESS_ANIMATION}
      className={mergeClasses('overflow-visible active:opacity-85', className)}
      {...pressableProps}
    />
  );
}
