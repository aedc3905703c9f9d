// Hem positions, in metres in the local space of the part that wears them.
import type { Vector3 } from 'three';

import { smoothMax, smoothstep } from '../math/scalar';

export const WAIST_Y = 0.072;
export const SLEEVE_HEM_Y = -0.165;
export const SHORTS_HEM_Y = -0.288;
export const TOP_THICKNESS = 0.005;
export const SHORTS_THICKNESS = 0.004;

const HEM_RAMP_LENGTH = 0.012;
/** A crew neck: a plane that slopes down toward the chest, within a cylinder around the neck. */
const NECKLINE = { y: 0.517, slope: 0.2, radius: 0.086 };

/** Fraction of the cloth thickness at `depth` metres inside a hem. */
export function calculateHemWeight(depth: number): number {
  return smoothstep(0, HEM_RAMP_LENGTH, depth);
}

/** Signed distance from the neck opening in unbent torso space; positive on the cloth. */
export function measureNeckline({ x, y, z }: Vector3): number {
  const depth = NECKLINE.y - NECKLINE.slope * z - y;
  return smoothMax(depth, Math.sqrt(x * x + z * z) - NECKLINE.radius, HEM_RAMP_LENGTH);
}
