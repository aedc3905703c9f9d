import { expect, type Page } from '@playwright/test';

import { getHeading, getText } from '../support/locators';
import { pressButtons } from '../support/navigation';
import { openPreview } from '../support/preview';
import { publishFixturePack, test } from '../support/server';

async function openFixtureExercise(page: Page): Promise<void> {
  await pressButtons(page, 'Sets', 'Exercise library');
  await page.getByRole('searchbox').fill('suitcase');
  await pressButtons(page, /^Suitcase squat/);
}

async function expectClipToPlay(page: Page): Promise<void> {
  const video = page.getByRole('img', { name: 'Demo of Suitcase squat' }).locator('video');
  const getCurrentTime = (): Promise<number> =>
    video.evaluate((element: HTMLVideoElement) => element.currentTime);
  const initialTime = await getCurrentTime();
  // The clip loops, so a later time can be smaller.
  await expect.poll(getCurrentTime).not.toBe(initialTime);
}

test('installs a pack that was published after launch', async ({ page, server }) => {
  const launchCheck = page.waitForResponse(`${server.url}/packs?since=0`);
  await openPreview(page, { api: server.url });
  await launchCheck;
  await publishFixturePack(server);

  await pressButtons(page, 'Settings', 'Check for new exercise packs');

  await expect(getText(page, 'Added Travel Break')).toBeVisible();
});

test('mentions a new pack on Home at launch', async ({ page, server }) => {
  await publishFixturePack(server);

  await openPreview(page, { api: server.url });

  await expect(getText(page, 'A new pack has arrived')).toBeVisible();
  await expect(getText(page, 'Travel Break')).toBeVisible();
});

test('plays the clip of a published exercise', async ({ page, server }) => {
  await publishFixturePack(server);
  await openPreview(page, { api: server.url });

  await openFixtureExercise(page);

  await expectClipToPlay(page);
});

test('plays a viewed clip after a reload with the server stopped', async ({ page, server }) => {
  await publishFixturePack(server);
  await openPreview(page, { api: server.url });
  await openFixtureExercise(page);
  await expectClipToPlay(page);

  await server.close();
  await page.reload();
  await openFixtureExercise(page);

  await expectClipToPlay(page);
});

test('delivers feedback to the SMTP server', async ({ page, server }) => {
  await openPreview(page, { api: server.url });
  await pressButtons(page, 'Settings', 'Send feedback');

  await page.getByRole('textbox', { name: 'Your idea or feedback' }).fill('More stretches 🎲');
  await pressButtons(page, 'Send');

  await expect(getHeading(page, 'Thank you')).toBeVisible();
  await expect
    .poll(() => server.receivedMail)
    .toMatchObject([{ text: expect.stringContaining('More stretches 🎲') }]);
});
