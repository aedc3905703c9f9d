import { Text } from '@pipstep/ui';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { FadeInView } from '@/components/FadeInView';
import { InstructionsCard } from '@/components/InstructionsCard';
import type { ActiveWorkout, Turn } from '@/domain/workout/types';
import { useExerciseDemo } from '@/hooks/useExerciseDemo';
import { useLayoutSize } from '@/hooks/useLayoutSize';

import { useCountdownCues } from '../useCountdownCues';
import { useTurnCues } from '../useTurnCues';
import { CountdownCard } from './CountdownCard';
import { DemoCard } from './DemoCard';
import { RepsCard } from './RepsCard';
import { RollingDice } from './RollingDice';
import { TurnHeading } from './TurnHeading';

type TurnViewProps = {
  workout: ActiveWorkout;
  turn: Turn;
  isRolling: boolean;
  onOpenMenu: () => void;
};

export function TurnView({ workout, turn, isRolling, onOpenMenu }: TurnViewProps): ReactElement {
  const { exercise } = turn;
  // Called before the early return, so the download starts while the dice are rolling.
  const demo = useExerciseDemo(exercise.mediaId);
  const { isShortScreen, isLargeText } = useLayoutSize();
  useTurnCues(turn, isRolling);
  useCountdownCues(turn);

  if (isRolling) {
    return <RollingDice turn={turn} />;
  }
  const heading = <TurnHeading workout={workout} turn={turn} onOpenMenu={onOpenMenu} />;
  const amountCard =
    exercise.kind === 'reps' ? <RepsCard turn={turn} /> : <CountdownCard turn={turn} />;
  const instructions = <Text color="muted">{exercise.instructions}</Text>;

  // Large text needs scrolling, so the instructions come last and the amount stays near the top.
  if (isLargeText) {
    return (
      <FadeInView className="grow gap-3">
        {!demo.isUnavailable && <DemoCard exercise={exercise} demo={demo} />}
        {heading}
        {amountCard}
        {demo.isUnavailable ? <InstructionsCard exercise={exercise} isCompact /> : instructions}
      </FadeInView>
    );
  }
  // On a short screen the instructions move beside the clip, so that nothing has to scroll.
  return (
    <FadeInView className="grow gap-3">
      {demo.isUnavailable ? (
        <InstructionsCard exercise={exercise} isCompact={isShortScreen} />
      ) : (
        <DemoCard exercise={exercise} demo={demo} hasInstructions={isShortScreen} />
      )}
      <View className="gap-0.5">
        {heading}
        {!demo.isUnavailable && !isShortScreen && instructions}
      </View>
      {amountCard}
    </FadeInView>
  );
}
