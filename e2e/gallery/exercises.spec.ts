import type { Page } from '@playwright/test';

import { getCheckbox, getLabelledElement } from '../support/locators';
import { pressButtons } from '../support/navigation';
import { abortRequests, MEDIA_URL } from './support/apiRoutes';
import { advanceClock } from './support/clock';
import { test } from './support/gallery';
import { simulateKeyboard } from './support/keyboard';

/** Advances the fixed clock past the debounce of the search field. */
async function searchExercises(page: Page, text: string): Promise<void> {
  await page.getByRole('searchbox').fill(text);
  await advanceClock(page, 1);
}

test('search', async ({ page, openApp, captureState }) => {
  await openApp();
  await pressButtons(page, 'Sets', 'New set', 'Add exercises');
  await captureState('search-all', 'Arm circles');
  await getCheckbox(page, 'Full body & core').click();
  await getCheckbox(page, 'Reps').click();
  await captureState('search-filtered', 'Bicycle crunch');
  await getCheckbox(page, 'Bicycle crunch').click();
  await getCheckbox(page, 'Crunch').click();
  await captureState('search-selected', 'Add 2');
  await searchExercises(page, 'plank');
  await captureState('search-locked-rows', 'Side plank hip dip');
  await searchExercises(page, 'kettlebell');
  await captureState('search-no-match', 'No exercises match – clear filters');
  await searchExercises(page, 'push');
  await simulateKeyboard(page);
  await captureState('search-keyboard', 'Knee push-up');
});

test('offline', async ({ page, openApp, captureState }) => {
  await abortRequests(page, MEDIA_URL);
  await openApp();
  await pressButtons(page, 'Sets', 'New set', 'Add exercises');
  await captureState('search-offline', 'Arm circles');
  await pressButtons(page, 'About Arm circles');
  await captureState('library-detail-offline', "The demo can't load right now");
});

test('library', async ({ page, openApp, captureState }) => {
  await openApp({ history: 'sample' });
  await pressButtons(page, 'Sets', 'Exercise library');
  await captureState('library', 'Arm circles');
  await pressButtons(page, /^Cat-cow/);
  await captureState('library-detail', getLabelledElement(page, 'Demo of Cat-cow'));
  await captureState('library-detail-record', 'total reps');
  await pressButtons(page, 'Back');
  await searchExercises(page, 'hip dip');
  await pressButtons(page, /^Side plank hip dip/);
  await captureState('library-detail-locked', 'Unlock with Premium');
});
