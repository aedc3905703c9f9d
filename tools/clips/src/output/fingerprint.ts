import { createHash } from 'node:crypto';

import type { Appearance } from '../body/appearance';
import type { Clip } from '../pose/types';

/** Hides floating-point noise in values that a pose file calculates. */
const DECIMAL_COUNT = 5;

function canonicalizeValue(_key: string, value: unknown): unknown {
  if (typeof value === 'number') {
    return Number(value.toFixed(DECIMAL_COUNT));
  }
  if (typeof value !== 'object' || value === null || Array.isArray(value)) {
    return value;
  }
  return Object.fromEntries(
    Object.entries(value).sort(([first], [second]) => (first < second ? -1 : 1)),
  );
}

/** Hashes the data that decides a clip's pixels. Source text and validation settings do not count. */
export function calculateFingerprint(clip: Clip, appearance: Appearance): string {
  const { duration, thumbnailTime, camera, keyframes, wall } = clip;
  const data = { duration, thumbnailTime, camera, keyframes, wall, appearance };
  return createHash('sha256').update(JSON.stringify(data, canonicalizeValue)).digest('hex');
}
