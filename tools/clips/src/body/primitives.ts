// Signed distance primitives. Distances are in metres and negative inside.
import { Vector3, type Vector3Tuple } from 'three';

import { clamp } from '../math/scalar';

/** Signed distance from a point in the shape's local space. */
export type Shape = (point: Vector3) => number;

export interface Ellipsoid {
  center: Vector3;
  inverseRadii: Vector3;
}

export interface Capsule {
  start: Vector3;
  axis: Vector3;
  inverseSquaredLength: number;
  startRadius: number;
  radiusChange: number;
}

/** Avoids 0 / 0 at the centre of an ellipsoid. */
const CENTER_EPSILON = 1e-9;

export function createEllipsoid({
  center,
  radii,
}: {
  center: Vector3Tuple;
  radii: Vector3Tuple;
}): Ellipsoid {
  return {
    center: new Vector3(...center),
    inverseRadii: new Vector3(1, 1, 1).divide(new Vector3(...radii)),
  };
}

/** `radii` holds the radius at `start` and at `end`. */
export function createCapsule(options: {
  start: Vector3Tuple;
  end: Vector3Tuple;
  radii: [number, number];
}): Capsule {
  const start = new Vector3(...options.start);
  const axis = new Vector3(...options.end).sub(start);
  const [startRadius, endRadius] = options.radii;
  return {
    start,
    axis,
    inverseSquaredLength: 1 / axis.lengthSq(),
    startRadius,
    radiusChange: endRadius - startRadius,
  };
}

/** First-order distance estimate, exact on the surface. */
export function measureEllipsoid(point: Vector3, { center, inverseRadii }: Ellipsoid): number {
  const x = (point.x - center.x) * inverseRadii.x + CENTER_EPSILON;
  const y = (point.y - center.y) * inverseRadii.y;
  const z = (point.z - center.z) * inverseRadii.z;
  const gradientX = x * inverseRadii.x;
  const gradientY = y * inverseRadii.y;
  const gradientZ = z * inverseRadii.z;
  const radius = Math.sqrt(x * x + y * y + z * z);
  return (
    (radius * (radius - 1)) /
    Math.sqrt(gradientX * gradientX + gradientY * gradientY + gradientZ * gradientZ)
  );
}

export function measureCapsule(point: Vector3, capsule: Capsule): number {
  const { start, axis } = capsule;
  let x = point.x - start.x;
  let y = point.y - start.y;
  let z = point.z - start.z;
  const fraction = clamp(
    (x * axis.x + y * axis.y + z * axis.z) * capsule.inverseSquaredLength,
    0,
    1,
  );
  x -= axis.x * fraction;
  y -= axis.y * fraction;
  z -= axis.z * fraction;
  return Math.sqrt(x * x + y * y + z * z) - capsule.startRadius - capsule.radiusChange * fraction;
}
