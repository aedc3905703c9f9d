import { fireEvent, screen } from '@testing-library/react-native';

import { updateSettings } from '@/application/settings/updateSettings';
import { DEFAULT_DICE_FILTER } from '@/domain/dice/diceFilter';
import { buildExercise } from '@test/builders';
import { getButton, pressButtons, pressControl, renderApp } from '@test/renderApp';
import { createTestContext } from '@test/testContext';

const exercises = [
  buildExercise({ id: 'burpee', name: 'Burpee', hasJumping: true }),
  buildExercise({ id: 'crunch', name: 'Crunch', posture: 'floor' }),
];

async function selectNoJumping() {
  await renderApp(await createTestContext(exercises));
  await pressButtons(/What the dice can roll/);
  await pressControl('switch', 'No jumping');
}

async function hideBurpee() {
  const context = await createTestContext(exercises);
  context.services.random.queueValues(0);
  await renderApp(context);
  await pressButtons('Tap to roll', 'More options', /Don't roll this again/);
}

it('rolls only the exercises that the saved filter allows', async () => {
  await selectNoJumping();

  await pressButtons('Use this 1 move', 'Endless', 'Done');

  expect(getButton('Undo Crunch')).toBeOnTheScreen();
  expect(screen.getByRole('heading', { name: 'Crunch' })).toBeOnTheScreen();
});

it('summarizes the saved filter on Home', async () => {
  await selectNoJumping();

  await pressButtons('Use this 1 move');

  expect(screen.getByText('No jumping · 1 move')).toBeOnTheScreen();
});

it('cannot save a filter that leaves no exercise', async () => {
  await selectNoJumping();

  await pressControl('switch', 'Standing only');

  expect(getButton('No moves match these choices')).toBeDisabled();
});

it('drops the changes when the sheet is dismissed', async () => {
  await selectNoJumping();

  await fireEvent(screen.getByTestId('sheet'), 'accessibilityEscape');
  await pressButtons(/What the dice can roll/);

  expect(getButton('Use these 2 moves')).toBeOnTheScreen();
});

it('replaces a hidden exercise without using a reroll', async () => {
  await hideBurpee();

  expect(screen.getByRole('heading', { name: 'Crunch' })).toBeOnTheScreen();
  expect(getButton('Reroll · 3 left')).toBeEnabled();
});

it('restores a hidden exercise from Settings', async () => {
  await hideBurpee();
  await pressButtons('Back', 'Settings', 'What the dice can roll', /Hidden exercises/);

  await pressButtons('Restore Burpee', 'Back');

  expect(getButton('Use these 2 moves')).toBeOnTheScreen();
});

it('marks an exercise of a set that conflicts with the filter', async () => {
  const context = await createTestContext();
  updateSettings(context, { diceFilter: { ...DEFAULT_DICE_FILTER, restrictions: ['noKneeLoad'] } });
  await renderApp(context);

  await pressButtons('Sets', /Morning Wake-up/);

  expect(getButton(/Squat/)).toHaveTextContent(/Loads the knees/);
});
