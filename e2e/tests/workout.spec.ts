import { expect, test } from '@playwright/test';

import { buildRollScenario } from '../support/catalog';
import { getButton, getHeading, getLabelledElement, getText } from '../support/locators';
import { pressButtons } from '../support/navigation';
import { openPreview } from '../support/preview';
import { finishWorkout } from '../support/workout';

test.beforeEach(({ page }) => openPreview(page, buildRollScenario('Squat', 4)));

test('shows an exercise one tap after a fresh install', async ({ page }) => {
  await pressButtons(page, 'Tap to roll');

  await expect(getHeading(page, 'Squat')).toBeVisible();
  await expect(getLabelledElement(page, '14 reps')).toBeVisible();
});

test('shows the Summary after Done and Finish', async ({ page }) => {
  await pressButtons(page, 'Tap to roll', 'Done');

  await finishWorkout(page);

  await expect(getText(page, 'Today is an active day. That makes 1.')).toBeVisible();
  await expect(getText(page, '+34 XP')).toBeVisible();
});

test('keeps the progress of a finished workout after a reload', async ({ page }) => {
  await pressButtons(page, 'Tap to roll', 'Done');
  await finishWorkout(page);

  await page.reload();

  await expect(getText(page, '34 / 100 XP')).toBeVisible();
  await expect(getLabelledElement(page, '1 active day this week')).toBeVisible();
});

test('resumes an active workout after a reload', async ({ page }) => {
  // A new roll of this scenario would give 14, so 15 can only come from storage.
  await pressButtons(page, 'Tap to roll', 'One rep more');
  await expect(getLabelledElement(page, '15 reps')).toBeVisible();

  await page.reload();
  await getButton(page.getByRole('dialog'), 'Resume').click();

  await expect(getHeading(page, 'Squat')).toBeVisible();
  await expect(getLabelledElement(page, '15 reps')).toBeVisible();
});
