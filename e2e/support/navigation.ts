import type { Page } from '@playwright/test';

import { getButton } from './locators';

/** Presses each button in order, waiting for it to appear. */
export async function pressButtons(page: Page, ...names: (string | RegExp)[]): Promise<void> {
  for (const name of names) {
    await getButton(page, name).click();
  }
}

/** Starts on Home. */
export async function openSetTab(page: Page, name: 'Curated' | 'Joy' | 'Mine'): Promise<void> {
  await pressButtons(page, 'Sets');
  await page.getByRole('tab', { name }).click();
}
