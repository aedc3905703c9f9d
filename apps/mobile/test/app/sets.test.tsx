import { screen } from '@testing-library/react-native';

import { saveUserSet } from '@/application/sets/userSets';
import { getButton, pressButtons, pressTab, renderApp } from '@test/renderApp';
import { createTestContext, seedUserSets } from '@test/testContext';

async function openOwnSet(exerciseIds = ['squat', 'plank']) {
  const context = await createTestContext();
  saveUserSet(context, { name: 'Lunch break', exerciseIds });
  await renderApp(context);
  await pressButtons('Sets');
  await pressTab('Mine');
  await pressButtons(/Lunch break/);
  return context;
}

it('shows the exercise count, minutes and lock on a card', async () => {
  await renderApp(await createTestContext());

  await pressButtons('Sets');

  expect(getButton(/HIIT Ten/)).toHaveTextContent(/12 exercises · 10 min.*Premium/);
});

it('lists the playful sets under Joy', async () => {
  await renderApp(await createTestContext());
  await pressButtons('Sets');

  await pressTab('Joy');

  expect(getButton(/While the Kettle Boils/)).toBeOnTheScreen();
});

it('shows the empty state under Mine', async () => {
  await renderApp(await createTestContext());
  await pressButtons('Sets');

  await pressTab('Mine');

  expect(screen.getByText('No sets yet – build one')).toBeOnTheScreen();
});

it('lists each exercise with its dice range', async () => {
  await openOwnSet();

  expect(getButton(/Squat/)).toHaveTextContent(/8–18 reps/);
  expect(getButton(/Plank/)).toHaveTextContent(/20–45 s/);
});

it('moves to the second exercise and shows the position', async () => {
  await openOwnSet();

  await pressButtons('Start', 'Done');

  expect(screen.getByRole('heading', { name: 'Plank' })).toBeOnTheScreen();
  expect(screen.getByLabelText('Set progress')).toHaveAccessibilityValue({ now: 50 });
});

it('says "Set complete" after the last exercise', async () => {
  await openOwnSet();

  await pressButtons('Start', 'Done', 'Done');

  expect(screen.getByText('Set complete')).toBeOnTheScreen();
});

it('rolls the order on Shuffle start', async () => {
  const { services } = await openOwnSet();
  services.random.queueValues(0, 0);

  await pressButtons('Shuffle start');

  expect(screen.getByRole('heading', { name: 'Plank' })).toBeOnTheScreen();
});

it('says that an own set runs without its locked exercise', async () => {
  await openOwnSet(['squat', 'pistol-squat']);

  expect(
    screen.getByText("1 exercise isn't available, so the set runs without it."),
  ).toBeOnTheScreen();
});

it('opens the copy after Duplicate on a curated set', async () => {
  await renderApp(await createTestContext());

  await pressButtons('Sets', /Core Session/, 'More options', 'Duplicate');

  expect(screen.getByRole('heading', { name: 'Core Session copy' })).toBeOnTheScreen();
});

it('deletes a set after confirmation', async () => {
  await openOwnSet();

  await pressButtons('More options', 'Delete', 'Delete');

  expect(screen.getByText('No sets yet – build one')).toBeOnTheScreen();
});

it('keeps a set when its deletion is cancelled', async () => {
  await openOwnSet();

  await pressButtons('More options', 'Delete', 'Cancel');

  expect(screen.getByRole('heading', { name: 'Lunch break' })).toBeOnTheScreen();
});

it.each([
  ['New set', ['New set']],
  ['Duplicate', [/Core Session/, 'More options', 'Duplicate']],
])('explains the limit of 100 sets on %s', async (_, buttonNames) => {
  const context = await createTestContext();
  seedUserSets(context, 100);
  await renderApp(context);

  await pressButtons('Sets', ...buttonNames);

  expect(screen.getByText(/holds up to 100 of your own sets/)).toBeOnTheScreen();
});
