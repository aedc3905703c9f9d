import { DIFFICULTIES } from '@pipstep/catalog';
import * as z from 'zod/mini';

import { REP_SCALES } from './dice/amount';
import { DEFAULT_DICE_FILTER, RESTRICTIONS } from './dice/diceFilter';
import { GOAL_MINUTES_OPTIONS } from './workout/timeGoal';

/** The user's choices. A backup carries them. */
export const preferencesSchema = z.object({
  repScale: z.literal(REP_SCALES),
  isSoundOn: z.boolean(),
  isSpeechOn: z.boolean(),
  isAutoContinueOn: z.boolean(),
  goalMinutes: z.literal(GOAL_MINUTES_OPTIONS),
  isReminderOn: z.boolean(),
  reminderTime: z.object({
    hour: z.int().check(z.gte(0), z.lte(23)),
    minute: z.int().check(z.gte(0), z.lte(59)),
  }),
  diceFilter: z.object({
    restrictions: z.array(z.enum(RESTRICTIONS)),
    difficulties: z.array(z.literal(DIFFICULTIES)),
    hiddenExerciseIds: z.array(z.string()),
  }),
});

export type Preferences = z.infer<typeof preferencesSchema>;

export const DEFAULT_PREFERENCES: Preferences = {
  repScale: 1,
  isSoundOn: true,
  isSpeechOn: false,
  isAutoContinueOn: false,
  goalMinutes: 0,
  isReminderOn: false,
  reminderTime: { hour: 18, minute: 0 },
  diceFilter: DEFAULT_DICE_FILTER,
};
