import type { Exercise } from '../src';
import { findDuplicates } from './findDuplicates';
import { allExercises } from './packFiles';

const MEAN_ROLL = 3.5;
const SECONDS_PER_REP = 3;

function findInvalidIds(exercises: Exercise[], isValid: (exercise: Exercise) => boolean) {
  return exercises.filter(exercise => !isValid(exercise)).map(exercise => exercise.id);
}

function areAmountsDivisible({ base, step }: Exercise, divisor: number) {
  return base % divisor === 0 && step % divisor === 0;
}

function calculateMeanSeconds({ base, step, kind }: Exercise) {
  const meanAmount = base + (MEAN_ROLL - 1) * step;
  return kind === 'reps' ? meanAmount * SECONDS_PER_REP : meanAmount;
}

describe('exercises of all packs', () => {
  it.each(['id', 'name', 'instructions', 'mediaId'] as const)('have unique %s values', field => {
    expect(findDuplicates(allExercises.map(exercise => exercise[field]))).toEqual([]);
  });

  it('have kebab-case ids', () => {
    expect(findInvalidIds(allExercises, ({ id }) => /^[a-z\d]+(-[a-z\d]+)*$/.test(id))).toEqual([]);
  });

  it('have a mediaId of the form <id>-v<number>', () => {
    const isValid = ({ id, mediaId }: Exercise) => new RegExp(`^${id}-v\\d+$`).test(mediaId);

    expect(findInvalidIds(allExercises, isValid)).toEqual([]);
  });
});

describe('names', () => {
  it('have at most 24 characters', () => {
    expect(findInvalidIds(allExercises, ({ name }) => name.length <= 24)).toEqual([]);
  });

  it('are in sentence case', () => {
    const isValid = ({ name }: Exercise) => /^[A-Z]/.test(name) && !/[ -][A-Z][a-z]/.test(name);

    expect(findInvalidIds(allExercises, isValid)).toEqual([]);
  });
});

describe('instructions', () => {
  it('have at most 130 characters', () => {
    const isValid = ({ instructions }: Exercise) => instructions.length <= 130;

    expect(findInvalidIds(allExercises, isValid)).toEqual([]);
  });

  it('have two or three sentences', () => {
    const isValid = ({ instructions }: Exercise) => /^([^.]+\.){2,3}$/.test(instructions);

    expect(findInvalidIds(allExercises, isValid)).toEqual([]);
  });

  it('mention no equipment', () => {
    const isValid = ({ instructions }: Exercise) =>
      !/\b(band|bar|bench|chair|dumbbell|rope|table|towel)s?\b/i.test(instructions);

    expect(findInvalidIds(allExercises, isValid)).toEqual([]);
  });
});

describe('amounts at the normal scale', () => {
  const repsExercises = allExercises.filter(exercise => exercise.kind === 'reps');
  const timedExercises = allExercises.filter(exercise => exercise.kind === 'timed');

  it('average at least 20 s of work', () => {
    const isValid = (exercise: Exercise) => calculateMeanSeconds(exercise) >= 20;

    expect(findInvalidIds(allExercises, isValid)).toEqual([]);
  });

  it('average at most 60 s of work', () => {
    const isValid = (exercise: Exercise) => calculateMeanSeconds(exercise) <= 60;

    expect(findInvalidIds(allExercises, isValid)).toEqual([]);
  });

  it('increase with the roll', () => {
    expect(findInvalidIds(allExercises, ({ step }) => step > 0)).toEqual([]);
  });

  it('are multiples of 5 s for timed exercises', () => {
    expect(findInvalidIds(timedExercises, exercise => areAmountsDivisible(exercise, 5))).toEqual(
      [],
    );
  });

  it('split evenly for unilateral exercises', () => {
    const exercises = allExercises.filter(exercise => exercise.isUnilateral);

    expect(findInvalidIds(exercises, exercise => areAmountsDivisible(exercise, 2))).toEqual([]);
  });

  it('are even when the instructions count alternating sides', () => {
    const exercises = repsExercises.filter(({ instructions }) =>
      /counts as one/.test(instructions),
    );

    expect(findInvalidIds(exercises, exercise => areAmountsDivisible(exercise, 2))).toEqual([]);
  });
});
