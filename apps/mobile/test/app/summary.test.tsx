import { screen } from '@testing-library/react-native';

import { updateProfile } from '@/data/progressQueries';
import { buildExercise } from '@test/builders';
import { pressButtons, renderApp } from '@test/renderApp';
import { createTestContext, seedWorkout } from '@test/testContext';

const exercises = [buildExercise({ category: 'legsGlutes', base: 10, step: 0 })];

it('shows the XP gained, with the finish bonus', async () => {
  await renderApp(await createTestContext(exercises));

  await pressButtons('Tap to roll', 'Done', 'Finish');

  expect(screen.getByText('+30 XP')).toBeOnTheScreen();
});

it('shows a trophy that the workout unlocked', async () => {
  await renderApp(await createTestContext(exercises));

  await pressButtons('Tap to roll', 'Done', 'Finish');

  expect(screen.getByText('First roll')).toBeOnTheScreen();
});

it('shows the archetype when the workout reaches level 5', async () => {
  const context = await createTestContext(exercises);
  updateProfile(context.database, { xpTotal: 990 });
  await renderApp(context);

  await pressButtons('Tap to roll', 'Done', 'Finish');

  expect(screen.getByText('Anchor')).toBeOnTheScreen();
});

it('says that today is already active after a second workout', async () => {
  const context = await createTestContext(exercises);
  seedWorkout(context);
  await renderApp(context);

  await pressButtons('Tap to roll', 'Done', 'Finish');

  expect(screen.getByText('Today is already an active day')).toBeOnTheScreen();
});

it('says that nothing was logged when no exercise was done', async () => {
  await renderApp(await createTestContext(exercises));

  await pressButtons('Tap to roll', 'Skip', 'Finish');

  expect(screen.getByText('Nothing logged')).toBeOnTheScreen();
});

it('returns to a Home that shows the new progress', async () => {
  await renderApp(await createTestContext(exercises));

  await pressButtons('Tap to roll', 'Done', 'Finish', 'Home');

  expect(screen.getByText('30 / 100 XP')).toBeOnTheScreen();
  expect(screen.getByLabelText('1 active day this week')).toBeOnTheScreen();
  expect(screen.getByLabelText('1 / 5 next milestone')).toBeOnTheScreen();
});
