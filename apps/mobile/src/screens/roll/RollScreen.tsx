import { Screen } from '@pipstep/ui';
import type { ReactElement } from 'react';

import { useAppStore } from '@/hooks/useAppStore';

import { KeepAwakeUntilIdle } from './components/KeepAwakeUntilIdle';
import { PromptActions } from './components/PromptActions';
import { PromptView } from './components/PromptView';
import { RollHeader } from './components/RollHeader';
import { TurnActions } from './components/TurnActions';
import { TurnView } from './components/TurnView';
import { useIsRolling } from './useIsRolling';

export function RollScreen(): ReactElement | null {
  const workout = useAppStore(state => state.activeWorkout);
  const isRolling = useIsRolling(workout);

  // The navigator removes this screen when the workout ends.
  if (!workout) {
    return null;
  }
  const { stage } = workout.cursor;
  return (
    <Screen
      header={<RollHeader workout={workout} />}
      footer={
        stage.type === 'turn' ? (
          <TurnActions workout={workout} turn={stage} isRolling={isRolling} />
        ) : (
          <PromptActions workout={workout} reason={stage.reason} />
        )
      }
    >
      {stage.type === 'turn' ? (
        <TurnView key={stage.id} workout={workout} turn={stage} isRolling={isRolling} />
      ) : (
        <PromptView workout={workout} reason={stage.reason} />
      )}
      <KeepAwakeUntilIdle workout={workout} />
    </Screen>
  );
}
