import { Vector3 } from 'three';

import { clamp } from '../math/scalar';
import type { DistanceField } from './distanceField';
import { extractMesh, type Mesh } from './surfaceNets';

const GRADIENT_STEP = 0.0005;

export interface SmoothMesh extends Mesh {
  /** Unit normal of each vertex. */
  normals: Float32Array;
}

/** Extracts a mesh, moves each vertex onto the surface by one Newton step and adds normals. */
export function extractSmoothMesh(field: DistanceField, cellSize: number): SmoothMesh {
  const { positions, triangles, partMasks } = extractMesh(field, cellSize);
  const normals = new Float32Array(positions.length);
  const point = new Vector3();
  const probe = new Vector3();
  const normal = new Vector3();
  for (let vertex = 0; vertex < partMasks.length; vertex++) {
    const mask = partMasks[vertex];
    const offset = 3 * vertex;
    point.set(positions[offset], positions[offset + 1], positions[offset + 2]);
    const { x, y, z } = point;
    const distance = field.measureDistance(point, mask);
    normal.x = field.measureDistance(probe.set(x + GRADIENT_STEP, y, z), mask) - distance;
    normal.y = field.measureDistance(probe.set(x, y + GRADIENT_STEP, z), mask) - distance;
    normal.z = field.measureDistance(probe.set(x, y, z + GRADIENT_STEP), mask) - distance;
    const change = normal.length() || GRADIENT_STEP;
    const step = clamp((distance * GRADIENT_STEP) / change, -cellSize / 2, cellSize / 2);
    normal.divideScalar(change).toArray(normals, offset);
    point.addScaledVector(normal, -step).toArray(positions, offset);
  }
  return { positions, triangles, partMasks, normals };
}
