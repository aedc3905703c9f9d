import { fireEvent, screen } from '@testing-library/react-native';

import { buildPickedFile } from '@test/fakes/fakeFileExchange';
import backupV1 from '@test/fixtures/backup-v1.json';
import { advanceTime, getButton, pressButtons, renderApp } from '@test/renderApp';
import { createTestContext, seedUserSets, seedWorkout } from '@test/testContext';

const backupText = JSON.stringify(backupV1);

async function openBackupScreen(userSetCount = 0) {
  const context = await createTestContext();
  seedWorkout(context);
  seedUserSets(context, userSetCount);
  await renderApp(context);
  await pressButtons('Settings', 'Back up or restore');
  return context;
}

async function pickFile(text: string, userSetCount = 0) {
  const { services } = await openBackupScreen(userSetCount);
  services.files.nextPickedFile = buildPickedFile(text);
  await pressButtons('Choose a backup file');
}

it('shares a file named after the date', async () => {
  const { services } = await openBackupScreen();

  await pressButtons('Save a backup');

  expect(services.files.sharedFiles).toMatchObject([
    { fileName: 'pipstep-backup-2027-01-08.json' },
  ]);
});

it('shows what the file holds before restoring', async () => {
  await pickFile(backupText);

  expect(screen.getByLabelText('3 workouts')).toBeOnTheScreen();
  expect(screen.getByLabelText('1 set')).toBeOnTheScreen();
});

it('names the sets beyond the limit before restoring', async () => {
  await pickFile(backupText, 100);

  expect(screen.getByText(/left out: Café stretch/)).toBeOnTheScreen();
});

it('shows that it is working before the restore starts', async () => {
  await pickFile(backupText);

  await fireEvent.press(getButton('Restore'));
  await advanceTime(50);

  expect(getButton('Restoring…')).toBeBusy();
});

it("adds the file's workouts to Stats", async () => {
  await pickFile(backupText);

  await pressButtons('Restore', 'Back', 'Back', 'Stats');

  expect(screen.getByLabelText('4 workouts')).toBeOnTheScreen();
});

it('opens a restored workout whose pack is not installed', async () => {
  await pickFile(backupText);

  await pressButtons('Restore', 'Back', 'Back', 'Stats', /Café stretch/);

  expect(screen.getByText('Neck tilt')).toBeOnTheScreen();
});

it.each([
  ['truncated', backupText.slice(0, 500), /incomplete or damaged/],
  ['foreign', '{"name":"recipes"}', /isn't a Pipstep backup/],
  ['newer', JSON.stringify({ ...backupV1, version: 2 }), /from a newer Pipstep/],
  ['edited', JSON.stringify({ ...backupV1, xpTotal: -1 }), /invalid value at xpTotal/],
])('names the cause for a %s file', async (_, text, expectedMessage) => {
  await pickFile(text);

  expect(screen.getByText(expectedMessage)).toBeOnTheScreen();
});
