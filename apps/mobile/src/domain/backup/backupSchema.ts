import { CATEGORIES, EXERCISE_KINDS } from '@pipstep/catalog';
import * as z from 'zod/mini';

import { ROLLS } from '@/domain/dice/roll';
import { preferencesSchema } from '@/domain/preferences';
import { ARCHETYPES } from '@/domain/progress/archetype';
import { MILESTONES } from '@/domain/progress/milestones';
import { validateSetName } from '@/domain/sets/setName';
import { MAX_SET_EXERCISE_COUNT, MAX_USER_SET_COUNT } from '@/domain/sets/workoutSet';
import { ENDED_STATUSES, WORKOUT_MODES } from '@/domain/workout/types';

export const BACKUP_FORMAT = 'pipstep-backup';
export const BACKUP_VERSION = 1;

const MAX_TIMESTAMP = Date.UTC(9999, 0, 1);

const idSchema = z.string().check(z.minLength(1), z.maxLength(64));
const timestampSchema = z.int().check(z.gte(0), z.lte(MAX_TIMESTAMP));
const countSchema = z.int32().check(z.gte(0));

const entrySchema = z.object({
  id: idSchema,
  exerciseId: idSchema,
  exerciseName: z.string(),
  category: z.enum(CATEGORIES),
  kind: z.enum(EXERCISE_KINDS),
  roll: z.literal(ROLLS),
  amount: z.int32().check(z.gte(1)),
  completedAt: timestampSchema,
});

const workoutSchema = z.object({
  id: idSchema,
  mode: z.enum(WORKOUT_MODES),
  setId: z.nullable(idSchema),
  setName: z.nullable(z.string()),
  status: z.enum(ENDED_STATUSES),
  startedAt: timestampSchema,
  endedAt: timestampSchema,
  dayKey: z.iso.date(),
  rerollsUsed: countSchema,
  durationSec: countSchema,
  entries: z.array(entrySchema).check(z.minLength(1)),
});

const userSetSchema = z.object({
  id: idSchema,
  name: z.string().check(z.refine(name => validateSetName(name, []) === null)),
  exerciseIds: z.array(idSchema).check(z.minLength(1), z.maxLength(MAX_SET_EXERCISE_COUNT)),
  createdAt: timestampSchema,
  updatedAt: timestampSchema,
});

/** The fields that every version of the file has. */
export const backupHeaderSchema = z.object({ format: z.literal(BACKUP_FORMAT), version: z.int() });

export const backupSchema = z.object({
  format: z.literal(BACKUP_FORMAT),
  version: z.literal(BACKUP_VERSION),
  createdAt: timestampSchema,
  preferences: preferencesSchema,
  xpTotal: countSchema,
  archetype: z.enum(ARCHETYPES),
  trophies: z.array(z.object({ id: idSchema, unlockedAt: timestampSchema })),
  milestones: z.array(
    z.object({ activeDaysRequired: z.literal(MILESTONES), reachedAt: timestampSchema }),
  ),
  sets: z.array(userSetSchema).check(z.maxLength(MAX_USER_SET_COUNT)),
  workouts: z.array(workoutSchema),
});

export type Backup = z.infer<typeof backupSchema>;
