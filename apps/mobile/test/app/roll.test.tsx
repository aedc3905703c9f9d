import { fireEvent, screen } from '@testing-library/react-native';
import { AccessibilityInfo } from 'react-native';

import { updateSettings } from '@/application/settings/updateSettings';
import { buildExercise } from '@test/builders';
import { wakeLocks } from '@test/mocks/expoKeepAwake';
import {
  advanceTime,
  getButton,
  MINUTE_MS,
  pressButtons,
  queryButton,
  renderApp,
  suspendApp,
} from '@test/renderApp';
import { createTestContext, failInserts } from '@test/testContext';

const exercises = [buildExercise({ name: 'Squat', base: 14, step: 0 })];

async function openRoll(startButton = 'Tap to roll') {
  const context = await createTestContext(exercises);
  await renderApp(context);
  await pressButtons(startButton);
  return context;
}

async function doubleTap(firstButton: string, secondButton: string) {
  await fireEvent.press(getButton(firstButton));
  await advanceTime(150);
  await pressButtons(secondButton);
}

it('hides the result while the dice roll', async () => {
  await renderApp(await createTestContext(exercises));

  await fireEvent.press(getButton('Tap to roll'));

  expect(screen.getByText('Rolling…')).toBeOnTheScreen();
  expect(screen.queryByText('Squat')).toBeNull();
});

it('plays a sound and a haptic for a roll', async () => {
  const { services } = await openRoll();

  expect(services.sound.playedSounds).toEqual(['roll']);
  expect(services.haptics.playedPatterns).toEqual(['impact']);
});

it('plays no sound when Sound is off', async () => {
  const context = await createTestContext(exercises);
  updateSettings(context, { isSoundOn: false });
  await renderApp(context);

  await pressButtons('Tap to roll', 'Done', 'Finish');

  expect(context.services.sound.playedSounds).toEqual([]);
});

it('announces the result to screen readers', async () => {
  const announce = jest.spyOn(AccessibilityInfo, 'announceForAccessibility').mockClear();

  await openRoll();

  expect(announce).toHaveBeenCalledWith('Squat, 14 reps');
});

it('says that a one-sided amount covers both sides', async () => {
  await renderApp(
    await createTestContext([buildExercise({ base: 14, step: 0, isUnilateral: true })]),
  );

  await pressButtons('Tap to roll');

  expect(screen.getByText('Total for both sides, 7 each')).toBeOnTheScreen();
});

it('adds a second roll to the same workout with Roll again', async () => {
  await openRoll();

  await pressButtons('Done', 'Roll again', 'Done', 'Finish');

  expect(screen.getByLabelText('2 exercises')).toBeOnTheScreen();
});

it('logs once for a double tap on Done in endless mode', async () => {
  await openRoll('Endless');

  await doubleTap('Done', 'Done');
  await pressButtons('Finish');

  expect(screen.getByLabelText('1 exercise')).toBeOnTheScreen();
});

it('does not roll again for a double tap on Done in single mode', async () => {
  await openRoll();

  await doubleTap('Done', 'Roll again');

  expect(screen.getByText('Logged!')).toBeOnTheScreen();
});

it('uses one reroll for a double tap on Reroll', async () => {
  await openRoll();

  await doubleTap('Reroll · 3 left', 'Reroll · 2 left');

  expect(getButton('Reroll · 2 left')).toBeEnabled();
});

it('stays on the prompt for a double tap on Skip', async () => {
  await openRoll();

  await doubleTap('Skip', 'Finish');

  expect(screen.getByText('Skipped')).toBeOnTheScreen();
});

it('stays on Summary for a double tap on Finish', async () => {
  await openRoll();
  await pressButtons('Done');

  await doubleTap('Finish', 'Home');

  expect(screen.getByText('Nicely done')).toBeOnTheScreen();
});

it('shows an error and keeps the exercise when Done cannot be saved', async () => {
  failInserts(await openRoll(), 'entries');

  await pressButtons('Done');

  expect(screen.getByText("That couldn't be saved. Please try again.")).toBeOnTheScreen();
  expect(screen.getByRole('heading', { name: 'Squat' })).toBeOnTheScreen();
});

it('shows the elapsed time and total reps in the endless header', async () => {
  await openRoll('Endless');

  await pressButtons('Done', 'Done');

  expect(screen.getByText('0:03')).toBeOnTheScreen();
  expect(screen.getByText(/· 28 reps/)).toBeOnTheScreen();
});

it('stops the endless clock 3 minutes after the last action', async () => {
  await suspendApp(await openRoll('Endless'), 10 * MINUTE_MS);

  expect(screen.getByText('3:00')).toBeOnTheScreen();
});

describe('the wake lock', () => {
  it('is held while Roll is focused', async () => {
    await openRoll();

    expect(wakeLocks.size).toBe(1);
  });

  it('is released after 3 minutes without an action', async () => {
    await suspendApp(await openRoll(), 3 * MINUTE_MS);

    expect(wakeLocks.size).toBe(0);
  });

  it('is released while another screen covers Roll', async () => {
    await openRoll();

    await pressButtons('More options', 'About this exercise');

    expect(wakeLocks.size).toBe(0);
  });
});

describe('adjusting and undoing', () => {
  it('logs 9 reps and 9 XP when 14 is lowered to 9', async () => {
    await openRoll();

    await pressButtons(...Array<string>(5).fill('One rep fewer'), 'Done');

    expect(screen.getByLabelText('9 reps')).toBeOnTheScreen();
    expect(screen.getByLabelText('9 XP')).toBeOnTheScreen();
  });

  it('raises the reps with the plus button', async () => {
    await openRoll();

    await pressButtons('One rep more');

    expect(screen.getByLabelText('15 reps')).toBeOnTheScreen();
  });

  it('returns to the exercise when Done is undone in single mode', async () => {
    await openRoll();

    await pressButtons('Done', 'Undo 14 reps');

    expect(screen.getByRole('heading', { name: 'Squat' })).toBeOnTheScreen();
  });

  it('removes the reps when Done is undone in endless mode', async () => {
    await openRoll('Endless');

    await pressButtons('Done', 'Undo Squat');

    expect(screen.getByText(/· 0 reps/)).toBeOnTheScreen();
  });

  it('offers no undo after the next action', async () => {
    await openRoll('Endless');

    await pressButtons('Done', 'Skip');

    expect(queryButton('Undo Squat')).toBeNull();
  });
});
