import type { Exercise, Pack } from '@pipstep/catalog';

import { getDayKey } from '@/domain/calendar';
import { DEFAULT_DICE_FILTER } from '@/domain/dice/diceFilter';
import { buildCatalog, type Catalog } from '@/domain/exercises/catalog';
import type { UserSet } from '@/domain/sets/workoutSet';
import type { EndedWorkout } from '@/domain/workout/endedWorkout';
import type { RollInputs } from '@/domain/workout/nextTurn';
import type { Entry, Turn } from '@/domain/workout/types';
import { createSeededRandom } from '@dev/mobile/fakes/seededRandom';

const { createUuid } = createSeededRandom(1000);

export function buildExercise(overrides: Partial<Exercise> = {}): Exercise {
  const id = overrides.id ?? 'squat';
  return {
    id,
    name: 'Squat',
    category: 'legsGlutes',
    difficulty: 1,
    kind: 'reps',
    base: 8,
    step: 2,
    instructions: 'Stand tall. Sit back and down.',
    mediaId: `${id}-v1`,
    packId: 'test-pack',
    premium: false,
    posture: 'standing',
    hasJumping: false,
    hasKneeLoad: false,
    hasWristLoad: false,
    isUnilateral: false,
    ...overrides,
  };
}

/** Builds exercises with ids `move-1`, `move-2`, … and names `Move 1`, `Move 2`, …. */
export function buildExercises(count: number, overrides: Partial<Exercise> = {}): Exercise[] {
  return Array.from({ length: count }, (_, index) =>
    buildExercise({ id: `move-${index + 1}`, name: `Move ${index + 1}`, ...overrides }),
  );
}

export function buildPack(overrides: Partial<Pack> = {}): Pack {
  const { id = 'test-pack', exercises = buildExercises(1) } = overrides;
  return {
    name: 'Test Pack',
    version: 10,
    premium: false,
    ...overrides,
    id,
    exercises: exercises.map(exercise => ({ ...exercise, packId: id })),
    mediaIds: exercises.map(exercise => exercise.mediaId),
  };
}

export function buildFreeCatalog(exercises: Exercise[]): Catalog {
  const storedExercises = exercises.map(exercise => ({ ...exercise, isRetired: false }));
  return buildCatalog(storedExercises, false);
}

export function buildRollInputs(overrides: Partial<RollInputs> = {}): RollInputs {
  return {
    now: 0,
    catalog: buildFreeCatalog(buildExercises(5)),
    diceFilter: DEFAULT_DICE_FILTER,
    repScale: 1,
    goalMinutes: 0,
    ...createSeededRandom(1),
    ...overrides,
  };
}

export function buildTimedTurn(overrides: Partial<Turn> = {}): Turn {
  return {
    type: 'turn',
    id: createUuid(),
    exercise: buildExercise({ kind: 'timed' }),
    roll: 1,
    amount: 45,
    countdown: { status: 'ready' },
    rolledAt: 0,
    ...overrides,
  };
}

export function buildEntry(overrides: Partial<Entry> = {}): Entry {
  return {
    id: createUuid(),
    exerciseId: 'squat',
    exerciseName: 'Squat',
    category: 'legsGlutes',
    kind: 'reps',
    roll: 2,
    amount: 10,
    completedAt: Date.now(),
    ...overrides,
  };
}

export function buildEndedWorkout(overrides: Partial<EndedWorkout> = {}): EndedWorkout {
  const endedAt = overrides.endedAt ?? Date.now();
  return {
    id: createUuid(),
    mode: 'single',
    setId: null,
    setName: null,
    status: 'finished',
    startedAt: endedAt - 60_000,
    endedAt,
    dayKey: getDayKey(endedAt),
    rerollsUsed: 0,
    durationSec: 60,
    entries: [buildEntry({ completedAt: endedAt })],
    ...overrides,
  };
}

export function buildUserSet(overrides: Partial<UserSet> = {}): UserSet {
  return {
    id: createUuid(),
    name: 'Lunch break',
    exerciseIds: ['squat'],
    createdAt: 0,
    updatedAt: 0,
    ...overrides,
  };
}
