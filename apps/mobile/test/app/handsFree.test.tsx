import { fireEvent, screen } from '@testing-library/react-native';

import { findActiveWorkout } from '@/data/activeWorkoutQueries';
import { buildExercise } from '@test/builders';
import {
  advanceTime,
  getButton,
  pressButtons,
  pressControl,
  renderApp,
  setLifecycleState,
} from '@test/renderApp';
import { createTestContext } from '@test/testContext';

const exercises = [
  buildExercise({ name: 'Side plank', kind: 'timed', base: 10, step: 0, isUnilateral: true }),
];

/** The 3 s lead-in, the 10 s countdown and a margin. */
const COUNTDOWN_MS = 13_100;

async function startCountdown(switchName: string | null, startButton = 'Endless') {
  const context = await createTestContext(exercises);
  await renderApp(context);
  if (switchName) {
    await pressButtons('Settings');
    await pressControl('switch', switchName);
    await pressButtons('Back');
  }
  await pressButtons(startButton);
  await fireEvent.press(getButton('Start countdown'));
  return context;
}

describe('by default', () => {
  it('speaks nothing', async () => {
    const { services } = await startCountdown(null);

    await advanceTime(COUNTDOWN_MS);

    expect(services.speech.spokenTexts).toEqual([]);
  });

  it('waits for Done at the end of a countdown', async () => {
    await startCountdown(null);

    await advanceTime(COUNTDOWN_MS);

    expect(screen.getByText("Time's up!")).toBeOnTheScreen();
  });
});

it('speaks the exercise, the side switch and the end with "Say each exercise"', async () => {
  const { services } = await startCountdown('Say each exercise');

  await advanceTime(COUNTDOWN_MS);

  expect(services.speech.spokenTexts).toEqual([
    'Side plank, 10 seconds',
    'Switch sides',
    "Time's up",
  ]);
});

describe('"Continue automatically"', () => {
  it('logs a countdown that reached 0', async () => {
    const { database } = await startCountdown('Continue automatically');

    await advanceTime(COUNTDOWN_MS);

    expect(findActiveWorkout(database)?.entries).toMatchObject([{ amount: 10 }]);
  });

  it('starts the next countdown after a 10 s pause', async () => {
    await startCountdown('Continue automatically');
    await advanceTime(COUNTDOWN_MS);

    await advanceTime(2000);

    expect(screen.getByText('Get ready…')).toBeOnTheScreen();
    expect(screen.getByRole('timer')).toHaveTextContent('8');
  });

  it('does not reopen the menu when its advance is undone', async () => {
    await startCountdown('Continue automatically');
    await pressButtons('More options');
    await advanceTime(COUNTDOWN_MS);

    await pressButtons('Undo Side plank');

    expect(screen.queryByText('About this exercise')).toBeNull();
  });

  it('does not advance in the background', async () => {
    const context = await startCountdown('Continue automatically');

    await setLifecycleState(context, 'background');
    await advanceTime(COUNTDOWN_MS);

    expect(findActiveWorkout(context.database)?.entries).toEqual([]);
  });

  it('does not apply to a single roll', async () => {
    await startCountdown('Continue automatically', 'Tap to roll');

    await advanceTime(COUNTDOWN_MS);

    expect(screen.getByText("Time's up!")).toBeOnTheScreen();
  });
});
