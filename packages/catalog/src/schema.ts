import * as z from 'zod/mini';

export const CATEGORIES = ['fullBodyCore', 'legsGlutes', 'cardioHiit', 'mobilityYoga'] as const;
export const EXERCISE_KINDS = ['reps', 'timed'] as const;
export const DIFFICULTIES = [1, 2, 3] as const;
const POSTURES = ['standing', 'floor'] as const;

/** Lucide icon file names. */
const SET_ICON_NAMES = [
  'biceps-flexed',
  'bird',
  'coffee',
  'crown',
  'feather',
  'flame',
  'flower-2',
  'footprints',
  'heart-pulse',
  'laptop',
  'leaf',
  'moon',
  'mountain',
  'music',
  'paw-print',
  'person-standing',
  'rocket',
  'scale',
  'sprout',
  'sunrise',
  'swords',
  'target',
  'tv',
  'washing-machine',
  'zap',
] as const;

const createStringSchema = (maxLength: number): z.ZodMiniString<string> =>
  z.string().check(z.minLength(1), z.maxLength(maxLength));

const createIntegerSchema = (minimum: number, maximum: number): z.ZodMiniNumberFormat =>
  z.int().check(z.gte(minimum), z.lte(maximum));

/** Ids are used in URL paths and file names, so they exclude separators and dots. */
const idSchema = z.string().check(z.regex(/^[A-Za-z0-9_-]{1,64}$/));

const exerciseSchema = z.object({
  id: idSchema,
  name: createStringSchema(60),
  category: z.enum(CATEGORIES),
  difficulty: z.literal(DIFFICULTIES),
  kind: z.enum(EXERCISE_KINDS),
  /** Amount for a roll of 1 at the normal scale: repetitions, or seconds when `kind` is timed. */
  base: createIntegerSchema(1, 600),
  /** Amount added for each roll value above 1. */
  step: createIntegerSchema(0, 120),
  instructions: createStringSchema(400),
  mediaId: idSchema,
  packId: idSchema,
  premium: z.boolean(),
  posture: z.enum(POSTURES),
  hasJumping: z.boolean(),
  /** Involves kneeling or deep knee bends. */
  hasKneeLoad: z.boolean(),
  /** Puts body weight on the hands. */
  hasWristLoad: z.boolean(),
  /** Half of the amount is done on one side, then half on the other. False if sides alternate. */
  isUnilateral: z.boolean(),
});

/** Validates a bundled pack or one pack of a server response. Unknown fields are stripped. */
export const packSchema = z
  .object({
    id: idSchema,
    name: createStringSchema(60),
    /** One increasing sequence across all packs; the maximum is that of a PostgreSQL integer. */
    version: createIntegerSchema(1, 2_147_483_647),
    premium: z.boolean(),
    exercises: z.array(exerciseSchema).check(z.minLength(1), z.maxLength(500)),
    mediaIds: z.array(idSchema),
  })
  .check(
    z.refine(({ exercises }) => new Set(exercises.map(({ id }) => id)).size === exercises.length, {
      path: ['exercises'],
      error: 'exercise ids must be unique within a pack',
    }),
    z.refine(({ id, exercises }) => exercises.every(({ packId }) => packId === id), {
      path: ['exercises'],
      error: 'packId of every exercise must equal the id of its pack',
    }),
  );

export const catalogSetSchema = z.object({
  id: z.uuid(),
  name: createStringSchema(40),
  origin: z.enum(['curated', 'joy']),
  exerciseIds: z.array(idSchema).check(z.minLength(1), z.maxLength(30)),
  premium: z.boolean(),
  createdAt: z.iso.datetime(),
  updatedAt: z.iso.datetime(),
  icon: z.enum(SET_ICON_NAMES),
  description: createStringSchema(60),
});

export type Category = (typeof CATEGORIES)[number];
export type ExerciseKind = (typeof EXERCISE_KINDS)[number];
export type Difficulty = (typeof DIFFICULTIES)[number];
export type SetIconName = (typeof SET_ICON_NAMES)[number];
export type Exercise = z.infer<typeof exerciseSchema>;
export type Pack = z.infer<typeof packSchema>;
export type CatalogSet = z.infer<typeof catalogSetSchema>;
