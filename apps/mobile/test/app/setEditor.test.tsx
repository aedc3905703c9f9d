import { screen } from '@testing-library/react-native';

import { saveUserSet } from '@/application/sets/userSets';
import { listUserSets } from '@/data/userSetQueries';
import { buildExercise } from '@test/builders';
import {
  enterText,
  getButton,
  pressButtons,
  pressControl,
  pressTab,
  renderApp,
} from '@test/renderApp';
import { createTestContext } from '@test/testContext';

const exercises = [
  buildExercise({ id: 'squat', name: 'Squat' }),
  buildExercise({ id: 'push-up', name: 'Push-up', category: 'fullBodyCore' }),
  buildExercise({ id: 'v-up', name: 'V-up', premium: true }),
];

async function editSet(exerciseIds = ['squat', 'push-up']) {
  const context = await createTestContext(exercises);
  saveUserSet(context, { name: 'Evening', exerciseIds: ['squat'] });
  const setId = saveUserSet(context, { name: 'Lunch break', exerciseIds });
  await renderApp(context);
  await pressButtons('Sets');
  await pressTab('Mine');
  await pressButtons(/Lunch break/, 'More options', 'Edit');
  return {
    getSavedIds: () => listUserSets(context.database).find(set => set.id === setId)?.exerciseIds,
  };
}

describe('the name', () => {
  it('is saved with 40 characters', async () => {
    await editSet();

    await enterText('Name', 'a'.repeat(40));
    await pressButtons('Save');

    expect(screen.getByRole('heading', { name: 'a'.repeat(40) })).toBeOnTheScreen();
  });

  it.each([
    ['a'.repeat(41), 'Use 40 characters or fewer'],
    [' EVENING ', 'Name already used'],
  ])('%j is refused with "%s"', async (name, expectedError) => {
    await editSet();

    await enterText('Name', name);

    expect(screen.getByText(expectedError)).toBeOnTheScreen();
    expect(getButton('Save')).toBeDisabled();
  });
});

it.each([
  ['Move down', 'Squat', ['push-up', 'squat']],
  ['Move up', 'Push-up', ['push-up', 'squat']],
  ['Remove', 'Squat', ['push-up']],
])('applies %s to %s', async (action, name, expectedIds) => {
  const { getSavedIds } = await editSet();

  await pressButtons(`Move or remove ${name}`, action, 'Save');

  expect(getSavedIds()).toEqual(expectedIds);
});

it('returns a removed exercise to its index on Undo', async () => {
  const { getSavedIds } = await editSet();

  await pressButtons('Move or remove Squat', 'Remove', 'Undo', 'Save');

  expect(getSavedIds()).toEqual(['squat', 'push-up']);
});

it('ignores Undo once the set is full again', async () => {
  await editSet(['push-up', ...Array<string>(29).fill('squat')]);
  await pressButtons('Move or remove Push-up', 'Remove', 'Add exercises');
  await pressControl('checkbox', 'Squat');

  await pressButtons('Add 1', 'Undo');

  expect(screen.getByText('Exercises · 30 of 30')).toBeOnTheScreen();
});

it('keeps the draft when leaving is cancelled', async () => {
  await editSet();
  await enterText('Name', 'Changed');

  await pressButtons('Close', 'Keep editing');

  expect(screen.getByDisplayValue('Changed')).toBeOnTheScreen();
});

it('leaves the set unchanged on Discard', async () => {
  await editSet();
  await enterText('Name', 'Changed');

  await pressButtons('Close', 'Discard');

  expect(screen.getByRole('heading', { name: 'Lunch break' })).toBeOnTheScreen();
});

describe('exercise search', () => {
  it('adds an exercise that the set already holds', async () => {
    const { getSavedIds } = await editSet();
    await pressButtons('Add exercises');

    await pressControl('checkbox', 'Squat');
    await pressButtons('Add 1', 'Save');

    expect(getSavedIds()).toEqual(['squat', 'push-up', 'squat']);
  });

  it('filters by the typed text', async () => {
    await editSet();
    await pressButtons('Add exercises');

    await enterText('Search 3 exercises', 'pushups');

    expect(screen.getByText('Push-up')).toBeOnTheScreen();
    expect(screen.queryByText('Squat')).toBeNull();
  });

  it('says when nothing matches', async () => {
    await editSet();
    await pressButtons('Add exercises');

    await pressControl('checkbox', 'Timed');

    expect(screen.getByText('No exercises match – clear filters')).toBeOnTheScreen();
  });

  it('keeps the selection through a search and Clear filters', async () => {
    await editSet();
    await pressButtons('Add exercises');
    await pressControl('checkbox', 'Squat');

    await enterText('Search 3 exercises', 'rowing');
    await pressButtons('Clear filters');

    expect(screen.getByRole('checkbox', { name: 'Squat' })).toBeChecked();
  });

  it('blocks a selection beyond 30 exercises and says why', async () => {
    await editSet(Array(29).fill('squat'));
    await pressButtons('Add exercises');

    await pressControl('checkbox', 'Squat');

    expect(screen.getByRole('checkbox', { name: 'Push-up' })).toBeDisabled();
    expect(screen.getByText('A set holds up to 30 exercises.')).toBeOnTheScreen();
  });

  it('keeps the draft while a locked result is bought on the Paywall', async () => {
    const { getSavedIds } = await editSet(['squat']);
    await pressButtons('Add exercises');
    await pressControl('checkbox', 'Push-up');

    await pressButtons(/V-up/, /^Buy/);
    await pressControl('checkbox', 'V-up');
    await pressButtons('Add 2', 'Save');

    expect(getSavedIds()).toEqual(['squat', 'push-up', 'v-up']);
  });
});
