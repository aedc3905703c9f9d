import { Euler } from 'three';

import { RADIANS_PER_DEGREE } from '../math/scalar';
import {
  type Coordinates,
  createOrientation,
  createVector,
  type Rotation,
} from '../math/transform';

function createRotation(forward: Coordinates, downward: Coordinates): Rotation {
  const zAxis = createVector(forward).normalize();
  const yAxis = createVector(downward).negate().projectOnPlane(zAxis);
  if (yAxis.lengthSq() < Number.EPSILON) {
    throw new RangeError(
      `directions must not be parallel, got ${JSON.stringify([forward, downward])}`,
    );
  }
  yAxis.normalize();
  const orientation = createOrientation(yAxis.clone().cross(zAxis), yAxis);
  const { x, y, z } = new Euler().setFromQuaternion(orientation, 'YXZ');
  return {
    pitch: x / RADIANS_PER_DEGREE,
    yaw: y / RADIANS_PER_DEGREE,
    roll: z / RADIANS_PER_DEGREE,
  };
}

/** The `rotation` of a targeted arm whose fingers point, and whose palm faces, as given. */
export function orientHand({
  fingers,
  palm,
}: {
  fingers: Coordinates;
  palm: Coordinates;
}): Rotation {
  return createRotation(fingers, palm);
}

/** The `rotation` of a targeted leg whose toes point, and whose sole faces, as given. */
export function orientFoot({ toes, sole }: { toes: Coordinates; sole: Coordinates }): Rotation {
  return createRotation(toes, sole);
}
