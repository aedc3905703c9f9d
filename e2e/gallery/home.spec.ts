import { pressButtons } from '../support/navigation';
import { routeNewPacks } from './support/apiRoutes';
import { test } from './support/gallery';
import { completeExercises, rollDice } from './support/workoutSteps';

test('fresh install', async ({ openApp, captureState }) => {
  await openApp();
  await captureState('home-fresh', 'Unlocks at level 5');
});

test('returning user', async ({ page, openApp, captureState }) => {
  await openApp({ history: 'sample' });
  await captureState('home-returning', 'Tap to roll');
  await rollDice(page, 'Endless');
  await completeExercises(page, 2);
  await pressButtons(page, 'Back');
  await captureState('home-workout-in-progress', 'Resume workout');
});

test('new packs', async ({ page, openApp, captureState }) => {
  await routeNewPacks(page);
  await openApp();
  await captureState('home-new-packs', 'New packs have arrived');
});
