import type { RandomSource } from '@/services/random/randomSource';
import { createSeededRandom } from '@dev/mobile/fakes/seededRandom';

const SEED = 1;

export type FakeRandom = RandomSource & {
  /** Queues values that `getUint32` returns in order before it continues the seeded sequence. */
  queueValues: (...values: number[]) => void;
};

export function createFakeRandom(): FakeRandom {
  const seededRandom = createSeededRandom(SEED);
  const queuedValues: number[] = [];

  return {
    createUuid: seededRandom.createUuid,
    getUint32: () => queuedValues.shift() ?? seededRandom.getUint32(),
    queueValues: (...values) => {
      queuedValues.push(...values);
    },
  };
}
