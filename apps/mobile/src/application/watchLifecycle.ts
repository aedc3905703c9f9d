import type { AppContext, Operation } from './appContext';
import { checkForPacksDaily } from './packs/checkForPacks';
import { refreshEntitlement } from './premium/purchases';
import { synchronizeReminder } from './settings/reminder';
import { endAbandonedWorkout } from './workout/endWorkout';
import { markWorkoutSeen } from './workout/updateWorkout';

const LAUNCH_TASKS: Operation[] = [refreshEntitlement, synchronizeReminder, checkForPacksDaily];
const FOREGROUND_TASKS: Operation[] = [endAbandonedWorkout, ...LAUNCH_TASKS];
const BACKGROUND_TASKS: Operation[] = [markWorkoutSeen];

async function runTask(context: AppContext, task: Operation): Promise<void> {
  try {
    await task(context);
  } catch (error) {
    context.services.crashReporter.recordError(error);
  }
}

/** Starts the tasks independently: one that fails or waits does not hold up another. */
function startTasks(context: AppContext, tasks: Operation[]): void {
  for (const task of tasks) {
    void runTask(context, task);
  }
}

/** Runs the work due at launch and on each lifecycle change. Returns the function that stops it. */
export function watchLifecycle(context: AppContext): () => void {
  startTasks(context, LAUNCH_TASKS);
  return context.services.lifecycle.subscribe(state => {
    startTasks(context, state === 'foreground' ? FOREGROUND_TASKS : BACKGROUND_TASKS);
  });
}
