import type { Backup } from '@/domain/backup/backupSchema';
import { DEFAULT_DICE_FILTER, type DiceFilter } from '@/domain/dice/diceFilter';
import { DEFAULT_PREFERENCES } from '@/domain/preferences';

import { freeExercises } from '../../support/catalog';
import { START_TIME } from './clock';

const MS_PER_DAY = 86_400_000;

export const LONGEST_SET_NAME = 'Wednesday evening wind-down with Grandma';

export function buildBackupFile(overrides: Partial<Backup> = {}): string {
  const backup: Backup = {
    format: 'pipstep-backup',
    version: 1,
    createdAt: START_TIME - MS_PER_DAY,
    preferences: DEFAULT_PREFERENCES,
    xpTotal: 0,
    archetype: 'none',
    trophies: [],
    milestones: [],
    sets: [],
    workouts: [],
    ...overrides,
  };
  return JSON.stringify(backup);
}

export function buildDiceFilterFile(changes: Partial<DiceFilter>): string {
  const diceFilter = { ...DEFAULT_DICE_FILTER, ...changes };
  return buildBackupFile({ preferences: { ...DEFAULT_PREFERENCES, diceFilter } });
}

export function buildSet(name: string, exerciseIds: string[]): Backup['sets'][number] {
  return { id: name, name, exerciseIds, createdAt: START_TIME, updatedAt: START_TIME };
}

/** Builds one workout of `repCount` reps for each of the `dayCount` days before `START_TIME`. */
export function buildDailyWorkouts(dayCount: number, repCount: number): Backup['workouts'] {
  const exercises = freeExercises.filter(exercise => exercise.kind === 'reps');
  const repeatedExercises = Array.from(
    { length: Math.ceil(dayCount / exercises.length) },
    () => exercises,
  ).flat();
  return repeatedExercises.slice(0, dayCount).map(({ id, name, category, kind }, index) => {
    const endedAt = START_TIME - (index + 1) * MS_PER_DAY;
    const durationSec = repCount * 3;
    return {
      id: `workout-${index}`,
      mode: 'set',
      setId: null,
      setName: LONGEST_SET_NAME,
      status: 'finished',
      startedAt: endedAt - durationSec * 1000,
      endedAt,
      dayKey: new Date(endedAt).toISOString().slice(0, 10),
      rerollsUsed: 0,
      durationSec,
      entries: [
        {
          id: `entry-${index}`,
          exerciseId: id,
          exerciseName: name,
          category,
          kind,
          roll: 4,
          amount: repCount,
          completedAt: endedAt,
        },
      ],
    };
  });
}

/** 400 active days, with six-digit totals of reps and XP. */
export function buildLongHistoryFile(): string {
  return buildBackupFile({
    xpTotal: 136_400,
    archetype: 'powerhouse',
    workouts: buildDailyWorkouts(400, 321),
  });
}
