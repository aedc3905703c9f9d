import * as fc from 'fast-check';

import { getLevel, getLevelProgress } from './level';

const levels = fc.integer({ min: 2, max: 100_000 });

it('starts at level 1', () => {
  expect(getLevelProgress(0)).toEqual({ level: 1, earnedXp: 0, requiredXp: 100 });
});

it('measures progress from the start of the level', () => {
  expect(getLevelProgress(1880)).toEqual({ level: 6, earnedXp: 380, requiredXp: 600 });
});

it('reaches level n at 50 × n × (n − 1) XP', () => {
  const property = fc.property(levels, level => {
    expect(getLevel(50 * level * (level - 1))).toBe(level);
  });

  fc.assert(property, { seed: 1 });
});

it('stays on the previous level 1 XP below a boundary', () => {
  const property = fc.property(levels, level => {
    expect(getLevel(50 * level * (level - 1) - 1)).toBe(level - 1);
  });

  fc.assert(property, { seed: 1 });
});
