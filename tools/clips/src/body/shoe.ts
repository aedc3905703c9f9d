// Foot space: the origin is the ankle and the toes point along +Z.
import { Vector3 } from 'three';

import { RADIANS_PER_DEGREE, smoothMax, smoothMin } from '../math/scalar';
import { BALL_HEIGHT, BALL_OFFSET, SOLE_Y } from '../rig/dimensions';
import { createLoft, measureLoft } from './loft';
import {
  createCapsule,
  createEllipsoid,
  measureCapsule,
  measureEllipsoid,
  type Shape,
} from './primitives';

/** Lofted from heel to ball: its Y axis is the foot's Z axis. */
const UPPER = createLoft({
  lowCap: 0.036,
  highCap: 0.022,
  sections: [
    { y: -0.03, radiusX: 0.037, radiusZ: 0.068 },
    { y: 0.02, radiusX: 0.04, radiusZ: 0.07 },
    { y: 0.075, radiusX: 0.045, radiusZ: 0.05 },
    { y: 0.125, radiusX: 0.048, radiusZ: 0.036 },
  ],
});
const UPPER_AXIS_Y = -0.062;
const COLLAR = createCapsule({
  start: [0, -0.04, -0.012],
  end: [0, -0.018, -0.004],
  radii: [0.036, 0.036],
});
const TOE_FRONT = createEllipsoid({ center: [0, -0.008, 0.006], radii: [0.047, 0.034, 0.066] });
const TOE_REAR = createEllipsoid({ center: [0, -0.008, 0.006], radii: [0.047, 0.034, 0.02] });
const SOLE_EDGE_RADIUS = 0.01;
const SOLE_THICKNESS = 0.011;
const COLLAR_BLEND_RADIUS = 0.012;
const TOE_BLEND_RADIUS = 0.006;

const loftPoint = new Vector3();
const toePoint = new Vector3();

/** A shoe whose toe box is bent upward by `toeBend` degrees. */
export function createShoe(toeBend: number): { shape: Shape; isSole: (point: Vector3) => boolean } {
  const sine = Math.sin(toeBend * RADIANS_PER_DEGREE);
  const cosine = Math.cos(toeBend * RADIANS_PER_DEGREE);

  function updateToePoint(point: Vector3): void {
    const y = point.y - BALL_OFFSET.y;
    const z = point.z - BALL_OFFSET.z;
    toePoint.set(point.x, y * cosine - z * sine, y * sine + z * cosine);
  }

  function measureShoe(point: Vector3): number {
    loftPoint.set(point.x, point.z, point.y - UPPER_AXIS_Y);
    const upper = smoothMax(measureLoft(loftPoint, UPPER), SOLE_Y - point.y, SOLE_EDGE_RADIUS);
    const rear = smoothMin(upper, measureCapsule(point, COLLAR), COLLAR_BLEND_RADIUS);
    updateToePoint(point);
    const toeBox = measureEllipsoid(
      toePoint,
      toePoint.z > TOE_FRONT.center.z ? TOE_FRONT : TOE_REAR,
    );
    return smoothMin(
      rear,
      smoothMax(toeBox, -BALL_HEIGHT - toePoint.y, SOLE_EDGE_RADIUS),
      TOE_BLEND_RADIUS,
    );
  }

  function isSole(point: Vector3): boolean {
    updateToePoint(point);
    return point.y - SOLE_Y < SOLE_THICKNESS || toePoint.y + BALL_HEIGHT < SOLE_THICKNESS;
  }

  return { shape: measureShoe, isSole };
}
