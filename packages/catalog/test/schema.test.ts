import { packSchema } from '../src';

function buildExercise(overrides = {}) {
  return {
    id: 'squat',
    name: 'Squat',
    category: 'legsGlutes',
    difficulty: 1,
    kind: 'reps',
    base: 8,
    step: 2,
    instructions: 'Sit back. Stand tall.',
    mediaId: 'squat-v1',
    packId: 'sample',
    premium: false,
    posture: 'standing',
    hasJumping: false,
    hasKneeLoad: true,
    hasWristLoad: false,
    isUnilateral: false,
    ...overrides,
  };
}

function buildExercises(exerciseCount: number) {
  return Array.from({ length: exerciseCount }, (_, index) => buildExercise({ id: `id-${index}` }));
}

function buildPack(overrides = {}) {
  return {
    id: 'sample',
    name: 'Sample',
    version: 1,
    premium: false,
    exercises: [buildExercise()],
    mediaIds: ['squat-v1'],
    ...overrides,
  };
}

function getErrorPaths(pack: unknown) {
  const issues = packSchema.safeParse(pack).error?.issues ?? [];
  return issues.map(issue => issue.path.join('.'));
}

describe('pack fields', () => {
  it('returns a valid pack unchanged', () => {
    expect(packSchema.parse(buildPack())).toEqual(buildPack());
  });

  it('strips unknown fields', () => {
    expect(packSchema.parse(buildPack({ author: 'Pipstep' }))).toEqual(buildPack());
  });

  it('accepts version 2147483647', () => {
    expect(getErrorPaths(buildPack({ version: 2_147_483_647 }))).toEqual([]);
  });

  it.each([
    ['id', 'two words'],
    ['name', ''],
    ['name', 'a'.repeat(61)],
    ['version', 0],
    ['version', 1.5],
    ['version', 2_147_483_648],
    ['premium', 'false'],
    ['exercises', []],
    ['exercises', null],
    ['mediaIds', undefined],
  ])('rejects %s = %j', (field, value) => {
    expect(getErrorPaths(buildPack({ [field]: value }))).toContain(field);
  });

  it('rejects a value that is not an object', () => {
    expect(packSchema.safeParse(null).success).toBe(false);
  });

  it('rejects a path separator in mediaIds', () => {
    expect(getErrorPaths(buildPack({ mediaIds: ['clips/squat'] }))).toEqual(['mediaIds.0']);
  });

  it('accepts 500 exercises', () => {
    expect(getErrorPaths(buildPack({ exercises: buildExercises(500) }))).toEqual([]);
  });

  it('rejects 501 exercises', () => {
    expect(getErrorPaths(buildPack({ exercises: buildExercises(501) }))).toEqual(['exercises']);
  });

  it('rejects an exercise that is not an object', () => {
    expect(getErrorPaths(buildPack({ exercises: [null] }))).toEqual(['exercises.0']);
  });

  it('rejects duplicate exercise ids', () => {
    const exercises = [buildExercise(), buildExercise()];

    expect(getErrorPaths(buildPack({ exercises }))).toEqual(['exercises']);
  });

  it('rejects an exercise whose packId differs from the pack id', () => {
    const exercises = [buildExercise({ packId: 'other' })];

    expect(getErrorPaths(buildPack({ exercises }))).toEqual(['exercises']);
  });
});

describe('exercise fields', () => {
  it('strips unknown fields', () => {
    const exercises = [buildExercise({ tempo: 'slow' })];

    expect(packSchema.parse(buildPack({ exercises }))).toEqual(buildPack());
  });

  it.each([
    ['id', 'Az09_-'],
    ['id', 'a'.repeat(64)],
    ['name', 'a'.repeat(60)],
    ['base', 1],
    ['base', 600],
    ['step', 0],
    ['step', 120],
  ])('accepts %s = %j', (field, value) => {
    const exercises = [buildExercise({ [field]: value })];

    expect(getErrorPaths(buildPack({ exercises }))).toEqual([]);
  });

  it.each([
    ['id', ''],
    ['id', 'a'.repeat(65)],
    ['name', ''],
    ['name', 'a'.repeat(61)],
    ['category', 'swimming'],
    ['difficulty', 0],
    ['difficulty', 4],
    ['kind', 'distance'],
    ['base', 0],
    ['base', 1.5],
    ['base', 601],
    ['step', -1],
    ['step', 121],
    ['instructions', ''],
    ['mediaId', '../squat'],
    ['mediaId', 'squat\n'],
    ['posture', 'seated'],
    ['isUnilateral', undefined],
  ])('rejects %s = %j', (field, value) => {
    const exercises = [buildExercise({ [field]: value })];

    expect(getErrorPaths(buildPack({ exercises }))).toEqual([`exercises.0.${field}`]);
  });

  it('accepts instructions of 400 characters', () => {
    const exercises = [buildExercise({ instructions: 'a'.repeat(400) })];

    expect(getErrorPaths(buildPack({ exercises }))).toEqual([]);
  });

  it('rejects instructions of 401 characters', () => {
    const exercises = [buildExercise({ instructions: 'a'.repeat(401) })];

    expect(getErrorPaths(buildPack({ exercises }))).toEqual(['exercises.0.instructions']);
  });
});
