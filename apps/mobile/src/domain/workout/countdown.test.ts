import { buildExercise, buildTimedTurn } from '@test/builders';

import {
  getCountdownPhase,
  getLoggedAmount,
  getRemainingMs,
  pauseCountdown,
  startCountdown,
} from './countdown';
import { listCountdownCues } from './countdownCues';

// The lead-in ends at 3 s and the countdown at 48 s.
const runningTurn = startCountdown(buildTimedTurn({ amount: 45 }), 0, 3000);

it.each([
  [2999, 'leadIn'],
  [3000, 'running'],
  [47_999, 'running'],
  [48_000, 'ended'],
])('is at %i ms in the phase %s', (now, expectedPhase) => {
  expect(getCountdownPhase(runningTurn, now)).toBe(expectedPhase);
});

it('computes the remaining time from the deadline', () => {
  expect(getRemainingMs(runningTurn, 33_000)).toBe(15_000);
});

it('holds the remaining time while paused', () => {
  expect(getRemainingMs(pauseCountdown(runningTurn, 13_000), 500_000)).toBe(35_000);
});

it('resumes from the paused time', () => {
  const resumedTurn = startCountdown(pauseCountdown(runningTurn, 13_000), 100_000, 3000);

  expect(resumedTurn.countdown).toEqual({ status: 'running', startsAt: 103_000, endsAt: 138_000 });
});

it('returns to ready when paused in the first lead-in', () => {
  expect(pauseCountdown(runningTurn, 1000).countdown).toEqual({ status: 'ready' });
});

describe('getLoggedAmount', () => {
  it('is the full amount when the countdown never started', () => {
    expect(getLoggedAmount(buildTimedTurn({ amount: 45 }), 10_000)).toBe(45);
  });

  it('is the full amount after the countdown ended', () => {
    expect(getLoggedAmount(runningTurn, 90_000)).toBe(45);
  });

  it('rounds the elapsed seconds down to a multiple of 5', () => {
    expect(getLoggedAmount(runningTurn, 17_900)).toBe(10);
  });

  it('is at least 5 seconds', () => {
    expect(getLoggedAmount(runningTurn, 4000)).toBe(5);
  });
});

describe('listCountdownCues', () => {
  const exercise = buildExercise({ kind: 'timed', isUnilateral: true });
  const unilateralTurn = startCountdown(buildTimedTurn({ exercise, amount: 40 }), 0, 3000);

  it('ticks 3, 2 and 1 seconds before the start and the end', () => {
    const ticks = listCountdownCues(runningTurn).filter(cue => cue.type === 'countdownTick');

    expect(ticks.map(cue => cue.time)).toEqual([0, 1000, 2000, 45_000, 46_000, 47_000]);
  });

  it('cues the side switch halfway through a one-sided exercise', () => {
    expect(listCountdownCues(unilateralTurn)).toContainEqual({ type: 'switchSide', time: 23_000 });
  });

  it('omits the side switch when resumed after the midpoint', () => {
    const resumedTurn = startCountdown(pauseCountdown(unilateralTurn, 24_000), 60_000, 3000);

    expect(listCountdownCues(resumedTurn).map(cue => cue.type)).not.toContain('switchSide');
  });
});
