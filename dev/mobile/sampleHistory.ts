import { catalogSets } from '@pipstep/catalog';
import { set } from 'date-fns/set';
import { subDays } from 'date-fns/subDays';

import type { AppContext } from '@/application/appContext';
import { readTotals } from '@/application/history/readStatistics';
import { launchApp } from '@/application/launchApp';
import { saveUserSet } from '@/application/sets/userSets';
import { finishActiveWorkout } from '@/application/workout/endWorkout';
import { type StartRequest, startWorkout } from '@/application/workout/startWorkout';
import { performWorkoutAction } from '@/application/workout/updateWorkout';
import { drawIndex, drawItem, type GetUint32 } from '@/domain/dice/random';
import type { Services } from '@/services/services';

import { createSeededRandom } from './fakes/seededRandom';

const SEED = 4;
const DAY_COUNT = 60;
const EXERCISE_DURATION_MS = 52_000;
const FREE_SETS = catalogSets.filter(catalogSet => !catalogSet.premium);

type WorkoutSample = { request: StartRequest; exerciseCount: number };

function drawWorkoutSample(getUint32: GetUint32): WorkoutSample {
  const workoutSet = drawItem(FREE_SETS, getUint32);
  const modeIndex = drawIndex(5, getUint32);
  if (workoutSet && modeIndex < 2) {
    return {
      request: { mode: 'set', set: workoutSet, isShuffled: false },
      exerciseCount: workoutSet.exerciseIds.length,
    };
  }
  return modeIndex < 4
    ? { request: { mode: 'endless' }, exerciseCount: 6 + drawIndex(9, getUint32) }
    : { request: { mode: 'single' }, exerciseCount: 2 + drawIndex(3, getUint32) };
}

function completeNextExercise(context: AppContext): void {
  performWorkoutAction(context, { type: 'rollAgain' });
  const stage = context.store.getState().activeWorkout?.cursor.stage;
  if (stage?.type === 'turn') {
    performWorkoutAction(context, { type: 'complete', turnId: stage.id });
  }
}

/** Writes two months of workouts through the app's operations, unless there already are any. */
export async function writeSampleHistory(services: Services): Promise<void> {
  const now = services.clock.getTime();
  let simulatedTime = now;
  const { getUint32 } = createSeededRandom(SEED);
  const context = await launchApp({
    ...services,
    clock: { getTime: () => simulatedTime },
    random: { ...services.random, getUint32 },
  });
  if (readTotals(context).workoutCount > 0 || context.store.getState().activeWorkout) {
    return;
  }

  for (let daysAgo = DAY_COUNT; daysAgo >= 1; daysAgo -= 1 + drawIndex(3, getUint32)) {
    const timeOfDay = { hours: 7 + drawIndex(13, getUint32), minutes: drawIndex(60, getUint32) };
    simulatedTime = set(subDays(now, daysAgo), timeOfDay).getTime();
    const { request, exerciseCount } = drawWorkoutSample(getUint32);
    startWorkout(context, request);
    for (let index = 0; index < exerciseCount; index += 1) {
      simulatedTime += EXERCISE_DURATION_MS;
      completeNextExercise(context);
    }
    finishActiveWorkout(context);
  }
  saveUserSet(context, {
    name: 'Lunch break',
    exerciseIds: ['squat', 'push-up', 'side-plank', 'cat-cow'],
  });
}
