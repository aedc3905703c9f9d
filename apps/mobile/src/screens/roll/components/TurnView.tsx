import { Text } from '@pipstep/ui';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { DemoMedia } from '@/components/DemoMedia';
import { FadeInView } from '@/components/FadeInView';
import { InstructionsCard } from '@/components/InstructionsCard';
import type { ActiveWorkout, Turn } from '@/domain/workout/types';
import { useExerciseDemo } from '@/hooks/useExerciseDemo';
import { useLayoutSize } from '@/hooks/useLayoutSize';

import { useCountdownCues } from '../useCountdownCues';
import { useTurnCues } from '../useTurnCues';
import { CountdownCard } from './CountdownCard';
import { RepsCard } from './RepsCard';
import { RollingDice } from './RollingDice';
import { TurnHeading } from './TurnHeading';

type TurnViewProps = {
  workout: ActiveWorkout;
  turn: Turn;
  isRolling: boolean;
};

export function TurnView({ workout, turn, isRolling }: TurnViewProps): ReactElement {
  const { exercise } = turn;
  // Called before the early return, so the download starts while the dice are rolling.
  const demo = useExerciseDemo(exercise.mediaId);
  const { isShortScreen, isLargeText } = useLayoutSize();
  useTurnCues(turn, isRolling);
  useCountdownCues(turn);

  if (isRolling) {
    return <RollingDice turn={turn} />;
  }
  // On a short screen the instructions move beside the clip, so that nothing has to scroll.
  const isCompact = isShortScreen && !isLargeText;
  return (
    <FadeInView className="grow gap-3">
      {demo.isUnavailable ? (
        <InstructionsCard exercise={exercise} isCompact={isShortScreen} />
      ) : (
        <View className="min-h-36 grow flex-row overflow-hidden rounded-main border border-separator bg-clip">
          <View className="flex-1">
            <DemoMedia exerciseName={exercise.name} demo={demo} />
          </View>
          {isCompact && (
            <Text variant="caption" color="clip-muted" className="w-1/2 self-center py-2 pr-3">
              {exercise.instructions}
            </Text>
          )}
        </View>
      )}
      <View className="gap-0.5">
        <TurnHeading workout={workout} turn={turn} />
        {!demo.isUnavailable && !isCompact && <Text color="muted">{exercise.instructions}</Text>}
      </View>
      {exercise.kind === 'reps' ? <RepsCard turn={turn} /> : <CountdownCard turn={turn} />}
    </FadeInView>
  );
}
