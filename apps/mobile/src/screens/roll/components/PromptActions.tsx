import { Button, type ButtonProps } from '@pipstep/ui';
import Dices from 'lucide-react-native/icons/dices';
import Flag from 'lucide-react-native/icons/flag';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { finishActiveWorkout } from '@/application/workout/endWorkout';
import type { ActiveWorkout, PromptReason } from '@/domain/workout/types';
import { useDoubleTapGuard } from '@/hooks/useDoubleTapGuard';
import { useOperationRunner } from '@/hooks/useOperationRunner';

import { useWorkoutDispatch } from '../useWorkoutDispatch';

type PromptActionsProps = {
  workout: ActiveWorkout;
  reason: PromptReason;
};

export function PromptActions({ workout, reason }: PromptActionsProps): ReactElement {
  const { t } = useTranslation();
  const dispatchAction = useWorkoutDispatch();
  const runOperation = useOperationRunner();
  const runUnlessDoubleTap = useDoubleTapGuard(workout.lastActionAt);

  const finishButton: ButtonProps = {
    icon: Flag,
    label: t('roll.finish'),
    onPress: () => runUnlessDoubleTap(() => runOperation(finishActiveWorkout)),
  };
  const rollButton: ButtonProps = {
    icon: Dices,
    label: t(reason === 'goalReached' ? 'roll.prompt.keepGoing' : 'roll.prompt.rollAgain'),
    onPress: () => runUnlessDoubleTap(() => dispatchAction({ type: 'rollAgain' })),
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
