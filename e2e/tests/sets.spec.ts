import { expect, test } from '@playwright/test';

import { getHeading } from '../support/locators';
import { pressButtons } from '../support/navigation';
import { openPreview } from '../support/preview';
import {
  addExercises,
  dragRow,
  getNameField,
  listDraftExerciseNames,
  swipeRow,
} from '../support/setEditor';

test.beforeEach(async ({ page }) => {
  await openPreview(page);
  await pressButtons(page, 'Sets', 'New set');
  await getNameField(page).fill('Lunch break');
  await addExercises(page, ['Bird dog', 'Burpee', 'Cat-cow']);
});

test('reorders exercises with a drag', async ({ page }) => {
  await dragRow(page, 'Cat-cow', 'Bird dog');
  await page.mouse.up();

  await expect.poll(() => listDraftExerciseNames(page)).toEqual(['Cat-cow', 'Bird dog', 'Burpee']);
});

test('removes an exercise with a swipe', async ({ page }) => {
  await swipeRow(page, 'Burpee', 240);
  await page.mouse.up();

  await expect.poll(() => listDraftExerciseNames(page)).toEqual(['Bird dog', 'Cat-cow']);
});

test('runs a saved set in its edited order', async ({ page }) => {
  await dragRow(page, 'Cat-cow', 'Bird dog');
  await page.mouse.up();
  await expect.poll(() => listDraftExerciseNames(page)).toEqual(['Cat-cow', 'Bird dog', 'Burpee']);
  await swipeRow(page, 'Burpee', 240);
  await page.mouse.up();
  await expect.poll(() => listDraftExerciseNames(page)).toEqual(['Cat-cow', 'Bird dog']);

  await pressButtons(page, 'Save', 'Start');

  await expect(getHeading(page, 'Cat-cow')).toBeVisible();
  await pressButtons(page, 'Done');
  await expect(getHeading(page, 'Bird dog')).toBeVisible();
  await pressButtons(page, 'Done');
  await expect(getHeading(page, 'Set complete')).toBeVisible();
});
