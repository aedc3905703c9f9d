import { expect } from '@playwright/test';

import { restoreBackup } from '../support/backup';
import { freeExercises } from '../support/catalog';
import { openSetTab, pressButtons } from '../support/navigation';
import {
  addExercises,
  dragRow,
  getNameField,
  listDraftExerciseNames,
  swipeRow,
} from '../support/setEditor';
import { buildBackupFile, buildSet } from './support/backupFiles';
import { advanceClock } from './support/clock';
import { test } from './support/gallery';
import { simulateKeyboard } from './support/keyboard';

const EXERCISE_NAMES = ['Bicycle crunch', 'Burpee', 'Calf raise', 'Cat-cow'];

test.beforeEach(({ openApp }) => openApp());

test('new set', async ({ page, captureState }) => {
  await pressButtons(page, 'Sets', 'New set');
  await captureState('editor-empty', 'Pick your moves');
  await getNameField(page).fill('Lunch break');
  await addExercises(page, EXERCISE_NAMES);
  await captureState('editor-valid', 'Exercises · 4 of 30');
  await pressButtons(page, 'Close');
  await captureState('editor-discard', 'Discard your changes?');
  await pressButtons(page, 'Keep editing', 'Move or remove Burpee');
  await captureState('editor-row-menu', 'Move up');
  await pressButtons(page, 'Remove');
  await captureState('editor-toast-removed', 'Burpee removed');
});

test('gestures', async ({ page, captureState }) => {
  await pressButtons(page, 'Sets', 'New set');
  await getNameField(page).fill('Lunch break');
  await addExercises(page, EXERCISE_NAMES);
  await dragRow(page, 'Burpee', 'Bicycle crunch');
  await captureState('editor-dragging', 'Exercises · 4 of 30');
  await page.mouse.up();
  await swipeRow(page, 'Calf raise', 115);
  await captureState('editor-swiping', 'Exercises · 4 of 30');
});

test('limits', async ({ page, captureState }) => {
  const exerciseIds = freeExercises.slice(0, 30).map(exercise => exercise.id);
  const sets = [buildSet('Marathon', exerciseIds), buildSet('Lunch break', ['squat'])];
  await restoreBackup(page, buildBackupFile({ sets }));
  await openSetTab(page, 'Mine');
  await pressButtons(page, /^Marathon/, 'More options', 'Edit');
  // A list renders its remaining rows only after the tab bar's animation, which follows the date.
  await advanceClock(page, 1);
  await expect.poll(() => listDraftExerciseNames(page)).toHaveLength(30);
  await captureState('editor-30-exercises', 'A set holds up to 30 exercises.');
  await getNameField(page).fill('lunch break');
  await captureState('editor-name-used', 'Name already used');
  await simulateKeyboard(page);
  await captureState('editor-keyboard', 'Name already used');
});
