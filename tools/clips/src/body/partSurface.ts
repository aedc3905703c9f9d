import type { Plane } from 'three';

import type { Part, PartKind } from './parts';
import { measureClearance, sampleSurface, type Sampling } from './surfacePoints';
import { sampleTorsoSurface } from './torso';

const SAMPLING: Record<Exclude<PartKind, 'torso'>, Sampling> = {
  neck: { cellSize: 0.016, interiorY: 0, extent: 0.25 },
  head: { cellSize: 0.012, interiorY: 0.1, extent: 0.3 },
  hair: { cellSize: 0.016, interiorY: 0.16, extent: 0.3 },
  'upper arm': { cellSize: 0.014, interiorY: 0, extent: 0.4 },
  forearm: { cellSize: 0.014, interiorY: 0, extent: 0.35 },
  hand: { cellSize: 0.01, interiorY: -0.05, extent: 0.22 },
  thigh: { cellSize: 0.018, interiorY: 0, extent: 0.55 },
  shin: { cellSize: 0.016, interiorY: 0, extent: 0.5 },
  foot: { cellSize: 0.012, interiorY: -0.04, extent: 0.25 },
};

const rigidSurfaceCache = new Map<string, Float32Array>();

function getLocalSurface({ kind, shape, shapeKey, warps = [] }: Part): Float32Array {
  if (kind === 'torso') {
    return sampleTorsoSurface(warps);
  }
  const surface = rigidSurfaceCache.get(shapeKey) ?? sampleSurface(shape, SAMPLING[kind]);
  rigidSurfaceCache.set(shapeKey, surface);
  return surface;
}

/** Smallest signed distance from the surface of `part` to each world plane. */
export function measureClearances(part: Part, planes: Plane[]): number[] {
  const points = getLocalSurface(part);
  return planes.map(plane =>
    measureClearance(points, plane.clone().applyMatrix4(part.worldToLocal)),
  );
}
