import { fireEvent, screen } from '@testing-library/react-native';
import { AccessibilityInfo } from 'react-native';

import { buildExercise } from '@test/builders';
import {
  advanceTime,
  getButton,
  MINUTE_MS,
  pressButtons,
  renderApp,
  restartApp,
  suspendApp,
} from '@test/renderApp';
import { createTestContext } from '@test/testContext';

const plank = buildExercise({ name: 'Plank', kind: 'timed', base: 45, step: 0 });

/** Returns at `elapsedMs` after the end of the 3 s lead-in. */
async function runCountdown(elapsedMs: number, exercise = plank) {
  const context = await createTestContext([exercise]);
  await renderApp(context);
  await pressButtons('Tap to roll');
  await fireEvent.press(getButton('Start countdown'));
  await advanceTime(3000 + elapsedMs);
  return context;
}

it('counts down a lead-in before the exercise', async () => {
  await runCountdown(-2000);

  expect(screen.getByRole('timer')).toHaveTextContent('2');
  expect(screen.getByText('Get ready…')).toBeOnTheScreen();
});

it('has 15 s left after 10 s on screen and 20 s in the background', async () => {
  await suspendApp(await runCountdown(10_000), 20_000);

  expect(screen.getByRole('timer')).toHaveTextContent('0:15');
});

it('keeps a paused countdown across a restart', async () => {
  const context = await runCountdown(10_000);
  await pressButtons('Pause countdown');

  await restartApp(context, MINUTE_MS);
  await pressButtons('Resume');

  expect(screen.getByRole('timer')).toHaveTextContent('0:35');
});

it('logs the elapsed seconds that the Done button shows', async () => {
  await runCountdown(13_000);

  await pressButtons('Done · 10 s', 'Finish');

  expect(screen.getByLabelText('10 sec timed')).toBeOnTheScreen();
});

it('ends with a sound and a haptic', async () => {
  const { services } = await runCountdown(45_100);

  expect(services.sound.playedSounds.at(-1)).toBe('countdownEnd');
  expect(services.haptics.playedPatterns.at(-1)).toBe('success');
});

it('announces its end to screen readers', async () => {
  const announce = jest.spyOn(AccessibilityInfo, 'announceForAccessibility').mockClear();

  await runCountdown(45_100);

  expect(announce).toHaveBeenLastCalledWith("Time's up");
});

it('plays no stale sound when it ended in the background', async () => {
  const context = await runCountdown(40_000);
  const expectedSounds = [...context.services.sound.playedSounds];

  await suspendApp(context, MINUTE_MS);
  await advanceTime(10_000);

  expect(context.services.sound.playedSounds).toEqual(expectedSounds);
});

it('plays the end sound on time after a stay in the background', async () => {
  const context = await runCountdown(10_000);

  await suspendApp(context, 20_000);
  await advanceTime(15_100);

  expect(context.services.sound.playedSounds.at(-1)).toBe('countdownEnd');
});

it('shows the second side from the midpoint of a one-sided exercise', async () => {
  await runCountdown(20_000, { ...plank, base: 40, isUnilateral: true });

  expect(screen.getByText('Second side')).toBeOnTheScreen();
});
