import { Button, type ButtonProps } from '@pipstep/ui';
import Dices from 'lucide-react-native/icons/dices';
import Flag from 'lucide-react-native/icons/flag';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { Operation } from '@/application/appContext';
import { finishActiveWorkout } from '@/application/workout/endWorkout';
import { performWorkoutAction } from '@/application/workout/updateWorkout';
import type { ActiveWorkout, PromptReason } from '@/domain/workout/types';
import { useAppContext } from '@/hooks/useAppContext';
import { useOperationRunner } from '@/hooks/useOperationRunner';

const DOUBLE_TAP_TIMEOUT_MS = 400;

type PromptActionsProps = {
  workout: ActiveWorkout;
  reason: PromptReason;
};

export function PromptActions({ workout, reason }: PromptActionsProps): ReactElement {
  const { t } = useTranslation();
  const { clock } = useAppContext().services;
  const runOperation = useOperationRunner();

  // These buttons appear where Done and Skip were, under the second tap of a double tap.
  function runUnlessDoubleTap(operation: Operation): void {
    if (Math.abs(clock.getTime() - workout.lastActionAt) >= DOUBLE_TAP_TIMEOUT_MS) {
      runOperation(operation);
    }
  }

  const finishButton: ButtonProps = {
    icon: Flag,
    label: t('roll.finish'),
    onPress: () => runUnlessDoubleTap(finishActiveWorkout),
  };
  const rollButton: ButtonProps = {
    icon: Dices,
    label: t(reason === 'goalReached' ? 'roll.prompt.keepGoing' : 'roll.prompt.rollAgain'),
    onPress: () =>
      runUnlessDoubleTap(context => performWorkoutAction(context, { type: 'rollAgain' })),
  };

  if (reason === 'setComplete') {
    return <Button {...finishButton} size="large" />;
  }
  const isFinishPrimary = reason === 'goalReached';
  return (
    <>
      <Button {...(isFinishPrimary ? finishButton : rollButton)} size="large" />
      <Button {...(isFinishPrimary ? rollButton : finishButton)} variant="secondary" />
    </>
  );
}
