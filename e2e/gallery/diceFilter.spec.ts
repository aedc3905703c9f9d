import { restoreBackup } from '../support/backup';
import { getCheckbox } from '../support/locators';
import { pressButtons } from '../support/navigation';
import { buildDiceFilterFile } from './support/backupFiles';
import { test } from './support/gallery';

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
