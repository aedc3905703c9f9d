import { getRandomValues } from 'expo-crypto';
import { v4 as uuidV4 } from 'uuid';

import type { RandomSource } from './randomSource';

const UUID_BYTE_COUNT = 16;

/** expo-crypto's `getRandomBytes` can fall back to Math.random; `getRandomValues` is native. */
function createRandomBytes(byteCount: number): Uint8Array {
  return getRandomValues(new Uint8Array(byteCount));
}

export const deviceRandom: RandomSource = {
  getUint32: () =>
    new DataView(createRandomBytes(Uint32Array.BYTES_PER_ELEMENT).buffer).getUint32(0),
  // Without `random`, uuid reads the global `crypto`, which React Native does not define.
  createUuid: () => uuidV4({ random: createRandomBytes(UUID_BYTE_COUNT) }),
};
