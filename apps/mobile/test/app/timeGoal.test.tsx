import { screen } from '@testing-library/react-native';

import { buildExercises } from '@test/builders';
import {
  getButton,
  MINUTE_MS,
  pressButtons,
  pressControl,
  renderApp,
  restartApp,
  suspendApp,
} from '@test/renderApp';
import { createTestContext } from '@test/testContext';

async function startWithGoal() {
  const context = await createTestContext(buildExercises(5));
  await renderApp(context);
  await pressButtons('Endless', /Set a time goal/);
  await pressControl('radio', '5 min');
  return context;
}

async function advancePastGoal() {
  const context = await startWithGoal();
  await suspendApp(context, 2.5 * MINUTE_MS);
  await pressButtons('Done');
  await suspendApp(context, 2.5 * MINUTE_MS);
}

it('remembers the goal for the next endless workout', async () => {
  const context = await startWithGoal();
  await pressButtons('Finish');

  await restartApp(context);
  await pressButtons('Endless');

  expect(screen.getByText('Goal: 5 min')).toBeOnTheScreen();
});

it('does not interrupt the current exercise at the goal', async () => {
  await advancePastGoal();

  expect(getButton('Done')).toBeEnabled();
});

it('offers Finish and Keep going after that exercise', async () => {
  await advancePastGoal();

  await pressButtons('Done');

  expect(getButton('Finish')).toBeOnTheScreen();
  expect(getButton('Keep going')).toBeOnTheScreen();
});

it('rolls the next exercise on Keep going', async () => {
  await advancePastGoal();

  await pressButtons('Done', 'Keep going');

  expect(screen.getByRole('heading', { name: /^Move/ })).toBeOnTheScreen();
});
