import { buildEntry, buildRollInputs, buildTimedTurn } from '@test/builders';

import { recordAction } from './activeTime';
import { startCountdown } from './countdown';
import { createWorkout } from './createWorkout';
import { buildAbandonedWorkout, buildFinishedWorkout } from './endedWorkout';
import { updateCursor } from './nextTurn';

const MINUTE = 60_000;
const workout = createWorkout({ mode: 'endless' }, buildRollInputs({ now: 0 }));
const timedWorkout = updateCursor(workout, {
  stage: startCountdown(buildTimedTurn({ amount: 45 }), 0, 0),
});

it('counts the time from the last action to Finish', () => {
  expect(buildFinishedWorkout(recordAction(workout, MINUTE), 90_000).durationSec).toBe(90);
});

it('caps the time between two actions at 3 minutes', () => {
  expect(recordAction(workout, 20 * MINUTE).durationMs).toBe(180_000);
});

it('adds nothing for a Finish 90 minutes after the last action', () => {
  const fourMinuteWorkout = recordAction(recordAction(workout, 2 * MINUTE), 4 * MINUTE);

  expect(buildFinishedWorkout(fourMinuteWorkout, 94 * MINUTE).durationSec).toBe(240);
});

it('subtracts nothing when the clock is set back', () => {
  expect(buildFinishedWorkout(recordAction(workout, MINUTE), 0).durationSec).toBe(60);
});

it('logs the exercise on screen when its countdown has ended', () => {
  expect(buildFinishedWorkout(timedWorkout, 45_000).entries).toMatchObject([{ amount: 45 }]);
});

it('does not log the exercise on screen while its countdown runs', () => {
  expect(buildFinishedWorkout(timedWorkout, 44_000).entries).toEqual([]);
});

it('ends an abandoned workout at its last entry', () => {
  const entries = [buildEntry({ completedAt: 1000 }), buildEntry({ completedAt: 2000 })];

  expect(buildAbandonedWorkout({ ...workout, entries }).endedAt).toBe(2000);
});

it('records no more time for an abandoned workout than passed until its last entry', () => {
  const entries = [buildEntry({ completedAt: 44_000 })];

  expect(
    buildAbandonedWorkout(recordAction({ ...workout, entries }, 60 * MINUTE)).durationSec,
  ).toBe(44);
});
