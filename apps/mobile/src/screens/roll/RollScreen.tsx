import { Screen } from '@pipstep/ui';
import { type ReactElement, useState } from 'react';

import type { WorkoutCursor } from '@/domain/workout/types';
import { useAppStore } from '@/hooks/useAppStore';

import { KeepAwakeUntilIdle } from './components/KeepAwakeUntilIdle';
import { PromptActions } from './components/PromptActions';
import { PromptView } from './components/PromptView';
import { RollHeader } from './components/RollHeader';
import { TurnActions } from './components/TurnActions';
import { TurnMenu } from './components/TurnMenu';
import { TurnView } from './components/TurnView';
import { useIsRolling } from './useIsRolling';

export function RollScreen(): ReactElement | null {
  const workout = useAppStore(state => state.activeWorkout);
  const isRolling = useIsRolling(workout);
  // The menu stays mounted across turns, so it can close when a countdown advances beneath it.
  // It is tied to the cursor and not to the turn's id, which Undo brings back.
  const [menuCursor, setMenuCursor] = useState<WorkoutCursor | null>(null);

  // The navigator removes this screen when the workout ends.
  if (!workout) {
    return null;
  }
  const { stage } = workout.cursor;
  return (
    <>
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
          <TurnView
            key={stage.id}
            workout={workout}
            turn={stage}
            isRolling={isRolling}
            onOpenMenu={() => setMenuCursor(workout.cursor)}
          />
        ) : (
          <PromptView workout={workout} reason={stage.reason} />
        )}
        <KeepAwakeUntilIdle workout={workout} />
      </Screen>
      <TurnMenu
        turn={stage.type === 'turn' && workout.cursor === menuCursor ? stage : null}
        canHideExercise={workout.mode !== 'set'}
        onClose={() => setMenuCursor(null)}
      />
    </>
  );
}
