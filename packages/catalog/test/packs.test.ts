import { bundledPacks, CATEGORIES, DIFFICULTIES, EXERCISE_KINDS } from '../src';
import { findDuplicates } from './findDuplicates';
import { allPacks, packFiles } from './packFiles';

const bundledExercises = bundledPacks.flatMap(pack => pack.exercises);
const freeExercises = bundledExercises.filter(exercise => !exercise.premium);

describe('pack versions', () => {
  it('are unique across all packs', () => {
    expect(findDuplicates(allPacks.map(pack => pack.version))).toEqual([]);
  });
});

describe.each(packFiles)('$fileName', ({ fileName, pack }) => {
  it('is named after the pack id', () => {
    expect(fileName).toBe(`${pack.id}.json`);
  });

  it('lists the mediaId of each exercise in mediaIds', () => {
    expect(pack.mediaIds).toEqual(pack.exercises.map(exercise => exercise.mediaId));
  });

  it('gives every exercise the premium value of the pack', () => {
    expect(pack.exercises.filter(exercise => exercise.premium !== pack.premium)).toEqual([]);
  });
});

describe('bundled packs', () => {
  it('are essentials and next-level', () => {
    expect(bundledPacks.map(pack => pack.id)).toEqual(['essentials', 'next-level']);
  });

  it('contain 60 free exercises', () => {
    expect(freeExercises).toHaveLength(60);
  });

  it('contain 36 premium exercises', () => {
    expect(bundledExercises.filter(exercise => exercise.premium)).toHaveLength(36);
  });

  it.each(CATEGORIES)('contain 24 exercises in %s', category => {
    expect(bundledExercises.filter(exercise => exercise.category === category)).toHaveLength(24);
  });

  it.each(['pistol-squat', 'archer-push-up'])('contain the advanced exercise %s', id => {
    expect(bundledExercises).toContainEqual(expect.objectContaining({ id, difficulty: 3 }));
  });
});

describe('free bundled exercises', () => {
  const lowImpactExercises = freeExercises.filter(
    ({ posture, hasJumping, hasKneeLoad, hasWristLoad }) =>
      posture === 'standing' && !hasJumping && !hasKneeLoad && !hasWristLoad,
  );

  it('include squat with base 8 and step 2', () => {
    expect(freeExercises.find(({ id }) => id === 'squat')).toMatchObject({ base: 8, step: 2 });
  });

  it.each(CATEGORIES)('include 15 in %s', category => {
    expect(freeExercises.filter(exercise => exercise.category === category)).toHaveLength(15);
  });

  it.each(CATEGORIES)('include both kinds in %s', category => {
    const exercises = freeExercises.filter(exercise => exercise.category === category);

    expect(new Set(exercises.map(({ kind }) => kind))).toEqual(new Set(EXERCISE_KINDS));
  });

  it.each(DIFFICULTIES)('include difficulty %i', difficulty => {
    expect(freeExercises.map(exercise => exercise.difficulty)).toContain(difficulty);
  });

  it('include at least 16 that are standing with no jumping, knee load or wrist load', () => {
    expect(lowImpactExercises.length).toBeGreaterThanOrEqual(16);
  });

  it.each(CATEGORIES)('include a standing low-impact exercise in %s', category => {
    expect(lowImpactExercises.map(exercise => exercise.category)).toContain(category);
  });
});

describe.each([
  { id: 'desk-relief', premium: false },
  { id: 'advanced-calisthenics', premium: true },
])('server-only pack $id', ({ id, premium }) => {
  const pack = allPacks.find(candidate => candidate.id === id);

  it('contains 12 exercises', () => {
    expect(pack?.exercises).toHaveLength(12);
  });

  it(`has premium = ${premium}`, () => {
    expect(pack?.premium).toBe(premium);
  });
});
