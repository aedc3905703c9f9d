import { useIsFocused } from '@react-navigation/native';
import { useKeepAwake } from 'expo-keep-awake';
import type { ReactElement } from 'react';

import { MS_PER_SECOND } from '@/domain/time';
import { isIdle } from '@/domain/workout/activeTime';
import type { ActiveWorkout } from '@/domain/workout/types';
import { useClockValue } from '@/hooks/useClockValue';

type KeepAwakeUntilIdleProps = {
  workout: ActiveWorkout;
};

export function KeepAwakeUntilIdle({ workout }: KeepAwakeUntilIdleProps): ReactElement | null {
  const isFocused = useIsFocused();
  const isWorkoutIdle = useClockValue(now => isIdle(workout, now), MS_PER_SECOND);
  return isFocused && !isWorkoutIdle ? <WakeLock /> : null;
}

function WakeLock(): null {
  // On Android, deactivation rejects when the activity is already gone.
  useKeepAwake(undefined, { suppressDeactivateWarnings: true });
  return null;
}
