import type { Box3, Ray, Vector3 } from 'three';

import { MAT_THICKNESS, type Stage } from './stage';

const MAT_CORNER_RADIUS = 0.06;
const FACE_TOLERANCE = 1e-6;
const SKIRTING_HEIGHT = 0.07;

export interface Surface {
  /** Unlit sRGB colour as 0xRRGGBB. */
  color: number;
  receiver: 'floor' | 'wall' | 'none';
}

export const FLOOR: Surface = { color: 0xf1efec, receiver: 'floor' };
const MAT_TOP: Surface = { color: 0xcfc9c0, receiver: 'floor' };
const MAT_SIDE: Surface = { color: 0xa8a197, receiver: 'floor' };
const WALL_FACE: Surface = { color: 0xe3ded6, receiver: 'wall' };
const WALL_SKIRTING: Surface = { color: 0xd6d0c7, receiver: 'wall' };
const WALL_EDGE: Surface = { color: 0xc4bdb3, receiver: 'none' };

/** Signed horizontal distance from `point` to the rounded outline of the mat. */
export function measureMatDistance({ min, max }: Box3, point: Vector3): number {
  const x = Math.max(0, Math.max(min.x - point.x, point.x - max.x) + MAT_CORNER_RADIUS);
  const z = Math.max(0, Math.max(min.z - point.z, point.z - max.z) + MAT_CORNER_RADIUS);
  return Math.sqrt(x * x + z * z) - MAT_CORNER_RADIUS;
}

/** Returns the surface that `ray` meets and writes the intersection to `hit`. */
export function traceStage({ mat, wall }: Stage, ray: Ray, hit: Vector3): Surface {
  if (wall && ray.intersectBox(wall.box, hit)) {
    const { box, normal } = wall;
    const faceOffset = Math.max(box.min.dot(normal), box.max.dot(normal));
    if (hit.dot(normal) < faceOffset - FACE_TOLERANCE) {
      return WALL_EDGE;
    }
    return hit.y < SKIRTING_HEIGHT ? WALL_SKIRTING : WALL_FACE;
  }
  // A ray above the horizon counts as meeting the floor very far away.
  const descent = Math.max(-ray.direction.y, Number.EPSILON);
  if (measureMatDistance(mat, ray.at(ray.origin.y / descent, hit)) < 0) {
    return MAT_TOP;
  }
  ray.at((ray.origin.y + MAT_THICKNESS) / descent, hit);
  return measureMatDistance(mat, hit) < 0 ? MAT_SIDE : FLOOR;
}
