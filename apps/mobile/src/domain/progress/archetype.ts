import { CATEGORIES, type Category } from '@pipstep/catalog';

import { type DayKey, type DayRange, shiftDayKey } from '@/domain/calendar';

import type { CategoryXp } from './xp';

export const ARCHETYPES = ['none', 'powerhouse', 'anchor', 'engine', 'flowMover'] as const;

export type Archetype = (typeof ARCHETYPES)[number];
export type UnlockedArchetype = Exclude<Archetype, 'none'>;

export const ARCHETYPE_UNLOCK_LEVEL = 5;
export const ARCHETYPE_WINDOW_DAYS = 30;

export const ARCHETYPE_BY_CATEGORY: Record<Category, UnlockedArchetype> = {
  fullBodyCore: 'powerhouse',
  legsGlutes: 'anchor',
  cardioHiit: 'engine',
  mobilityYoga: 'flowMover',
};

type ArchetypeInputs = {
  level: number;
  currentArchetype: Archetype;
  /** Entry XP inside the archetype window. */
  categoryXp: CategoryXp;
  /** The categories trained inside the window, most recent first. */
  recentCategories: Category[];
};

export function getArchetypeWindow(lastDay: DayKey): DayRange {
  return { firstDay: shiftDayKey(lastDay, 1 - ARCHETYPE_WINDOW_DAYS), lastDay };
}

export function selectArchetype({
  level,
  currentArchetype,
  categoryXp,
  recentCategories,
}: ArchetypeInputs): Archetype {
  const highestXp = Math.max(...CATEGORIES.map(category => categoryXp[category]));
  const [leadingCategory, ...tiedCategories] = recentCategories.filter(
    category => categoryXp[category] === highestXp,
  );
  if (level < ARCHETYPE_UNLOCK_LEVEL || !leadingCategory) {
    return currentArchetype;
  }
  if (tiedCategories.length > 0 && currentArchetype !== 'none') {
    return currentArchetype;
  }
  return ARCHETYPE_BY_CATEGORY[leadingCategory];
}
