import { Box3, type Plane, Vector3 } from 'three';

import { extractSmoothMesh } from '../mesh/smoothMesh';
import type { Shape } from './primitives';

export interface Sampling {
  cellSize: number;
  /** A height on the local Y axis that is inside the shape. */
  interiorY: number;
  /** Half the size of a cube around the origin that encloses the shape. */
  extent: number;
}

/** Returns x, y and z of points that cover the surface of `shape`. */
export function sampleSurface(
  shape: Shape,
  { cellSize, interiorY, extent }: Sampling,
): Float32Array {
  const field = {
    bounds: new Box3(new Vector3(), new Vector3()).expandByScalar(extent),
    interiorPoints: [new Vector3(0, interiorY, 0)],
    selectParts: (): number => 1,
    measureDistance: shape,
  };
  return extractSmoothMesh(field, cellSize).positions;
}

/** Smallest signed distance from `points` to `plane`; negative in penetration. */
export function measureClearance(points: Float32Array, { normal, constant }: Plane): number {
  let clearance = Infinity;
  for (let offset = 0; offset < points.length; offset += 3) {
    const height =
      normal.x * points[offset] + normal.y * points[offset + 1] + normal.z * points[offset + 2];
    if (height < clearance) {
      clearance = height;
    }
  }
  return clearance + constant;
}
