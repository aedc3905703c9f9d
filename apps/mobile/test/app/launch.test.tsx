import { screen } from '@testing-library/react-native';

import { findActiveWorkout } from '@/data/activeWorkoutQueries';
import { buildExercises } from '@test/builders';
import {
  DAY_MS,
  getButton,
  MINUTE_MS,
  pressButtons,
  renderApp,
  restartApp,
  suspendApp,
} from '@test/renderApp';
import { createTestContext, getTurn, seedWorkout } from '@test/testContext';

describe('with a workout in progress', () => {
  async function startEndlessWorkout() {
    const context = await createTestContext(buildExercises(5));
    await renderApp(context);
    await pressButtons('Endless', 'Done');
    return context;
  }

  it('resumes the same exercise, amount and reroll count after a restart', async () => {
    const context = await startEndlessWorkout();
    await pressButtons('Reroll · 3 left');
    const { exercise, amount } = getTurn(findActiveWorkout(context.database));

    await restartApp(context, MINUTE_MS);
    await pressButtons('Resume');

    expect(screen.getByRole('heading', { name: exercise.name })).toBeOnTheScreen();
    expect(screen.getByLabelText(`${amount} reps`)).toBeOnTheScreen();
    expect(getButton('Reroll · 2 left')).toBeEnabled();
  });

  it('opens Summary when Finish is chosen after a restart', async () => {
    await restartApp(await startEndlessWorkout(), MINUTE_MS);

    await pressButtons('Finish');

    expect(screen.getByText('Nicely done')).toBeOnTheScreen();
  });

  it('offers Resume on Home after Back', async () => {
    await startEndlessWorkout();

    await pressButtons('Back');

    expect(getButton('Resume workout')).toBeOnTheScreen();
  });

  it('asks to resume or finish before starting another workout', async () => {
    await startEndlessWorkout();

    await pressButtons('Back', 'Endless');

    expect(screen.getByText('Resume or finish')).toBeOnTheScreen();
  });

  it('hides Home from screen readers while the prompt is open', async () => {
    await restartApp(await startEndlessWorkout(), MINUTE_MS);

    expect(screen.queryByText('Ready to move?')).toBeNull();
    expect(screen.getByText('Ready to move?', { includeHiddenElements: true })).toBeOnTheScreen();
  });

  it('shows the saved workout at a launch after more than 2 hours', async () => {
    await restartApp(await startEndlessWorkout(), 121 * MINUTE_MS);

    expect(screen.getByText('We saved your last workout')).toBeOnTheScreen();
  });

  it('shows the saved workout only once', async () => {
    const context = await startEndlessWorkout();
    await restartApp(context, 121 * MINUTE_MS);

    await restartApp(context);

    expect(getButton('Tap to roll')).toBeOnTheScreen();
  });

  it('shows the saved workout on foregrounding after more than 2 hours', async () => {
    await suspendApp(await startEndlessWorkout(), 121 * MINUTE_MS);

    expect(screen.getByText('We saved your last workout')).toBeOnTheScreen();
  });
});

it("refreshes Home's date on foregrounding", async () => {
  const context = await createTestContext();
  await renderApp(context);

  await suspendApp(context, DAY_MS);

  expect(screen.getByText('Saturday 9 January')).toBeOnTheScreen();
});

describe('when the database fails to open once', () => {
  beforeEach(async () => {
    const context = await createTestContext();
    seedWorkout(context);
    jest.spyOn(context.services, 'openSqliteConnection').mockRejectedValueOnce(new Error('I/O'));
    await renderApp(context);
  });

  it('shows the failure screen', () => {
    expect(screen.getByText("Pipstep couldn't open your data")).toBeOnTheScreen();
  });

  it('opens with its data intact on Retry', async () => {
    await pressButtons('Retry');

    expect(screen.getByText('30 / 100 XP')).toBeOnTheScreen();
  });
});

describe('when a screen throws while rendering', () => {
  const renderError = new Error('simulated render failure');

  async function openFailingScreen() {
    const context = await createTestContext();
    context.services.TimePicker = () => {
      throw renderError;
    };
    await renderApp(context);
    // React logs each error that a boundary catches.
    const consoleSpy = jest.spyOn(console, 'error').mockImplementation();
    await pressButtons('Settings');
    consoleSpy.mockRestore();
    return context;
  }

  it('reports the error', async () => {
    const context = await openFailingScreen();

    expect(context.services.crashReporter.errors).toEqual([renderError]);
  });

  it('returns to Home on Retry', async () => {
    await openFailingScreen();

    await pressButtons('Retry');

    expect(getButton('Tap to roll')).toBeOnTheScreen();
  });
});
