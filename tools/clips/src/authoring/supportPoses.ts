// Building blocks of the exercises in which the arms bear weight.
import type { Pose, TargetedLimb } from '../pose/types';
import { HIGH_PLANK } from './basePoses';
import { plantFoot, plantHand } from './contacts';

/** A high plank that stays stable on one arm: hands under the shoulders and feet apart. */
export const WIDE_STANCE_PLANK = {
  ...HIGH_PLANK,
  arms: plantHand({ x: 0.17, z: 0.38 }),
  legs: plantFoot({ x: 0.21, z: -0.85, heelLift: 72 }),
} satisfies Pose;

/** A relaxed hand above the floor, palm down, with the wrist at (x, y, z). */
export function liftHand(target: { x: number; y: number; z: number }): TargetedLimb {
  return { target, rotation: { pitch: 15 }, swivel: 20, curl: 10 };
}
