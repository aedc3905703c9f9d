import { buildExercise } from '@test/builders';

import { DEFAULT_DICE_FILTER, findFilterConflict } from './diceFilter';

it('allows every exercise by default', () => {
  const exercise = buildExercise({ hasJumping: true, posture: 'floor', difficulty: 3 });

  expect(findFilterConflict(exercise, DEFAULT_DICE_FILTER)).toBeNull();
});

it.each([
  ['noJumping', { hasJumping: true }],
  ['standingOnly', { posture: 'floor' }],
  ['noKneeLoad', { hasKneeLoad: true }],
  ['noWristLoad', { hasWristLoad: true }],
] as const)('reports %s for an exercise with %j', (restriction, fields) => {
  const filter = { ...DEFAULT_DICE_FILTER, restrictions: [restriction] };

  expect(findFilterConflict(buildExercise(fields), filter)).toBe(restriction);
});

it('reports a difficulty that is not selected', () => {
  const exercise = buildExercise({ difficulty: 3 });

  expect(findFilterConflict(exercise, { ...DEFAULT_DICE_FILTER, difficulties: [1, 2] })).toBe(
    'difficulty',
  );
});

it('reports a hidden exercise', () => {
  const filter = { ...DEFAULT_DICE_FILTER, hiddenExerciseIds: ['squat'] };

  expect(findFilterConflict(buildExercise({ id: 'squat' }), filter)).toBe('hidden');
});
