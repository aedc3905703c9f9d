import { readFile } from 'node:fs/promises';

import { expect, type Page, test } from '@playwright/test';

import { openBackupScreen, restoreBackup } from '../support/backup';
import { buildRollScenario } from '../support/catalog';
import { getLabelledElement, getText } from '../support/locators';
import { pressButtons } from '../support/navigation';
import { openPreview } from '../support/preview';
import { finishWorkout, returnHome } from '../support/workout';

async function downloadBackup(page: Page): Promise<string> {
  await openBackupScreen(page);
  const downloadPromise = page.waitForEvent('download');
  await pressButtons(page, 'Save a backup');
  const download = await downloadPromise;
  await pressButtons(page, 'Back', 'Back');
  return readFile(await download.path(), 'utf8');
}

async function eraseAllData(page: Page): Promise<void> {
  await pressButtons(page, 'Settings', 'Erase all data');
  await page.getByRole('textbox', { name: 'Type ERASE to confirm' }).fill('ERASE');
  await pressButtons(page, 'Erase everything');
  await expect(getText(page, '0 / 100 XP')).toBeVisible();
}

function addByteOrderMarkAndCrlf(json: string): string {
  return `\uFEFF${JSON.stringify(JSON.parse(json), null, 4).replaceAll('\n', '\r\n')}\r\n`;
}

test('restores a downloaded backup re-saved with a byte order mark and CRLF', async ({ page }) => {
  await openPreview(page, buildRollScenario('Squat', 4));
  await pressButtons(page, 'Tap to roll', 'Done');
  await finishWorkout(page);
  await returnHome(page);
  const fileText = await downloadBackup(page);
  await eraseAllData(page);

  await restoreBackup(page, addByteOrderMarkAndCrlf(fileText));

  await expect(getText(page, '34 / 100 XP')).toBeVisible();
  await expect(getLabelledElement(page, '1 active day this week')).toBeVisible();
});
