import { CATEGORIES, type Category } from '@pipstep/catalog';

import { sumBy } from '@/domain/sum';

import type { CategoryXp } from './xp';

export type CategoryShare = { category: Category; percent: number };

/**
 * Returns whole percentages that add up to 100 (largest remainder method), largest first.
 * Returns an empty list when there is no XP.
 */
export function calculateCategoryShares(categoryXp: CategoryXp): CategoryShare[] {
  const totalXp = sumBy(CATEGORIES, category => categoryXp[category]);
  if (totalXp === 0) {
    return [];
  }
  const shares = CATEGORIES.map(category => ({
    category,
    percent: Math.floor((categoryXp[category] * 100) / totalXp),
    remainder: (categoryXp[category] * 100) % totalXp,
  }));
  const missingPercent = 100 - sumBy(shares, share => share.percent);
  return shares
    .sort((left, right) => right.remainder - left.remainder)
    .map(({ category, percent }, index) => ({
      category,
      percent: index < missingPercent ? percent + 1 : percent,
    }))
    .sort((left, right) => categoryXp[right.category] - categoryXp[left.category]);
}
