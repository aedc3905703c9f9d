import { bundledPacks, catalogSets } from '../src';
import { catalogSetSchema } from '../src/schema';
import { findDuplicates } from './findDuplicates';

const bundledExercises = bundledPacks.flatMap(pack => pack.exercises);
const curatedSets = catalogSets.filter(set => set.origin === 'curated');
const joySets = catalogSets.filter(set => set.origin === 'joy');

function getSetExercises(setName: string) {
  const set = catalogSets.find(({ name }) => name === setName);
  if (!set) {
    throw new Error(`setName must be the name of a catalog set, got ${setName}`);
  }
  return set.exerciseIds.flatMap(id => bundledExercises.filter(exercise => exercise.id === id));
}

describe('catalog sets', () => {
  it.each(['id', 'name', 'description'] as const)('have unique %s values', field => {
    expect(findDuplicates(catalogSets.map(set => set[field]))).toEqual([]);
  });

  it('reference only bundled exercises', () => {
    const bundledIds = new Set(bundledExercises.map(exercise => exercise.id));
    const referencedIds = catalogSets.flatMap(set => set.exerciseIds);

    expect(referencedIds.filter(id => !bundledIds.has(id))).toEqual([]);
  });

  it('contain only free exercises when the set is free', () => {
    const freeSets = catalogSets.filter(set => !set.premium);
    const exercises = freeSets.flatMap(set => getSetExercises(set.name));

    expect(exercises.filter(exercise => exercise.premium)).toEqual([]);
  });

  it('start with a warm-up exercise of difficulty 1', () => {
    const invalidSets = catalogSets.filter(set => getSetExercises(set.name)[0]?.difficulty !== 1);

    expect(invalidSets).toEqual([]);
  });
});

describe('curated sets', () => {
  it('number at least 14', () => {
    expect(curatedSets.length).toBeGreaterThanOrEqual(14);
  });

  it('include at least 8 free sets', () => {
    expect(curatedSets.filter(set => !set.premium).length).toBeGreaterThanOrEqual(8);
  });
});

describe.each([
  'Morning Wake-up',
  'Strong Back',
  'First Steps',
  'Standing Mobility',
  'Better Balance',
  'Quiet Workout',
  'Evening Wind-down',
])('low-impact set %s', setName => {
  const exercises = getSetExercises(setName);

  it('has no jumping', () => {
    expect(exercises.filter(exercise => exercise.hasJumping)).toEqual([]);
  });

  it('changes posture to floor at most once', () => {
    const floorTransitions = exercises.filter(
      ({ posture }, index) => posture === 'floor' && exercises[index - 1]?.posture !== 'floor',
    );

    expect(floorTransitions.length).toBeLessThanOrEqual(1);
  });
});

describe('Standing Mobility', () => {
  it('has no floor exercise', () => {
    const exercises = getSetExercises('Standing Mobility');

    expect(exercises.filter(exercise => exercise.posture === 'floor')).toEqual([]);
  });
});

describe('Joy sets', () => {
  it('number at least 8', () => {
    expect(joySets.length).toBeGreaterThanOrEqual(8);
  });

  it('are all free', () => {
    expect(joySets.filter(set => set.premium)).toEqual([]);
  });
});

describe('catalogSetSchema', () => {
  it.each([
    ['id', 'morning'],
    ['name', 'a'.repeat(41)],
    ['origin', 'user'],
    ['exerciseIds', []],
    ['createdAt', '8 January'],
    ['icon', 'unknown-icon'],
    ['description', 'a'.repeat(61)],
  ])('rejects %s = %j', (field, value) => {
    expect(catalogSetSchema.safeParse({ ...catalogSets[0], [field]: value }).success).toBe(false);
  });
});
