import { expect, type Page } from '@playwright/test';

import { getText } from './locators';
import { pressButtons } from './navigation';

/** Starts on Home. */
export async function openBackupScreen(page: Page): Promise<void> {
  await pressButtons(page, 'Settings', 'Back up or restore');
}

export async function chooseBackupFile(page: Page, fileText: string): Promise<void> {
  const fileChooserPromise = page.waitForEvent('filechooser');
  await pressButtons(page, 'Choose a backup file');
  const fileChooser = await fileChooserPromise;
  await fileChooser.setFiles({
    name: 'backup.json',
    mimeType: 'application/json',
    buffer: Buffer.from(fileText),
  });
}

/** Starts and ends on Home. */
export async function restoreBackup(page: Page, fileText: string): Promise<void> {
  await openBackupScreen(page);
  await chooseBackupFile(page, fileText);
  await pressButtons(page, 'Restore');
  await expect(getText(page, 'Backup restored')).toBeVisible();
  await pressButtons(page, 'Back', 'Back');
}
