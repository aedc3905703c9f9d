import { Card, Die, IconButton, mergeClasses, SegmentedProgressBar, Text } from '@pipstep/ui';
import Pause from 'lucide-react-native/icons/pause';
import Play from 'lucide-react-native/icons/play';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { MS_PER_SECOND } from '@/domain/time';
import {
  getCountdownPhase,
  getRemainingLeadInMs,
  getRemainingMs,
} from '@/domain/workout/countdown';
import type { Turn } from '@/domain/workout/types';
import { useClockValue } from '@/hooks/useClockValue';
import { formatAmount, formatClock, joinDetails } from '@/i18n/format';

import { useWorkoutDispatch } from '../useWorkoutDispatch';

const CONTROLS = {
  ready: { icon: Play, labelKey: 'start', actionType: 'startCountdown' },
  leadIn: { icon: Pause, labelKey: 'pause', actionType: 'pauseCountdown' },
  running: { icon: Pause, labelKey: 'pause', actionType: 'pauseCountdown' },
  paused: { icon: Play, labelKey: 'resume', actionType: 'startCountdown' },
} as const;

type CountdownCardProps = {
  turn: Turn;
};

export function CountdownCard({ turn }: CountdownCardProps): ReactElement {
  const { t } = useTranslation();
  const dispatchAction = useWorkoutDispatch();
  const phase = useClockValue(now => getCountdownPhase(turn, now));
  const remainingSec = useClockValue(now => Math.ceil(getRemainingMs(turn, now) / MS_PER_SECOND));
  const leadInSec = useClockValue(now =>
    Math.ceil(getRemainingLeadInMs(turn, now) / MS_PER_SECOND),
  );

  const { amount, roll, exercise } = turn;
  const isEnded = phase === 'ended';
  const sideCount = exercise.isUnilateral ? 2 : 1;
  const captionColor = isEnded ? 'sage-text' : 'main-muted';

  function getStatusText(): string {
    if (phase !== 'running' || !exercise.isUnilateral) {
      return t(`roll.countdown.phase.${phase}`);
    }
    const secondsToSwitch = Math.ceil(remainingSec - amount / 2);
    return secondsToSwitch > 0
      ? t('roll.countdown.firstSide', { count: secondsToSwitch })
      : t('roll.countdown.secondSide');
  }

  return (
    <Card
      variant="main"
      className={mergeClasses('pt-1 pb-3.5 shadow-none', isEnded && 'bg-sage-tint')}
    >
      <View className="flex-row items-center justify-between">
        {phase === 'leadIn' ? (
          <Text role="timer" variant="amount" color="main-accent">
            {leadInSec}
          </Text>
        ) : (
          <Text
            role="timer"
            variant="amount"
            color={isEnded ? 'sage-text' : 'main-foreground'}
            isTabular
          >
            {formatClock(remainingSec)}
          </Text>
        )}
        {isEnded ? (
          <Die pipCount={roll} size={56} rotation={8} />
        ) : (
          <IconButton
            icon={CONTROLS[phase].icon}
            variant="onMain"
            size="large"
            accessibilityLabel={t(`roll.countdown.${CONTROLS[phase].labelKey}`)}
            onPress={() => dispatchAction({ type: CONTROLS[phase].actionType, turnId: turn.id })}
          />
        )}
      </View>
      <SegmentedProgressBar
        variant="main"
        segmentCount={sideCount}
        value={(1 - remainingSec / amount) * sideCount}
        accessibilityLabel={t('roll.countdown.progress')}
      />
      <View className="flex-row flex-wrap justify-between gap-x-2 pt-2">
        <Text variant="caption" color={captionColor}>
          {getStatusText()}
        </Text>
        <Text variant="caption" color={captionColor}>
          {exercise.isUnilateral
            ? t('roll.countdown.bothSides', { count: amount, half: amount / 2 })
            : joinDetails(t('common.rolled', { roll }), formatAmount('timed', amount))}
        </Text>
      </View>
    </Card>
  );
}
