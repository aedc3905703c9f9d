import { DURATION_MS } from '@pipstep/ui';
import { useReducedMotion } from 'react-native-reanimated';

import type { ActiveWorkout } from '@/domain/workout/types';
import { useClockValue } from '@/hooks/useClockValue';

const ROLL_DURATION_MS = 800;

/** True just after a roll. A resumed or restored turn was rolled earlier, so it shows at once. */
export function useIsRolling(workout: ActiveWorkout | null): boolean {
  const durationMs = useReducedMotion() ? DURATION_MS.slow : ROLL_DURATION_MS;
  const stage = workout?.cursor.stage;
  return useClockValue(
    now => stage?.type === 'turn' && now >= stage.rolledAt && now < stage.rolledAt + durationMs,
  );
}
