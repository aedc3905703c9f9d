import { unsafeUniformIntDistribution, xoroshiro128plus } from 'pure-rand';
import { v4 as uuidV4 } from 'uuid';

import type { RandomSource } from '@/services/random/randomSource';

const MAX_UINT32 = 2 ** 32 - 1;
const MAX_UINT8 = 2 ** 8 - 1;
const UUID_BYTE_COUNT = 16;

/** Integers and UUIDs use separate sequences, so creating a UUID never changes a later roll. */
export function createSeededRandom(seed: number): RandomSource {
  const integerGenerator = xoroshiro128plus(seed);
  // The first outputs for nearby seeds are correlated; a jump skips them.
  integerGenerator.unsafeJump?.();
  const uuidGenerator = integerGenerator.clone();
  uuidGenerator.unsafeJump?.();

  const getUuidByte = (): number => unsafeUniformIntDistribution(0, MAX_UINT8, uuidGenerator);

  return {
    getUint32: () => unsafeUniformIntDistribution(0, MAX_UINT32, integerGenerator),
    createUuid: () => uuidV4({ random: Uint8Array.from({ length: UUID_BYTE_COUNT }, getUuidByte) }),
  };
}
