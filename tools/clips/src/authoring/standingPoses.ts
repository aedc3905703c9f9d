import type { Keyframe, Pose } from '../pose/types';
import { STANDING } from './basePoses';
import { plantFoot } from './contacts';

/** With 4 keys, monotone interpolation flattens a circle toward a diamond. */
const KEYS_PER_CIRCLE = 8;

/** The feet a little wider than the shoulders. */
export const STANDING_FEET_APART = {
  ...STANDING,
  position: { y: 0.898 },
  legs: plantFoot({ x: 0.23, z: 0.115, yaw: 10 }),
} satisfies Pose;

/** The feet under the hip joints, so that a short weight shift frees one leg. */
export const STANDING_NARROW = {
  ...STANDING,
  legs: plantFoot({ x: 0.09, z: 0.115, yaw: 5 }),
} satisfies Pose;

/** `STANDING_NARROW` with the centre of mass over the left foot. */
export const WEIGHT_ON_LEFT_LEG = {
  ...STANDING_NARROW,
  position: { x: 0.075, y: 0.905, z: 0.015 },
} satisfies Pose;

/** `STANDING_NARROW` with the centre of mass over the right foot. */
export const WEIGHT_ON_RIGHT_LEG = {
  ...STANDING_NARROW,
  position: { ...WEIGHT_ON_LEFT_LEG.position, x: -WEIGHT_ON_LEFT_LEG.position.x },
} satisfies Pose;

/**
 * One revolution in `period` seconds from `startTime`, without its closing key.
 * `createPose` receives the angle in radians, from 0.
 */
export function createCircleKeyframes(
  createPose: (angle: number) => Pose,
  { startTime = 0, period }: { startTime?: number; period: number },
): Keyframe[] {
  return Array.from({ length: KEYS_PER_CIRCLE }, (_, index) => {
    const fraction = index / KEYS_PER_CIRCLE;
    return { time: startTime + fraction * period, pose: createPose(2 * Math.PI * fraction) };
  });
}
