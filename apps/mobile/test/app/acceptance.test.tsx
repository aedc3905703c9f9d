import { screen } from '@testing-library/react-native';

import { getProfile, updateProfile } from '@/data/progressQueries';
import { buildEntry, buildExercise, buildExercises } from '@test/builders';
import {
  DAY_MS,
  enterText,
  getButton,
  pressButtons,
  pressControl,
  pressTab,
  queryButton,
  renderApp,
  suspendApp,
} from '@test/renderApp';
import { createTestContext, seedWorkout } from '@test/testContext';

it('shows the empty Stats with all totals at 0 on a fresh install', async () => {
  await renderApp(await createTestContext());

  await pressButtons('Stats');

  expect(screen.getByText('Roll your first workout')).toBeOnTheScreen();
  expect(screen.getByLabelText('0 reps')).toBeOnTheScreen();
  expect(screen.getByLabelText('0 minutes')).toBeOnTheScreen();
  expect(screen.getByLabelText('0 workouts')).toBeOnTheScreen();
  expect(screen.getByLabelText('0 active days')).toBeOnTheScreen();
});

it('shows 14 reps for a roll of 4 with base 8 and step 2', async () => {
  const context = await createTestContext([buildExercise({ base: 8, step: 2 })]);
  context.services.random.queueValues(0, 3);
  await renderApp(context);

  await pressButtons('Tap to roll');

  expect(screen.getByText('14')).toBeOnTheScreen();
});

it('disables Reroll after 3 rerolls', async () => {
  await renderApp(await createTestContext());

  await pressButtons('Tap to roll', 'Reroll · 3 left', 'Reroll · 2 left', 'Reroll · 1 left');

  expect(getButton('Reroll · 0 left')).toBeDisabled();
});

it('makes today an active day and reaches the first milestone after 1 exercise', async () => {
  await renderApp(await createTestContext());

  await pressButtons('Tap to roll', 'Done', 'Finish');

  expect(screen.getByText('Today is an active day. That makes 1.')).toBeOnTheScreen();
  expect(screen.getByText('Milestone')).toBeOnTheScreen();
  expect(screen.getByText('1 active day')).toBeOnTheScreen();
});

it('keeps 5 active days and their milestone after 10 days without a workout', async () => {
  const context = await createTestContext();
  [4, 5, 6, 7, 8].forEach(day => seedWorkout(context, { endedAt: +new Date(2027, 0, day, 9) }));
  await renderApp(context);

  await suspendApp(context, 10 * DAY_MS);
  await pressButtons(/^Level/);

  // Once as the total and once as the milestone.
  expect(screen.getAllByText('5 active days')).toHaveLength(2);
  expect(screen.getByText('Reached 8 January')).toBeOnTheScreen();
  expect(screen.queryByText(/streak/i, { includeHiddenElements: true })).toBeNull();
});

it('shows level 2 after 10 reps on top of 90 XP', async () => {
  const context = await createTestContext([buildExercise({ base: 10, step: 0 })]);
  updateProfile(context.database, { xpTotal: 90 });
  await renderApp(context);

  await pressButtons('Tap to roll', 'Done', 'Finish');

  expect(screen.getByText('Level up')).toBeOnTheScreen();
  expect(screen.getByText('Level 2')).toBeOnTheScreen();
  expect(getProfile(context.database).xpTotal).toBe(120);
});

describe('a new set with a name', () => {
  beforeEach(async () => {
    await renderApp(await createTestContext([buildExercise({ name: 'Squat' })]));
    await pressButtons('Sets', 'New set');
    await enterText('Name', 'Lunch break');
  });

  it('cannot be saved without an exercise', () => {
    expect(getButton('Save')).toBeDisabled();
  });

  it('appears under Mine once saved with 1 exercise', async () => {
    await pressButtons('Add exercises');
    await pressControl('checkbox', 'Squat');
    await pressButtons('Add 1', 'Save', 'Back');
    await pressTab('Mine');

    expect(getButton(/Lunch break/)).toBeOnTheScreen();
  });
});

it('lists only timed legs and glutes exercises when both chips are selected', async () => {
  await renderApp(await createTestContext());
  await pressButtons('Sets', 'New set', 'Add exercises');

  await pressControl('checkbox', 'Legs & glutes');
  await pressControl('checkbox', 'Timed');

  expect(screen.getByText('Flamingo stand')).toBeOnTheScreen();
  expect(screen.getByText('Wall sit')).toBeOnTheScreen();
  expect(screen.getAllByText(/ · /)).toHaveLength(2);
});

it('replaces Start with the Paywall button on a premium set', async () => {
  await renderApp(await createTestContext());

  await pressButtons('Sets', /HIIT Ten/);

  expect(getButton('Unlock with Premium')).toBeOnTheScreen();
  expect(queryButton('Start')).toBeNull();
});

it('rolls each exercise of a pool of 6 exactly once in 6 endless rolls', async () => {
  await renderApp(await createTestContext(buildExercises(6)));

  await pressButtons('Endless', ...Array<string>(6).fill('Done'), 'Finish');
  await pressButtons('Home', 'Stats', /Endless/);

  const names = screen.getAllByText(/^Move \d$/).map(element => element.props.children);
  expect(names.sort()).toEqual(['Move 1', 'Move 2', 'Move 3', 'Move 4', 'Move 5', 'Move 6']);
});

describe('offline, with a clip that was never viewed', () => {
  beforeEach(async () => {
    const context = await createTestContext([buildExercise({ base: 10, step: 0 })]);
    context.services.mediaCache.isOffline = true;
    context.services.api.isOffline = true;
    await renderApp(context);
    await pressButtons('Tap to roll');
  });

  it('shows the text-only card', () => {
    expect(screen.getByText('Stand tall. Sit back and down.')).toBeOnTheScreen();
    expect(screen.getByText("The demo can't load right now")).toBeOnTheScreen();
  });

  it('still logs the exercise', async () => {
    await pressButtons('Done', 'Finish');

    expect(screen.getByLabelText('10 reps')).toBeOnTheScreen();
  });
});

describe('deleting a 20-rep workout from a total of 50', () => {
  beforeEach(async () => {
    const context = await createTestContext();
    seedWorkout(context, { endedAt: Date.now() - DAY_MS, entries: [buildEntry({ amount: 20 })] });
    seedWorkout(context, { entries: [buildEntry({ amount: 30 })] });
    await renderApp(context);
    await pressButtons('Stats', /20 reps/, 'Delete workout', 'Delete');
  });

  it('lowers the total to 30 reps', () => {
    expect(screen.getByLabelText('30 reps')).toBeOnTheScreen();
  });

  it('keeps the milestone that it reached', async () => {
    await pressButtons('Back', /^Level/);

    expect(screen.getByText('Reached 7 January')).toBeOnTheScreen();
  });
});
