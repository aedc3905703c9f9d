import type { Vector3 } from 'three';

import { interpolateMonotone } from '../math/hermite';
import { clamp, lerp } from '../math/scalar';
import { createEllipsoid, measureEllipsoid } from './primitives';

const INTERVAL_COUNT = 256;
const SMOOTHING_PASS_COUNT = 300;

interface CrossSection {
  y: number;
  radiusX: number;
  radiusZ: number;
  centerZ?: number;
}

/** Elliptical cross-sections swept along Y and closed by an ellipsoidal cap at each end. */
export interface Loft {
  minY: number;
  maxY: number;
  intervalsPerMetre: number;
  inverseLowCap: number;
  inverseHighCap: number;
  inverseRadiiX: Float64Array;
  inverseRadiiZ: Float64Array;
  centersZ: Float64Array;
}

/** Box filter with replicated edges; fixed end values would crease the surface at the caps. */
function smoothTable(table: Float64Array): Float64Array {
  for (let pass = 0; pass < SMOOTHING_PASS_COUNT; pass++) {
    let previous = table[0];
    for (let index = 0; index < table.length; index++) {
      const current = table[index];
      table[index] = (previous + current + table[Math.min(index + 1, table.length - 1)]) / 3;
      previous = current;
    }
  }
  return table;
}

function resampleSections(sections: CrossSection[], field: keyof CrossSection): Float64Array {
  const first = sections[0];
  const last = sections[sections.length - 1];
  const padded = [{ ...first, y: first.y - 1 }, ...sections, { ...last, y: last.y + 1 }];
  const knots = padded.map(section => section.y);
  const values = padded.map(section => section[field] ?? 0);
  const table = Float64Array.from({ length: INTERVAL_COUNT + 1 }, (_, index) => {
    const y = lerp(first.y, last.y, index / INTERVAL_COUNT);
    const start = sections.slice(0, -1).findLastIndex(section => section.y <= y);
    return interpolateMonotone(knots.slice(start, start + 4), values.slice(start, start + 4), y);
  });
  return smoothTable(table);
}

/** `sections` must be in ascending order of y. */
export function createLoft({
  lowCap,
  highCap,
  sections,
}: {
  lowCap: number;
  highCap: number;
  sections: CrossSection[];
}): Loft {
  const minY = sections[0].y;
  const maxY = sections[sections.length - 1].y;
  return {
    minY,
    maxY,
    intervalsPerMetre: INTERVAL_COUNT / (maxY - minY),
    inverseLowCap: 1 / lowCap,
    inverseHighCap: 1 / highCap,
    inverseRadiiX: resampleSections(sections, 'radiusX').map(radius => 1 / radius),
    inverseRadiiZ: resampleSections(sections, 'radiusZ').map(radius => 1 / radius),
    centersZ: resampleSections(sections, 'centerZ'),
  };
}

const sectionEllipsoid = createEllipsoid({ center: [0, 0, 0], radii: [1, 1, 1] });

export function measureLoft(point: Vector3, loft: Loft): number {
  const { center, inverseRadii } = sectionEllipsoid;
  const y = clamp(point.y, loft.minY, loft.maxY);
  const position = (y - loft.minY) * loft.intervalsPerMetre;
  const index = Math.min(position | 0, INTERVAL_COUNT - 1);
  const fraction = position - index;
  center.y = y;
  center.z = lerp(loft.centersZ[index], loft.centersZ[index + 1], fraction);
  inverseRadii.x = lerp(loft.inverseRadiiX[index], loft.inverseRadiiX[index + 1], fraction);
  inverseRadii.y = point.y < y ? loft.inverseLowCap : loft.inverseHighCap;
  inverseRadii.z = lerp(loft.inverseRadiiZ[index], loft.inverseRadiiZ[index + 1], fraction);
  return measureEllipsoid(point, sectionEllipsoid);
}
