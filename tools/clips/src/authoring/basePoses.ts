import type { Pose } from '../pose/types';
import { plantFoot, plantForearm, plantHand, plantHeel, plantKnee } from './contacts';
import { ARMS_AT_SIDES, HANDS_ON_HIPS } from './handPlacements';
import { orientFoot, orientHand } from './orientation';

export const STANDING = {
  position: { y: 0.907 },
  arms: ARMS_AT_SIDES,
  legs: plantFoot({ x: 0.115, z: 0.115, yaw: 5 }),
} satisfies Pose;

export const HIGH_PLANK = {
  position: { y: 0.42 },
  rotation: { pitch: 72 },
  head: { pitch: -8 },
  shoulders: { protraction: 0.015 },
  arms: plantHand({ x: 0.23, z: 0.37, swivel: 30 }),
  legs: plantFoot({ x: 0.09, z: -0.86, heelLift: 72 }),
  constraints: { knee: 4, elbow: 8, hip: 3 },
} satisfies Pose;

/** Shares its feet with `HIGH_PLANK`. */
export const FOREARM_PLANK = {
  ...HIGH_PLANK,
  position: { y: 0.28 },
  rotation: { pitch: 83 },
  arms: plantForearm({ x: 0.17, z: 0.44, yaw: -10 }),
  constraints: { knee: 4 },
} satisfies Pose;

/** On the back, head toward −Z. */
export const SUPINE = {
  position: { y: 0.115 },
  rotation: { pitch: -90.5 },
  head: { pitch: 2 },
  shoulders: { protraction: -0.025 },
  arms: { ...plantHand({ x: 0.26, z: 0.053 }), pole: { x: 1, y: -0.2 } },
  legs: plantHeel({ x: 0.1, z: 0.876, toeLift: 72 }),
} satisfies Pose;

export const SUPINE_KNEES_BENT = {
  ...SUPINE,
  legs: plantFoot({ x: 0.115, z: 0.56 }),
} satisfies Pose;

/** Face down, head toward +Z, arms overhead. */
export const PRONE = {
  position: { y: 0.108 },
  rotation: { pitch: 89 },
  head: { pitch: -12 },
  shoulders: { elevation: 0.025 },
  arms: { ...plantHand({ x: 0.24, z: 1.01 }), pole: { x: 1, y: -0.2 } },
  legs: { target: { x: 0.1, y: 0.036, z: -0.9635 }, rotation: { pitch: 155 } },
} satisfies Pose;

export const QUADRUPED = {
  position: { y: 0.47 },
  rotation: { pitch: 80 },
  arms: plantHand({ x: 0.18, z: 0.47, swivel: 15 }),
  legs: plantKnee({ x: 0.095, z: 0 }),
  constraints: { elbow: 8 },
} satisfies Pose;

/** Shares its knees with `QUADRUPED`. */
export const TALL_KNEELING = {
  position: { y: 0.47 },
  arms: ARMS_AT_SIDES,
  legs: QUADRUPED.legs,
} satisfies Pose;

/** On the right knee, with the left foot in front. */
export const HALF_KNEELING = {
  ...TALL_KNEELING,
  arms: HANDS_ON_HIPS,
  leftLeg: plantFoot({ x: 0.115, z: 0.55 }),
} satisfies Pose;

/** Upright, with straight legs and the hands on the thighs. */
export const SEATED = {
  position: { y: 0.098 },
  rotation: { pitch: -10 },
  spine: { pitch: 14 },
  arms: {
    target: { x: 0.125, y: 0.212, z: 0.2 },
    rotation: { pitch: 8, roll: -15 },
    swivel: 20,
    curl: 8,
  },
  legs: plantHeel({ x: 0.1, z: 0.886, toeLift: 80 }),
} satisfies Pose;

/** Leaning back on the hands, with bent knees and flat feet. */
export const SEATED_KNEES_BENT = {
  position: { y: 0.11 },
  rotation: { pitch: -30 },
  spine: { pitch: 6 },
  head: { pitch: 16 },
  arms: plantHand({ x: 0.23, z: -0.3, yaw: 20, swivel: 10 }),
  legs: plantFoot({ x: 0.115, z: 0.64 }),
} satisfies Pose;

/** On the right side, facing +X, head toward +Z and resting on the lower arm. */
export const SIDE_LYING = {
  position: { y: 0.17 },
  rotation: { yaw: 90, roll: 90 },
  spine: { roll: -9 },
  head: { roll: 8 },
  tiltAxis: 'roll',
  leftArm: HANDS_ON_HIPS,
  rightArm: {
    target: { x: -0.02, y: 0.026, z: 1.02 },
    rotation: orientHand({ fingers: { z: 1 }, palm: { y: -1 } }),
    pole: { x: -1 },
  },
  leftLeg: {
    target: { x: 0.125, y: 0.145, z: -0.876 },
    rotation: orientFoot({ toes: { x: 1 }, sole: { z: -1 } }),
  },
  rightLeg: {
    target: { x: -0.125, y: 0.049, z: -0.882 },
    rotation: orientFoot({ toes: { x: -1 }, sole: { z: -1 } }),
  },
} satisfies Pose;

/** On the right forearm, facing +X, head toward +Z. */
export const SIDE_PLANK = {
  position: { y: 0.3 },
  rotation: { yaw: 90, roll: 74 },
  tiltAxis: 'roll',
  leftArm: { abduction: 104, bend: 6, rotation: { yaw: -80 }, curl: 8 },
  rightArm: plantForearm({ x: 0, z: 0.47, yaw: -90 }),
  leftLeg: { target: { x: 0.125, y: 0.14, z: -0.87 }, rotation: { yaw: 90, roll: 78 } },
  rightLeg: { target: { x: -0.125, y: 0.047, z: -0.84 }, rotation: { yaw: -90, roll: -78 } },
  constraints: { knee: 6, pelvisY: 0.335 },
} satisfies Pose;

/** Hands at z = 0, back toward +Z. The heels touch a wall in front at distance 0.3. */
export const HANDSTAND = {
  position: { y: 1.06, z: 0.11 },
  rotation: { pitch: 188 },
  head: { pitch: -20 },
  shoulders: { elevation: 0.035 },
  tiltAxis: 'none',
  arms: { ...plantHand({ x: 0.22, z: 0 }), pole: { x: 0.5, z: -1 } },
  legs: { flexion: 2.8, abduction: -1, bend: 3, rotation: { pitch: 25 } },
  constraints: { elbow: 6, pelvisZ: 0.11 },
} satisfies Pose;
