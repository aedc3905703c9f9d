import { createSeededRandom } from '@dev/mobile/fakes/seededRandom';

import { drawIndex, drawItem, shuffleItems } from './random';
import { rollDie } from './roll';

it('rejects a value from the incomplete last block of the range', () => {
  const getUint32 = jest.fn().mockReturnValueOnce(4_294_967_292).mockReturnValueOnce(5);

  expect(drawIndex(6, getUint32)).toBe(5);
});

it('accepts the highest value of the last complete block', () => {
  expect(drawIndex(6, () => 4_294_967_291)).toBe(5);
});

it('maps the values 0 to 5 to the rolls 1 to 6', () => {
  expect([0, 1, 2, 3, 4, 5].map(value => rollDie(() => value))).toEqual([1, 2, 3, 4, 5, 6]);
});

it('draws nothing from an empty list', () => {
  expect(drawItem([], () => 0)).toBeUndefined();
});

it('shuffles into every permutation', () => {
  const { getUint32 } = createSeededRandom(1);

  const orders = Array.from({ length: 100 }, () => shuffleItems([1, 2, 3], getUint32).join(''));

  expect(new Set(orders)).toEqual(new Set(['123', '132', '213', '231', '312', '321']));
});
