// Building blocks for exercises that are done lying or sitting on the floor.
import type { Pose, TargetedLimb } from '../pose/types';
import { SIDE_LYING, SUPINE, SUPINE_KNEES_BENT } from './basePoses';
import { orientFoot, orientHand } from './orientation';

/** The backs of the hands rest on the floor. */
export const SUPINE_ARMS_OVERHEAD = {
  ...SUPINE,
  shoulders: { elevation: 0.02, protraction: -0.025 },
  arms: { flexion: 182.2, abduction: 10, bend: 6, rotation: { yaw: 80 }, curl: 8 },
  tiltAxis: 'none',
  constraints: { torsoClearance: 0 },
} satisfies Pose;

/** The upper back stays on the floor, so `rotation.pitch` sets the height of the hips. */
export const BRIDGE_BOTTOM = {
  ...SUPINE_KNEES_BENT,
  arms: { ...SUPINE.arms, pole: { x: 1, y: -0.1 } },
  tiltAxis: 'none',
  constraints: { torsoClearance: 0, shoulderZ: -0.468 },
} satisfies Pose;

export const BRIDGE_TOP = {
  ...BRIDGE_BOTTOM,
  position: { y: 0.35, z: -0.06 },
  rotation: { pitch: -120 },
  spine: { pitch: 7 },
  head: { pitch: 47 },
  shoulders: { protraction: -0.012 },
} satisfies Pose;

/** The head rests on the lower arm, whose bent elbow shortens the figure for a closer camera. */
export const SIDE_LYING_ELBOW_BENT = {
  ...SIDE_LYING,
  head: { roll: 31 },
  rightArm: {
    target: { x: -0.24, y: 0.026, z: 0.85 },
    rotation: orientHand({ fingers: { x: -1, z: 0.4 }, palm: { y: -1 } }),
    pole: { x: 1, z: 0.6 },
  },
} satisfies Pose;

/**
 * `legs` with the soles together and the balls of the feet at `z`. `kneeSlope` is the rise of each
 * knee per unit of its outward offset.
 */
export function joinSoles({ z, kneeSlope }: { z: number; kneeSlope: number }): TargetedLimb {
  return {
    target: { x: 0.036, y: 0.05, z },
    rotation: orientFoot({ toes: { z: 1 }, sole: { x: -1, y: -0.35 } }),
    pole: { x: 1, y: kneeSlope },
  };
}
