import { Button } from '@pipstep/ui';
import Check from 'lucide-react-native/icons/check';
import Dices from 'lucide-react-native/icons/dices';
import SkipForward from 'lucide-react-native/icons/skip-forward';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { getLoggedAmount } from '@/domain/workout/countdown';
import type { ActiveWorkout, Turn } from '@/domain/workout/types';
import { getRemainingRerollCount } from '@/domain/workout/workoutActions';
import { useClockValue } from '@/hooks/useClockValue';
import { useLayoutSize } from '@/hooks/useLayoutSize';

import { useWorkoutDispatch } from '../useWorkoutDispatch';

type TurnActionsProps = {
  workout: ActiveWorkout;
  turn: Turn;
  isRolling: boolean;
};

export function TurnActions({ workout, turn, isRolling }: TurnActionsProps): ReactElement {
  const { t } = useTranslation();
  const dispatchAction = useWorkoutDispatch();
  const { isShortScreen, isLargeText } = useLayoutSize();
  const loggedAmount = useClockValue(now => getLoggedAmount(turn, now));
  const rerollCount = getRemainingRerollCount(workout);
  const secondaryButtonProps = {
    variant: 'secondary',
    size: isShortScreen ? 'small' : 'medium',
    className: isLargeText ? 'shrink grow px-2.5' : 'flex-1 px-3',
  } as const;

  return (
    <>
      <Button
        size={isShortScreen ? 'medium' : 'large'}
        icon={Check}
        label={
          loggedAmount === turn.amount
            ? t('roll.done')
            : t('roll.donePartly', { count: loggedAmount })
        }
        isDisabled={isRolling}
        onPress={() => dispatchAction({ type: 'complete', turnId: turn.id })}
      />
      <View className="flex-row gap-3">
        <Button
          {...secondaryButtonProps}
          icon={isLargeText ? undefined : Dices}
          label={t('roll.reroll', { count: rerollCount })}
          isDisabled={isRolling || rerollCount === 0}
          onPress={() => dispatchAction({ type: 'reroll', turnId: turn.id })}
        />
        <Button
          {...secondaryButtonProps}
          icon={isLargeText ? undefined : SkipForward}
          label={t('roll.skip')}
          isDisabled={isRolling}
          onPress={() => dispatchAction({ type: 'skip', turnId: turn.id })}
        />
      </View>
    </>
  );
}
