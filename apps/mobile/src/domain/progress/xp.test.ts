import { buildEntry } from '@test/builders';

import { calculateEntryXp, calculateWorkoutXp } from './xp';

it('gives 1 XP for each rep', () => {
  expect(calculateEntryXp(buildEntry({ kind: 'reps', amount: 14 }))).toBe(14);
});

it('gives 1 XP for each 5 seconds', () => {
  expect(calculateEntryXp(buildEntry({ kind: 'timed', amount: 45 }))).toBe(9);
});

it('adds 20 XP to a finished workout', () => {
  expect(calculateWorkoutXp([buildEntry({ amount: 10 })], 'finished')).toBe(30);
});

it('adds no bonus to an abandoned workout', () => {
  expect(calculateWorkoutXp([buildEntry({ amount: 10 })], 'abandoned')).toBe(10);
});
