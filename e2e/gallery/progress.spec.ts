import { getButton } from '../support/locators';
import { pressButtons } from '../support/navigation';
import { test } from './support/gallery';

test('fresh install', async ({ page, openApp, captureState }) => {
  await openApp();
  await pressButtons(page, /^Level 1/);
  await captureState('progress-level-1', '100 XP to level 2');
});

test('sample history', async ({ page, openApp, captureState }) => {
  await openApp({ history: 'sample' });
  await pressButtons(page, /^Level \d+/);
  await captureState('progress-archetype', /of your XP in the last 30 days/);
  await captureState('progress-ladder', '100 active days');
  await pressButtons(page, /^Show all/);
  await captureState('progress-trophies', getButton(page, /^Full hour/));
  await pressButtons(page, 'First roll, Earned');
  await captureState('progress-trophy-unlocked', 'You finished your first workout.');
  await page.keyboard.press('Escape');
  await pressButtons(page, 'Century, Not earned yet');
  await captureState('progress-trophy-locked', 'Finish 100 workouts.');
});
