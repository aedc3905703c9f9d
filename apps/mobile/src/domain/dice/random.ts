/** Returns a uniform integer from 0 to 2³² − 1. */
export type GetUint32 = () => number;

const UINT32_RANGE = 2 ** 32;

/** Returns a uniform integer from 0 to `count` − 1. Rejection sampling removes the modulo bias. */
export function drawIndex(count: number, getUint32: GetUint32): number {
  const rejectionThreshold = UINT32_RANGE - (UINT32_RANGE % count);
  let value = getUint32();
  while (value >= rejectionThreshold) {
    value = getUint32();
  }
  return value % count;
}

/** Returns a uniformly chosen item, or undefined when `items` is empty. */
export function drawItem<Item>(items: readonly Item[], getUint32: GetUint32): Item | undefined {
  return items.length > 0 ? items[drawIndex(items.length, getUint32)] : undefined;
}

export function shuffleItems<Item>(items: readonly Item[], getUint32: GetUint32): Item[] {
  const shuffledItems: Item[] = [];
  for (const item of items) {
    shuffledItems.splice(drawIndex(shuffledItems.length + 1, getUint32), 0, item);
  }
  return shuffledItems;
}
