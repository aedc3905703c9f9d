import { buildRollScenario } from '../support/catalog';
import { pressButtons } from '../support/navigation';
import { advanceClock } from './support/clock';
import { test } from './support/turnGallery';
import { rollDice } from './support/workoutSteps';

test('phases', async ({ page, openApp, captureTurn }) => {
  await openApp(buildRollScenario('Wall sit', 5));
  await rollDice(page, 'Endless');
  await captureTurn('countdown-ready', 'Start when ready');
  await pressButtons(page, 'Start countdown');
  await captureTurn('countdown-lead-in', 'Get ready…');
  await advanceClock(page, 16);
  await captureTurn('countdown-running', 'Keep breathing');
  await pressButtons(page, 'Pause countdown');
  await captureTurn('countdown-paused', 'Paused');
  await pressButtons(page, 'Resume countdown');
  await advanceClock(page, 40);
  await captureTurn('countdown-ended', "Time's up!");
});

test('one-sided exercise', async ({ page, openApp, captureTurn }) => {
  await openApp(buildRollScenario('Side plank', 3));
  await rollDice(page, 'Tap to roll');
  await pressButtons(page, 'Start countdown');
  await advanceClock(page, 16);
  await captureTurn('countdown-first-side', 'First side · switch in 7 s');
});
