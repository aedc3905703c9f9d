import { drawIndex, type GetUint32 } from './random';

export const ROLLS = [1, 2, 3, 4, 5, 6] as const;

export type Roll = (typeof ROLLS)[number];

export function rollDie(getUint32: GetUint32): Roll {
  return (drawIndex(ROLLS.length, getUint32) + 1) as Roll;
}
