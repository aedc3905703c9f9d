import { buildExercises } from '@test/builders';

import { drawExercise } from './drawExercise';

const recentIds = { lastShownId: 'move-1', lastCompletedId: 'move-2' };

it('excludes the last shown and the last completed exercise', () => {
  expect(drawExercise(buildExercises(3), recentIds, () => 0)?.id).toBe('move-3');
});

it('excludes only the last shown exercise from a pool of 2', () => {
  expect(drawExercise(buildExercises(2), recentIds, () => 0)?.id).toBe('move-2');
});

it('repeats the exercise of a pool of 1', () => {
  expect(drawExercise(buildExercises(1), recentIds, () => 0)?.id).toBe('move-1');
});
