import { screen } from '@testing-library/react-native';

import { buildExercise, buildPack } from '@test/builders';
import { pressButtons, renderApp } from '@test/renderApp';
import { createTestContext } from '@test/testContext';

const pack = buildPack({
  name: 'Desk Relief',
  exercises: [buildExercise({ id: 'a', name: 'Ankle roll' })],
});

async function openSettings() {
  const context = await createTestContext();
  await renderApp(context);
  await pressButtons('Settings');
  return context;
}

it('says that the app is up to date when there is no new pack', async () => {
  await openSettings();

  await pressButtons('Check for new exercise packs');

  expect(screen.getByText("You're up to date")).toBeOnTheScreen();
});

it('names the pack that a check added', async () => {
  const { services } = await openSettings();
  services.api.packs = [pack];

  await pressButtons('Check for new exercise packs');

  expect(screen.getByText('Added Desk Relief')).toBeOnTheScreen();
});

it('shows the offline text when the check fails', async () => {
  const { services } = await openSettings();
  services.api.isOffline = true;

  await pressButtons('Check for new exercise packs');

  expect(screen.getByText("You're offline – try later")).toBeOnTheScreen();
});

it('leads from Home to the exercises of a pack that arrived at launch', async () => {
  const context = await createTestContext();
  context.services.api.packs = [pack];
  await renderApp(context);

  await pressButtons(/Desk Relief/);

  expect(screen.getByText('Ankle roll')).toBeOnTheScreen();
});
