import { screen } from '@testing-library/react-native';

import { buildEntry, buildExercise } from '@test/builders';
import { getButton, pressButtons, renderApp } from '@test/renderApp';
import { createTestContext, seedWorkout } from '@test/testContext';

const exercises = [
  buildExercise({ id: 'squat', name: 'Squat', base: 8, step: 2 }),
  buildExercise({ id: 'v-up', name: 'V-up', premium: true }),
];

beforeEach(async () => {
  const context = await createTestContext(exercises);
  seedWorkout(context, { entries: [buildEntry({ amount: 10 }), buildEntry({ amount: 16 })] });
  await renderApp(context);
  await pressButtons('Sets');
});

it('shows the clip, instructions and dice range of an exercise', async () => {
  await pressButtons('Exercise library', /Squat/);

  expect(screen.getByLabelText('Demo of Squat')).toBeOnTheScreen();
  expect(screen.getByText('Stand tall. Sit back and down.')).toBeOnTheScreen();
  expect(screen.getByText('8–18 reps')).toBeOnTheScreen();
});

it("shows the user's total and best", async () => {
  await pressButtons('Exercise library', /Squat/);

  expect(screen.getByLabelText('26 total reps')).toBeOnTheScreen();
  expect(screen.getByLabelText('16 best')).toBeOnTheScreen();
});

it('offers the Paywall for a locked exercise', async () => {
  await pressButtons('Exercise library', /V-up/);

  expect(getButton('Unlock with Premium')).toBeOnTheScreen();
});

it.each([
  ['Set detail', [/Morning Wake-up/, /Squat/]],
  ['the search of the set editor', ['New set', 'Add exercises', 'About Squat']],
])('opens an exercise from %s', async (_, buttonNames) => {
  await pressButtons(...buttonNames);

  expect(screen.getByLabelText('Demo of Squat')).toBeOnTheScreen();
});
