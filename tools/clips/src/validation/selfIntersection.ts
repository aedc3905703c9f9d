import { Vector3, type Vector3Tuple } from 'three';

import { measurePart, type Part, PART_INDEX, type PartKind, PARTS_PER_LIMB } from '../body/parts';
import { MILLIMETRES_PER_METRE } from '../math/scalar';
import type { Measurement } from './checks';

function createBonePoints(distances: number[]): Vector3Tuple[] {
  return distances.map(distance => [0, -distance, 0]);
}

/**
 * Local centres of the spheres that are inscribed in each part. Upper bones have none near the
 * shoulder or hip, where they overlap the torso by design.
 */
const PROBE_CENTERS: Partial<Record<PartKind, Vector3Tuple[]>> = {
  head: [
    [0, 0.088, 0.01],
    [0, 0.028, 0.036],
  ],
  'upper arm': createBonePoints([0.19, 0.24, 0.29]),
  forearm: createBonePoints([0.05, 0.1, 0.15, 0.2, 0.25]),
  hand: [
    [0, -0.04, 0.008],
    [0.022, -0.085, 0.008],
    [-0.022, -0.085, 0.008],
    [0.01, -0.125, 0.014],
    [0.011, -0.16, 0.012],
  ],
  thigh: createBonePoints([0.26, 0.34, 0.42]),
  shin: createBonePoints([0.07, 0.14, 0.21, 0.28, 0.35, 0.41]),
  foot: [
    [0, -0.045, -0.025],
    [0, -0.048, 0.05],
    [0, -0.055, 0.125],
  ],
};

function getLimbIndex(partIndex: number): number {
  return Math.floor((partIndex - PART_INDEX.leftArm) / PARTS_PER_LIMB);
}

/** True for a part and itself, and for two parts that share a joint in a limb or the neck. */
function areAdjacent(firstIndex: number, secondIndex: number): boolean {
  return (
    Math.abs(firstIndex - secondIndex) <= 1 &&
    getLimbIndex(firstIndex) === getLimbIndex(secondIndex)
  );
}

/** Depth by which the spheres of each part enter every part that is not adjacent to it. */
export function measureSelfIntersections(parts: Part[]): Measurement[] {
  const measurements: Measurement[] = [];
  for (const [index, part] of parts.entries()) {
    for (const coordinates of PROBE_CENTERS[part.kind] ?? []) {
      const center = new Vector3(...coordinates);
      const radius = -part.shape(center);
      // Curled fingers have left their probes.
      if (radius <= 0) {
        continue;
      }
      center.applyMatrix4(part.localToWorld);
      for (const [otherIndex, other] of parts.entries()) {
        if (other.kind === 'hair' || areAdjacent(index, otherIndex)) {
          continue;
        }
        const depth = radius - measurePart(other, center);
        if (depth <= 0) {
          continue;
        }
        const pairName = [part.name, other.name].sort().join(' and ');
        measurements.push({
          check: 'selfIntersection',
          part: pairName,
          value: depth * MILLIMETRES_PER_METRE,
        });
      }
    }
  }
  return measurements;
}
