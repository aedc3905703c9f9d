import { Card, Die, IconButton, Text } from '@pipstep/ui';
import Minus from 'lucide-react-native/icons/minus';
import Plus from 'lucide-react-native/icons/plus';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions, View } from 'react-native';

import type { Turn } from '@/domain/workout/types';
import { MAX_REP_COUNT, MIN_REP_COUNT } from '@/domain/workout/workoutActions';
import { formatAmount } from '@/i18n/format';

import { useWorkoutDispatch } from '../useWorkoutDispatch';

/** On a narrower screen the die shrinks, so that a two-digit amount and its unit share a line. */
const MIN_REGULAR_WIDTH = 375;

type RepsCardProps = {
  turn: Turn;
};

export function RepsCard({ turn }: RepsCardProps): ReactElement {
  const { t } = useTranslation();
  const dispatchAction = useWorkoutDispatch();
  const { id: turnId, amount, roll, exercise } = turn;
  const dieSize = useWindowDimensions().width < MIN_REGULAR_WIDTH ? 38 : 50;
  const sideAmounts = { first: Math.ceil(amount / 2), second: Math.floor(amount / 2) };

  return (
    <Card className="px-3 py-1">
      <View className="flex-row items-center gap-1.5">
        <Die pipCount={roll} size={dieSize} rotation={-6} />
        <View
          accessible
          aria-label={formatAmount('reps', amount)}
          aria-live="polite"
          className="flex-1 flex-row flex-wrap items-baseline justify-center gap-x-1"
        >
          <Text variant="amount">{amount}</Text>
          <Text variant="label" color="muted" maxFontSizeMultiplier={1.2}>
            {t('common.unit.reps', { count: amount })}
          </Text>
        </View>
        <IconButton
          icon={Minus}
          variant="inset"
          accessibilityLabel={t('roll.fewerReps')}
          isDisabled={amount <= MIN_REP_COUNT}
          onPress={() => dispatchAction({ type: 'adjustReps', turnId, difference: -1 })}
        />
        <IconButton
          icon={Plus}
          variant="inset"
          accessibilityLabel={t('roll.moreReps')}
          isDisabled={amount >= MAX_REP_COUNT}
          onPress={() => dispatchAction({ type: 'adjustReps', turnId, difference: 1 })}
        />
      </View>
      {exercise.isUnilateral && (
        <Text variant="caption" color="muted" className="-mt-1 pb-2 text-center">
          {t(amount % 2 === 0 ? 'roll.bothSides' : 'roll.bothSidesUneven', sideAmounts)}
        </Text>
      )}
    </Card>
  );
}
