import { bundledPacks, catalogSets } from '@pipstep/catalog';

import { getExercisesByIds } from '@/domain/exercises/catalog';
import { buildExercise, buildExercises, buildFreeCatalog } from '@test/builders';

import { estimateMinutes } from './estimateMinutes';

const catalog = buildFreeCatalog(bundledPacks.flatMap(pack => pack.exercises));

it('counts 3 s for each rep of the mean roll and 10 s for each exercise', () => {
  expect(estimateMinutes(buildExercises(60, { base: 8, step: 2 }), 1)).toBe(49);
});

it('rounds up to a whole minute', () => {
  expect(estimateMinutes([buildExercise({ kind: 'timed', base: 55, step: 0 })], 1)).toBe(2);
});

it('applies the rep scale', () => {
  expect(estimateMinutes([buildExercise({ kind: 'timed', base: 55, step: 0 })], 0.7)).toBe(1);
});

describe.each([
  ['curated', 5, 15],
  ['joy', 2, 5],
])('%s sets take %i to %i minutes', (origin, minimum, maximum) => {
  it.each(catalogSets.filter(set => set.origin === origin))('$name', set => {
    const minutes = estimateMinutes(getExercisesByIds(catalog, set.exerciseIds), 1);

    expect(minutes).toBeGreaterThanOrEqual(minimum);
    expect(minutes).toBeLessThanOrEqual(maximum);
  });
});
