import { buildRollScenario } from '../support/catalog';
import { getButton, getLabelledElement } from '../support/locators';
import { openSetTab, pressButtons } from '../support/navigation';
import { abortRequests, CLIP_URL, MEDIA_URL, stallRequests } from './support/apiRoutes';
import { advanceClock } from './support/clock';
import { test } from './support/turnGallery';
import { completeExercises, rollDice } from './support/workoutSteps';

test('single roll', async ({ page, openApp, captureState, captureTurn }) => {
  await openApp(buildRollScenario('Squat', 4));
  await pressButtons(page, 'Tap to roll');
  await captureState('roll-rolling', 'Rolling…');
  await advanceClock(page, 1);
  await captureTurn('roll-reps', getLabelledElement(page, 'Demo of Squat'));
  await completeExercises(page, 1);
  await captureState('roll-again', 'Logged!');
  await rollDice(page, 'Roll again');
  await pressButtons(page, 'Skip');
  await captureState('roll-skipped', 'Skipped');
});

test('rerolls', async ({ page, openApp, captureTurn }) => {
  await openApp(buildRollScenario('Standing side leg raise', 6));
  await rollDice(page, 'Tap to roll');
  await captureTurn('roll-reps-both-sides', 'Total for both sides, 10 each');
  await rollDice(page, 'Reroll · 3 left');
  await rollDice(page, 'Reroll · 2 left');
  await rollDice(page, 'Reroll · 1 left');
  await captureTurn('roll-no-rerolls', 'Reroll · 0 left');
});

test('menu', async ({ page, openApp, captureState }) => {
  await openApp(buildRollScenario('Burpee', 2));
  await rollDice(page, 'Tap to roll');
  await pressButtons(page, 'More options');
  await captureState('roll-menu', 'About this exercise');
  await rollDice(page, /^Don't roll this again/);
  await captureState('roll-toast-hidden', 'Burpee is hidden');
});

test('endless', async ({ page, openApp, captureState, captureTurn }) => {
  await openApp(buildRollScenario('Push-up', 5));
  await rollDice(page, 'Endless');
  await pressButtons(page, /Set a time goal$/);
  await captureState('roll-time-goal-sheet', 'Time goal');
  await page.getByRole('radio', { name: '5 min', exact: true }).click();
  await completeExercises(page, 3);
  await captureTurn('roll-endless-undo', getButton(page, /^Undo /));
  await completeExercises(page, 3);
  await captureState('roll-time-goal-reached', 'Goal reached');
});

test('set', async ({ page, openApp, captureState, captureTurn }) => {
  await openApp();
  await openSetTab(page, 'Joy');
  await pressButtons(page, /^Ad Break/);
  await rollDice(page, 'Start');
  await completeExercises(page, 1);
  await captureTurn('roll-set', '2/3');
  await completeExercises(page, 2);
  await captureState('roll-set-complete', 'Set complete');
});

test('clip loading', async ({ page, openApp, captureTurn }) => {
  await stallRequests(page, MEDIA_URL);
  await openApp(buildRollScenario('Push-up', 3));
  await rollDice(page, 'Tap to roll');
  await captureTurn('roll-media-loading', getLabelledElement(page, 'Loading the demo'));
});

test('thumbnail', async ({ page, openApp, captureTurn }) => {
  await abortRequests(page, CLIP_URL);
  await openApp(buildRollScenario('Push-up', 3));
  await rollDice(page, 'Tap to roll');
  await captureTurn('roll-media-thumbnail', getLabelledElement(page, 'Picture of Push-up'));
});

test('text-only card', async ({ page, openApp, captureTurn }) => {
  await abortRequests(page, MEDIA_URL);
  await openApp(buildRollScenario('Push-up', 3));
  await rollDice(page, 'Tap to roll');
  await captureTurn('roll-media-text-only', "The demo can't load right now");
});
