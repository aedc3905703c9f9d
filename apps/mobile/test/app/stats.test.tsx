import { screen } from '@testing-library/react-native';

import { buildEntry } from '@test/builders';
import { DAY_MS, getButton, pressButtons, renderApp } from '@test/renderApp';
import { createTestContext, seedWorkout } from '@test/testContext';

async function openStats() {
  const context = await createTestContext();
  seedWorkout(context, { endedAt: Date.now() - 7 * DAY_MS, durationSec: 300 });
  seedWorkout(context, {
    mode: 'endless',
    durationSec: 540,
    entries: [
      buildEntry({
        exerciseName: 'Plank',
        category: 'fullBodyCore',
        kind: 'timed',
        roll: 6,
        amount: 150,
      }),
    ],
  });
  await renderApp(context);
  await pressButtons('Stats');
}

it("describes this week's chart in text", async () => {
  await openStats();

  expect(screen.getByLabelText(/Monday 0 min.*Friday 9 min.*Sunday 0 min$/)).toBeOnTheScreen();
});

it('shows an earlier week', async () => {
  await openStats();

  await pressButtons('Earlier week');

  expect(screen.getByText('5 min · 28 Dec – 3 Jan')).toBeOnTheScreen();
});

it('goes no further back than the first workout', async () => {
  await openStats();

  await pressButtons('Earlier week');

  expect(getButton('Earlier week')).toBeDisabled();
});

it('splits the categories by entry XP', async () => {
  await openStats();

  expect(screen.getByText('Full body & core').parent).toHaveTextContent(/75%/);
  expect(screen.getByText('Legs & glutes').parent).toHaveTextContent(/25%/);
});

it('shows each entry of a workout with its roll', async () => {
  await openStats();

  await pressButtons(/Endless/);

  expect(screen.getByLabelText('Plank, rolled 6, 150 s')).toBeOnTheScreen();
});

it('says what a deletion keeps', async () => {
  await openStats();

  await pressButtons(/Endless/, 'Delete workout');

  expect(screen.getByText(/XP, level, archetype, trophies and milestones stay/)).toBeOnTheScreen();
});
