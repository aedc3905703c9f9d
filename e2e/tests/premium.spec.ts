import { expect, test } from '@playwright/test';

import { getButton, getHeading, getText } from '../support/locators';
import { pressButtons } from '../support/navigation';
import { openPreview } from '../support/preview';

test('returns to the unlocked set after a purchase', async ({ page }) => {
  await openPreview(page, { billing: 'success' });
  await pressButtons(page, 'Sets', /^HIIT Ten/, 'Unlock with Premium');

  await pressButtons(page, 'Buy · $7.99 once');

  await expect(getHeading(page, 'HIIT Ten')).toBeVisible();
  await expect(getButton(page, 'Start')).toBeEnabled();
});

test('keeps the set locked after a failed purchase', async ({ page }) => {
  await openPreview(page, { billing: 'fail' });
  await pressButtons(page, 'Sets', /^HIIT Ten/, 'Unlock with Premium', 'Buy · $7.99 once');
  await expect(getText(page, /^The store couldn't complete that/)).toBeVisible();

  await pressButtons(page, 'Close');

  await expect(getButton(page, 'Unlock with Premium')).toBeVisible();
});
