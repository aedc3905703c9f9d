import { calculateCategoryShares } from './categoryShares';

it('rounds the shares so that they add up to 100', () => {
  const categoryXp = { fullBodyCore: 1, legsGlutes: 1, cardioHiit: 1, mobilityYoga: 0 };

  expect(calculateCategoryShares(categoryXp).map(share => share.percent)).toEqual([34, 33, 33, 0]);
});

it('lists the largest share first', () => {
  const categoryXp = { fullBodyCore: 10, legsGlutes: 20, cardioHiit: 30, mobilityYoga: 40 };

  expect(calculateCategoryShares(categoryXp)[0]).toEqual({ category: 'mobilityYoga', percent: 40 });
});

it('returns no shares without XP', () => {
  const categoryXp = { fullBodyCore: 0, legsGlutes: 0, cardioHiit: 0, mobilityYoga: 0 };

  expect(calculateCategoryShares(categoryXp)).toEqual([]);
});
