// Hand space: the origin is the wrist, the fingers point along −Y, the palm +Z and the thumb +X.
import type { Vector3 } from 'three';
import { type Vector3Tuple } from 'three';

import { lerp, RADIANS_PER_DEGREE, smoothMin, smoothstep } from '../math/scalar';
import { type Capsule, createCapsule, measureCapsule, type Shape } from './primitives';

/** A rectangle that widens from the wrist, inflated by `radius`. */
const PALM = {
  centerY: -0.053,
  centerZ: 0.008,
  halfLength: 0.032,
  wristHalfWidth: 0.012,
  knuckleHalfWidth: 0.025,
  taperStartY: -0.01,
  taperEndY: -0.06,
  radius: 0.0145,
};
const KNUCKLE = { y: -0.09, z: 0.01 };
const FINGERS = [
  { baseX: 0.028, tipX: 0.037, segmentLength: 0.036 },
  { baseX: 0.009, tipX: 0.012, segmentLength: 0.04 },
  { baseX: -0.01, tipX: -0.013, segmentLength: 0.037 },
  { baseX: -0.028, tipX: -0.037, segmentLength: 0.029 },
];
const FINGER_RADII = { base: 0.0105, middle: 0.0098, tip: 0.0085 };
const FINGER_BLEND_RADIUS = 0.008;
const THUMB_BLEND_RADIUS = 0.012;

function createFingerSegments(angle: number): Capsule[] {
  return FINGERS.flatMap(({ baseX, tipX, segmentLength }) => {
    const middleY = KNUCKLE.y - segmentLength * Math.cos(angle);
    const middleZ = KNUCKLE.z + segmentLength * Math.sin(angle);
    const middle: Vector3Tuple = [(baseX + tipX) / 2, middleY, middleZ];
    const tipY = middleY - segmentLength * Math.cos(2 * angle);
    const tipZ = middleZ + segmentLength * Math.sin(2 * angle);
    return [
      createCapsule({
        start: [baseX, KNUCKLE.y, KNUCKLE.z],
        end: middle,
        radii: [FINGER_RADII.base, FINGER_RADII.middle],
      }),
      createCapsule({
        start: middle,
        end: [tipX, tipY, tipZ],
        radii: [FINGER_RADII.middle, FINGER_RADII.tip],
      }),
    ];
  });
}

function measurePalm(point: Vector3): number {
  const taper = smoothstep(PALM.taperStartY, PALM.taperEndY, point.y);
  const x = Math.max(
    0,
    Math.abs(point.x) - lerp(PALM.wristHalfWidth, PALM.knuckleHalfWidth, taper),
  );
  const y = Math.max(0, Math.abs(point.y - PALM.centerY) - PALM.halfLength);
  const z = point.z - PALM.centerZ;
  return Math.sqrt(x * x + y * y + z * z) - PALM.radius;
}

/** A hand whose finger joints are each bent by `curl` degrees. */
export function createHandShape(curl: number): Shape {
  const angle = curl * RADIANS_PER_DEGREE;
  const segments = createFingerSegments(angle);
  const thumb = createCapsule({
    start: [0.02, -0.032, 0.008],
    end: [0.064 - 0.04 * Math.sin(angle), -0.09, 0.013 + 0.048 * Math.sin(angle)],
    radii: [0.015, 0.0095],
  });
  return point => {
    let fingers = Infinity;
    for (const segment of segments) {
      fingers = Math.min(fingers, measureCapsule(point, segment));
    }
    const hand = smoothMin(measurePalm(point), fingers, FINGER_BLEND_RADIUS);
    return smoothMin(hand, measureCapsule(point, thumb), THUMB_BLEND_RADIUS);
  };
}
