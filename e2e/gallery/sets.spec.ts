import { restoreBackup } from '../support/backup';
import { openSetTab, pressButtons } from '../support/navigation';
import { buildBackupFile, buildDiceFilterFile, buildSet } from './support/backupFiles';
import { test } from './support/gallery';

test.beforeEach(({ openApp }) => openApp());

test('tabs', async ({ page, captureState }) => {
  await pressButtons(page, 'Sets');
  await captureState('sets-curated-with-locked-card', 'Premium');
  await page.getByRole('tab', { name: 'Joy' }).click();
  await captureState('sets-joy', 'While the Kettle Boils');
  await page.getByRole('tab', { name: 'Mine' }).click();
  await captureState('sets-mine-empty', 'No sets yet – build one');
});

test('limit of 100 sets', async ({ page, captureState }) => {
  const sets = Array.from({ length: 100 }, (_, index) =>
    buildSet(`Set ${index + 1}`, ['squat', 'push-up', 'cat-cow']),
  );
  await restoreBackup(page, buildBackupFile({ sets }));
  await openSetTab(page, 'Mine');
  await pressButtons(page, 'New set');
  await captureState('sets-limit', "That's 100 sets");
});

test('curated sets', async ({ page, captureState }) => {
  await pressButtons(page, 'Sets', /^HIIT Ten/);
  await captureState('set-detail-locked', 'Unlock with Premium');
  await pressButtons(page, 'Back', /^Morning Wake-up/);
  await captureState('set-detail-curated', 'Shuffle start');
  await pressButtons(page, 'More options', 'Duplicate');
  await captureState('set-detail-toast-duplicated', 'Copy saved to Mine');
});

test('own sets', async ({ page, captureState }) => {
  const sets = [
    buildSet('Lunch break', ['squat', 'push-up', 'wall-sit', 'cat-cow']),
    buildSet('Core and more', ['bicycle-crunch', 'side-plank-hip-dip', 'v-up', 'burpee']),
  ];
  await restoreBackup(page, buildBackupFile({ sets }));
  await openSetTab(page, 'Mine');
  await captureState('sets-mine', 'Lunch break');
  await pressButtons(page, /^Core and more/);
  await captureState('set-detail-locked-exercises', /^2 exercises aren't available/);
  await pressButtons(page, 'Back', /^Lunch break/);
  await captureState('set-detail-own', 'Shuffle start');
  await pressButtons(page, 'More options');
  await captureState('set-detail-own-actions', 'Duplicate');
  await pressButtons(page, 'Delete');
  await captureState('set-detail-own-delete', 'Delete this set?');
});

test('filter conflicts', async ({ page, captureState }) => {
  await restoreBackup(page, buildDiceFilterFile({ restrictions: ['noWristLoad'] }));
  await pressButtons(page, 'Sets', /^Core Session/);
  await captureState('set-detail-filter-conflicts', 'Weight on wrists');
});
