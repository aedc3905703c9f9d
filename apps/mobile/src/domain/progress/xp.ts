import type { Category } from '@pipstep/catalog';

import { sumBy } from '@/domain/sum';
import type { EndedStatus, Entry } from '@/domain/workout/types';

export const FINISH_BONUS_XP = 20;

const TIMED_SEC_PER_XP = 5;

/** Entry XP by category, without finish bonuses. */
export type CategoryXp = Record<Category, number>;

export function calculateEntryXp({ kind, amount }: Entry): number {
  return kind === 'timed' ? Math.floor(amount / TIMED_SEC_PER_XP) : amount;
}

export function calculateWorkoutXp(entries: Entry[], status: EndedStatus): number {
  return sumBy(entries, calculateEntryXp) + (status === 'finished' ? FINISH_BONUS_XP : 0);
}

export function sumCategoryXp(entries: Entry[]): CategoryXp {
  const categoryXp = { fullBodyCore: 0, legsGlutes: 0, cardioHiit: 0, mobilityYoga: 0 };
  for (const entry of entries) {
    categoryXp[entry.category] += calculateEntryXp(entry);
  }
  return categoryXp;
}
