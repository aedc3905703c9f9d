import { screen } from '@testing-library/react-native';

import { buildEntry } from '@test/builders';
import { getButton, pressButtons, renderApp } from '@test/renderApp';
import { createTestContext, seedWorkout } from '@test/testContext';

async function openProgress(cardioRepCount: number) {
  const context = await createTestContext();
  seedWorkout(context, {
    entries: [
      buildEntry({ category: 'cardioHiit', amount: cardioRepCount }),
      buildEntry({ category: 'legsGlutes', amount: 300 }),
    ],
  });
  await renderApp(context);
  await pressButtons(/^Level/);
}

it('shows the XP to the next level', async () => {
  await openProgress(100);

  expect(screen.getByText('180 XP to level 4')).toBeOnTheScreen();
});

it('says when the archetype unlocks', async () => {
  await openProgress(100);

  expect(screen.getByText('Unlocks at level 5')).toBeOnTheScreen();
});

it("explains the archetype with the user's share", async () => {
  await openProgress(900);

  expect(
    screen.getByText('Cardio & HIIT earned 75% of your XP in the last 30 days.'),
  ).toBeOnTheScreen();
});

it('shows the rule and progress of a locked trophy', async () => {
  await openProgress(100);

  await pressButtons('Show all 30', '10,000 reps, Not earned yet');

  expect(screen.getByTestId('sheet')).toHaveTextContent(/10,000 reps in total.*400 \/ 10,000/);
});

it('shows the date of an unlocked trophy', async () => {
  await openProgress(100);

  await pressButtons('First roll, Earned');

  expect(screen.getByText('Earned 8 January')).toBeOnTheScreen();
});

it('counts no days toward the comeback trophy', async () => {
  await openProgress(100);

  await pressButtons('Show all 30');

  expect(getButton('Welcome back, Not earned yet')).toHaveTextContent('Welcome back');
});

it('shows the active days left to the next milestone', async () => {
  await openProgress(100);

  expect(screen.getByText('4 to go, at your own pace')).toBeOnTheScreen();
});

it('features the easiest trophy first on a fresh install', async () => {
  await renderApp(await createTestContext());

  await pressButtons(/^Level/);

  expect(screen.getAllByRole('button', { name: /Not earned yet/ })[0]).toHaveTextContent(
    'First roll',
  );
});
