import { restoreBackup } from '../support/backup';
import { buildRollScenario } from '../support/catalog';
import { pressButtons } from '../support/navigation';
import { buildBackupFile, buildDailyWorkouts } from './support/backupFiles';
import { advanceClock, START_TIME } from './support/clock';
import { test } from './support/gallery';
import {
  closeSummary,
  completeExercises,
  completeSingleWorkout,
  rollDice,
} from './support/workoutSteps';

// Each follows one earlier workout, and adds 34 XP. Level 3 starts at 300 XP, level 5 at 1,000.
const XP_STATES = [
  {
    stateName: 'summary-plain',
    xpTotal: 120,
    expectedText: 'Today is an active day. That makes 2.',
  },
  { stateName: 'summary-level-up', xpTotal: 290, expectedText: 'Level up' },
  { stateName: 'summary-archetype', xpTotal: 990, expectedText: 'New archetype' },
];

test.beforeEach(({ openApp }) => openApp(buildRollScenario('Squat', 4)));

for (const { stateName, xpTotal, expectedText } of XP_STATES) {
  test(`workout after ${xpTotal} XP`, async ({ page, captureState }) => {
    const trophies = [{ id: 'firstWorkout', unlockedAt: START_TIME }];
    const workouts = buildDailyWorkouts(1, 10);
    await restoreBackup(page, buildBackupFile({ xpTotal, trophies, workouts }));
    await completeSingleWorkout(page);
    await captureState(stateName, expectedText);
  });
}

test('first and second workout', async ({ page, captureState }) => {
  await completeSingleWorkout(page);
  await captureState('summary-milestone', 'Milestone');
  await closeSummary(page);
  await completeSingleWorkout(page);
  await captureState('summary-already-active', 'Today is already an active day');
});

test('several trophies', async ({ page, captureState }) => {
  await pressButtons(page, 'Sets', /^Morning Wake-up/);
  await rollDice(page, 'Start');
  await completeExercises(page, 7);
  await pressButtons(page, 'Finish');
  await captureState('summary-set', 'sec timed');
  await captureState('summary-several-trophies', 'Five minutes in one go.');
});

test('abandoned workout', async ({ page, openApp, captureState }) => {
  await rollDice(page, 'Endless');
  await completeExercises(page, 2);
  await page.goto('about:blank');
  await advanceClock(page, 3 * 3600);
  await openApp();
  await captureState('summary-saved-workout', 'We saved your last workout');
});

test('nothing logged', async ({ page, captureState }) => {
  await rollDice(page, 'Tap to roll');
  await pressButtons(page, 'Finish');
  await captureState('summary-nothing-logged', 'Nothing logged');
});
