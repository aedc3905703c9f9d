import { restoreBackup } from '../support/backup';
import { getButton, getHeading } from '../support/locators';
import { openSetTab, pressButtons } from '../support/navigation';
import {
  buildBackupFile,
  buildLongHistoryFile,
  buildSet,
  LONGEST_SET_NAME,
} from './support/backupFiles';
import { test } from './support/turnGallery';
import {
  closeSummary,
  completeExercises,
  completeSingleWorkout,
  rollDice,
} from './support/workoutSteps';

test.beforeEach(({ openApp }) => openApp());

test('40-character set name', async ({ page, captureState, captureTurn }) => {
  const set = buildSet(LONGEST_SET_NAME, ['side-leg-raise', 'downward-dog-to-cobra', 'cat-cow']);
  await restoreBackup(page, buildBackupFile({ sets: [set] }));
  await openSetTab(page, 'Mine');
  await captureState('long-name-card', LONGEST_SET_NAME);
  await pressButtons(page, /^Wednesday/);
  await captureState('long-name-detail', getHeading(page, LONGEST_SET_NAME));
  await pressButtons(page, 'More options', 'Edit');
  await captureState('long-name-editor', '40/40');
  await pressButtons(page, 'Close');
  await rollDice(page, 'Start');
  await completeExercises(page, 1);
  await captureTurn('long-name-roll', '2/3');
});

test('six-digit totals', async ({ page, captureState }) => {
  await restoreBackup(page, buildLongHistoryFile());
  await completeSingleWorkout(page);
  await captureState('long-history-summary', 'Today is an active day. That makes 401.');
  await closeSummary(page);
  await captureState('home-all-milestones', 'days in total');
  await pressButtons(page, /^Level \d+/);
  await captureState('long-history-progress', /^136,\d{3} XP in total$/);
  await pressButtons(page, 'Back', 'Stats');
  await captureState('long-history-stats', /^128,\d{3}$/);
  await getButton(page, /^Wednesday evening/)
    .first()
    .click();
  await captureState('long-name-workout', getHeading(page, LONGEST_SET_NAME));
});
