import { expect, type Page } from '@playwright/test';

import { getButton } from './locators';

/** Repeats the press, because a prompt ignores Finish within 400 ms of Done. */
export async function finishWorkout(page: Page): Promise<void> {
  const homeButton = getButton(page, 'Home');
  await expect(async () => {
    if (await homeButton.isHidden()) {
      await getButton(page, 'Finish').click({ timeout: 5000 });
    }
    await expect(homeButton).toBeVisible({ timeout: 500 });
  }).toPass({ timeout: 30_000 });
}
