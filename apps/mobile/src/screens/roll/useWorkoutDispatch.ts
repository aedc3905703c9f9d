import { playCue } from '@/application/workout/cues';
import { performWorkoutAction } from '@/application/workout/updateWorkout';
import type { WorkoutAction } from '@/domain/workout/workoutActions';
import { useOperationRunner } from '@/hooks/useOperationRunner';

export function useWorkoutDispatch(): (action: WorkoutAction) => void {
  const runOperation = useOperationRunner();

  return action =>
    runOperation(context => {
      performWorkoutAction(context, action);
      if (action.type === 'complete') {
        playCue(context, 'done');
      }
    });
}
