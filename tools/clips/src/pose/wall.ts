import { Plane, Vector3 } from 'three';

import type { Wall } from './types';

const WALL_NORMALS: Record<Wall['side'], Vector3> = {
  front: new Vector3(0, 0, -1),
  behind: new Vector3(0, 0, 1),
  left: new Vector3(-1, 0, 0),
  right: new Vector3(1, 0, 0),
};

/** The wall surface, with its normal toward the figure. */
export function createWallPlane({ side, distance }: Wall): Plane {
  return new Plane(WALL_NORMALS[side].clone(), distance);
}
