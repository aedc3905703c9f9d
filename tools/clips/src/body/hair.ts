// No style extends behind the short cut, so every style rests on the floor in a supine pose.
import { Vector3 } from 'three';

import { smoothMax, smoothMin, smoothstep } from '../math/scalar';
import type { HairStyle } from '../pose/types';
import { HEAD_SCALE } from './head';
import { createEllipsoid, measureEllipsoid, type Shape } from './primitives';

const CAP = createEllipsoid({ center: [0, 0.088, 0.001], radii: [0.086, 0.094, 0.102] });
const FRINGE = createEllipsoid({ center: [-0.012, 0.132, 0.036], radii: [0.068, 0.046, 0.07] });
const TIED_CAP = createEllipsoid({ center: [0, 0.088, 0.003], radii: [0.085, 0.093, 0.104] });
const BUN = createEllipsoid({ center: [0, 0.172, -0.06], radii: [0.048, 0.042, 0.042] });
const BOB_VOLUME = createEllipsoid({ center: [0, 0.035, -0.004], radii: [0.097, 0.105, 0.092] });
const VOLUME_BLEND_RADIUS = 0.02;
const EDGE_RADIUS = 0.01;
/** Scales the height below the sloped hairline to an approximate distance. */
const HAIRLINE_DISTANCE_SCALE = 0.7;
const PARTING = { x: 0.026, slope: 0.36, rounding: 0.0001 };

function cutAtHairline(distance: number, { y }: Vector3, hairlineY: number): number {
  return smoothMax(distance, HAIRLINE_DISTANCE_SCALE * (hairlineY - y), EDGE_RADIUS);
}

/** How far the hairline drops at `offset` metres to the side of the parting. */
function calculatePartingDrop(offset: number): number {
  return PARTING.slope * Math.sqrt(offset * offset + PARTING.rounding);
}

function measureShortHair(point: Vector3): number {
  const volume = smoothMin(
    measureEllipsoid(point, CAP),
    measureEllipsoid(point, FRINGE),
    VOLUME_BLEND_RADIUS,
  );
  const templeY = 0.002 + 0.068 * smoothstep(-0.04, 0.01, point.z);
  const foreheadRise = 0.062 - calculatePartingDrop(point.x - PARTING.x);
  return cutAtHairline(volume, point, templeY + foreheadRise * smoothstep(0.02, 0.075, point.z));
}

function measureBun(point: Vector3): number {
  const templeY = 0.008 + 0.064 * smoothstep(-0.04, 0.01, point.z);
  const foreheadRise = 0.078 - 1.6 * calculatePartingDrop(point.x);
  const hairlineY = templeY + foreheadRise * smoothstep(0.02, 0.075, point.z);
  const cap = cutAtHairline(measureEllipsoid(point, TIED_CAP), point, hairlineY);
  return smoothMin(cap, measureEllipsoid(point, BUN), EDGE_RADIUS);
}

function measureBob(point: Vector3): number {
  const crown = smoothMin(
    measureEllipsoid(point, CAP),
    measureEllipsoid(point, FRINGE),
    EDGE_RADIUS,
  );
  const volume = smoothMin(crown, measureEllipsoid(point, BOB_VOLUME), EDGE_RADIUS);
  const fringeY = 0.128 - calculatePartingDrop(point.x - PARTING.x);
  const cheekZ = 0.03;
  const jawY = -0.008;
  const faceOpening = smoothMax(point.y - fringeY, cheekZ - point.z, 2 * VOLUME_BLEND_RADIUS);
  return cutAtHairline(smoothMax(volume, -faceOpening, EDGE_RADIUS), point, jawY);
}

const STYLE_SHAPES: Record<HairStyle, Shape> = {
  short: measureShortHair,
  bun: measureBun,
  bob: measureBob,
};
const modelPoint = new Vector3();

export function createHairShape(style: HairStyle): Shape {
  const measureStyle = STYLE_SHAPES[style];
  return point => HEAD_SCALE * measureStyle(modelPoint.copy(point).multiplyScalar(1 / HEAD_SCALE));
}
