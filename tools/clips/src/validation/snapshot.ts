import { Plane } from 'three';

import { createParts, type Part } from '../body/parts';
import { measureClearances } from '../body/partSurface';
import { Y_AXIS } from '../math/transform';
import type { HairStyle, Wall } from '../pose/types';
import { createWallPlane } from '../pose/wall';
import type { Skeleton } from '../rig/skeleton';

interface Support {
  name: 'floor' | 'wall';
  plane: Plane;
  /** Distance of each part from the plane, in metres; negative in penetration. */
  clearances: number[];
}

/** One solved pose with what the checks need to know about its surface. */
export interface Snapshot {
  skeleton: Skeleton;
  parts: Part[];
  /** The floor, then the wall if there is one. */
  supports: Support[];
}

export function createSnapshot(skeleton: Skeleton, hairStyle: HairStyle, wall?: Wall): Snapshot {
  const parts = createParts(skeleton, hairStyle);
  const planes = [new Plane(Y_AXIS, 0), ...(wall ? [createWallPlane(wall)] : [])];
  const partClearances = parts.map(part => measureClearances(part, planes));
  const supports = planes.map((plane, index): Support => ({
    name: index === 0 ? 'floor' : 'wall',
    plane,
    clearances: partClearances.map(clearances => clearances[index]),
  }));
  return { skeleton, parts, supports };
}
