import { chooseBackupFile, openBackupScreen, restoreBackup } from '../support/backup';
import { pressButtons } from '../support/navigation';
import { buildBackupFile, buildLongHistoryFile, buildSet } from './support/backupFiles';
import { dropLongTimeouts } from './support/clock';
import { test } from './support/gallery';

test.beforeEach(({ openApp }) => openApp());

test('restore', async ({ page, captureState }) => {
  await openBackupScreen(page);
  await captureState('backup-default', 'Save a backup');
  await chooseBackupFile(page, buildBackupFile().slice(0, 100));
  await captureState('backup-damaged-file', /^That backup is incomplete or damaged/);
  await chooseBackupFile(page, buildLongHistoryFile());
  await captureState('backup-confirm', 'Restore this backup?');
  await pressButtons(page, 'Restore');
  await captureState('backup-restored', 'Backup restored');
});

test('restore in progress', async ({ page, captureState }) => {
  await openBackupScreen(page);
  await chooseBackupFile(page, buildBackupFile());
  // The restore starts from a timeout, so without timeouts it stays pending.
  await page.evaluate(dropLongTimeouts, 0);
  await pressButtons(page, 'Restore');
  await captureState('backup-restoring', 'Restoring…');
});

test('sets over the limit', async ({ page, captureState }) => {
  const sets = Array.from({ length: 102 }, (_, index) => buildSet(`Set ${index + 1}`, ['squat']));
  await restoreBackup(page, buildBackupFile({ sets: sets.slice(0, 2) }));
  await openBackupScreen(page);
  await chooseBackupFile(page, buildBackupFile({ sets: sets.slice(2) }));
  await captureState('backup-confirm-omitted-sets', /^Over the limit of 100 sets/);
});

test('refused files', async ({ page, captureState }) => {
  await openBackupScreen(page);
  await chooseBackupFile(page, '');
  await captureState('backup-empty-file', /^That file is empty/);
  await chooseBackupFile(page, '{}');
  await captureState('backup-foreign-file', /^That file isn't a Pipstep backup/);
  await chooseBackupFile(page, '{"format":"pipstep-backup","version":2}');
  await captureState('backup-newer-file', /^That backup is from a newer Pipstep/);
  await chooseBackupFile(page, buildBackupFile({ xpTotal: -1 }));
  await captureState('backup-invalid-field', /^That backup has an invalid value/);
});
