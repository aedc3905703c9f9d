import { expect, type Page } from '@playwright/test';

import { getButton } from './locators';

/** Repeats the press, because the double-tap guard ignores it within 400 ms of the previous one. */
async function pressGuardedButton(page: Page, name: string, nextButtonName: string): Promise<void> {
  const nextButton = getButton(page, nextButtonName);
  await expect(async () => {
    if (await nextButton.isHidden()) {
      await getButton(page, name).click({ timeout: 5000 });
    }
    await expect(nextButton).toBeVisible({ timeout: 500 });
  }).toPass({ timeout: 30_000 });
}

export async function finishWorkout(page: Page): Promise<void> {
  await pressGuardedButton(page, 'Finish', 'Home');
}

export async function returnHome(page: Page): Promise<void> {
  await pressGuardedButton(page, 'Home', 'Tap to roll');
}
