import { expect, type Page, test } from '@playwright/test';

import { getHeading, getText } from '../support/locators';
import { pressButtons } from '../support/navigation';
import { openPreview } from '../support/preview';
import { finishWorkout } from '../support/workout';

const SAMPLE_COUNT = 4;
const SAMPLE_INTERVAL_MS = 80;

/** Rolls on a paused clock and counts the distinct bounding boxes of a die over the samples. */
async function countDiePositions(page: Page): Promise<number> {
  await page.clock.install({ time: '2027-01-08T09:00:00Z' });
  await openPreview(page);
  await expect(getHeading(page, 'Ready to move?')).toBeVisible();
  await page.clock.pauseAt('2027-01-08T10:00:00Z');
  await pressButtons(page, 'Tap to roll');
  // The dice are decorative, so they have no role.
  const die = getText(page, 'Rolling…').locator('..').locator('svg').first();
  await die.waitFor();

  const positions = new Set<string>();
  for (let index = 0; index < SAMPLE_COUNT; index += 1) {
    await page.clock.runFor(SAMPLE_INTERVAL_MS);
    positions.add(JSON.stringify(await die.boundingBox()));
  }
  return positions.size;
}

test('tumbles the dice without reduced motion', async ({ page }) => {
  expect(await countDiePositions(page)).toBe(SAMPLE_COUNT);
});

test.describe('with reduced motion', () => {
  test.use({ contextOptions: { reducedMotion: 'reduce' } });

  test('does not move the dice', async ({ page }) => {
    expect(await countDiePositions(page)).toBe(1);
  });

  test('completes a workout', async ({ page }) => {
    await openPreview(page);

    await pressButtons(page, 'Tap to roll', 'Done');
    await finishWorkout(page);

    await expect(getHeading(page, 'Nicely done')).toBeVisible();
  });
});
