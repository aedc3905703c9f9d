import { expect, type Page } from '@playwright/test';

import { getText } from '../../support/locators';
import { pressButtons } from '../../support/navigation';
import { advanceClock } from './clock';

const EXERCISE_DURATION_SEC = 50;

/** Presses a button that rolls the dice, and advances the fixed clock until they land. */
export async function rollDice(page: Page, buttonName: string | RegExp): Promise<void> {
  await pressButtons(page, buttonName);
  await expect(getText(page, 'Rolling…')).toBeVisible();
  await advanceClock(page, 1);
  await expect(getText(page, 'Rolling…')).toBeHidden();
}

/** Presses Done `count` times, and advances the clock past each roll or double-tap guard. */
export async function completeExercises(page: Page, count: number): Promise<void> {
  for (let index = 0; index < count; index += 1) {
    await advanceClock(page, EXERCISE_DURATION_SEC);
    await pressButtons(page, 'Done');
    await advanceClock(page, 1);
  }
}

/** Starts on Home and ends on Summary. */
export async function completeSingleWorkout(page: Page): Promise<void> {
  await rollDice(page, 'Tap to roll');
  await completeExercises(page, 1);
  await pressButtons(page, 'Finish');
}

/** Advances the clock past Summary's double-tap guard, and returns to Home. */
export async function closeSummary(page: Page): Promise<void> {
  await advanceClock(page, 1);
  await pressButtons(page, 'Home');
}
