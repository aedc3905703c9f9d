import { restoreBackup } from '../support/backup';
import { getCheckbox } from '../support/locators';
import { pressButtons } from '../support/navigation';
import { buildDiceFilterFile } from './support/backupFiles';
import { test } from './support/gallery';
import { completeExercises, rollDice } from './support/workoutSteps';

const FILTER_BUTTON_NAME = /^What the dice can roll/;

test('filter sheet', async ({ page, openApp, captureState }) => {
  await openApp();
  await pressButtons(page, FILTER_BUTTON_NAME);
  await page.getByRole('switch', { name: 'No jumping' }).click();
  await captureState('filter-sheet', /^Use these \d+ moves$/);
  for (const difficulty of ['Gentle', 'Moderate', 'Tough']) {
    await getCheckbox(page, difficulty).click();
  }
  await captureState('filter-sheet-no-match', 'No moves match these choices');
  await pressButtons(page, /^Hidden exercises/);
  await captureState('filter-hidden-empty', 'Nothing is hidden');
});

test('hidden exercises', async ({ page, openApp, captureState }) => {
  await openApp();
  const hiddenExerciseIds = ['burpee', 'downward-dog-to-cobra', 'mountain-climber'];
  await restoreBackup(page, buildDiceFilterFile({ hiddenExerciseIds }));
  await pressButtons(page, FILTER_BUTTON_NAME, /^Hidden exercises/);
  await captureState('filter-hidden-exercises', 'Burpee');
});

test('empty pool on Home', async ({ page, openApp, captureState }) => {
  await openApp();
  await restoreBackup(page, buildDiceFilterFile({ difficulties: [] }));
  await pressButtons(page, 'Tap to roll');
  await captureState('home-toast-nothing-to-roll', /^No moves to roll/);
});

test('empty pool during a workout', async ({ page, openApp, captureState }) => {
  await openApp();
  await rollDice(page, 'Endless');
  await pressButtons(page, 'Back');
  await restoreBackup(page, buildDiceFilterFile({ difficulties: [] }));
  await pressButtons(page, 'Resume workout');
  await completeExercises(page, 1);
  await captureState('roll-empty-pool', 'No moves to roll');
});
