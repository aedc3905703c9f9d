import { getButton } from '../support/locators';
import { pressButtons } from '../support/navigation';
import { test } from './support/gallery';
import { closeSummary, completeExercises, rollDice } from './support/workoutSteps';

test('empty', async ({ page, openApp, captureState }) => {
  await openApp();
  await pressButtons(page, 'Stats');
  await captureState('stats-empty', 'Roll your first workout');
});

test('sample history', async ({ page, openApp, captureState }) => {
  await openApp({ history: 'sample' });
  await rollDice(page, 'Endless');
  await completeExercises(page, 6);
  await pressButtons(page, 'Finish');
  await closeSummary(page);
  await pressButtons(page, 'Stats');
  await captureState('stats-filled', 'This week');
  await pressButtons(page, 'Earlier week');
  await captureState('stats-earlier-week', 'Last week');
  const workoutCards = getButton(page, / min · /);
  await captureState('stats-recent-workouts', workoutCards.nth(1));
  await workoutCards.first().click();
  await captureState('stats-workout', getButton(page, 'Delete workout'));
  await pressButtons(page, 'Delete workout');
  await captureState('stats-workout-delete', 'Delete this workout?');
});
