// Values for `arms`, `leftArm` or `rightArm`. They follow the trunk in any pose.
import type { FreeLimb, TargetedLimb } from '../pose/types';
import { orientHand } from './orientation';

export const ARMS_AT_SIDES: FreeLimb = { flexion: -3, abduction: 9, bend: 14 };

/** At shoulder height when the trunk is upright, palms down. */
export const ARMS_FORWARD: FreeLimb = { flexion: 86, bend: 8, rotation: { yaw: 80 }, curl: 8 };

/** A T shape, palms down. */
export const ARMS_SIDEWAYS: FreeLimb = { abduction: 88, bend: 5, curl: 8 };

/** Reached from the sides through the front, palms facing each other. */
export const ARMS_OVERHEAD: FreeLimb = { flexion: 168, abduction: 10, bend: 6, curl: 8 };

/** Reached from the sides through the T shape, palms facing forward. */
export const ARMS_OVERHEAD_WIDE: FreeLimb = {
  abduction: 160,
  twist: 70,
  bend: 8,
  rotation: { yaw: -20 },
  curl: 8,
};

export const HANDS_ON_HIPS: TargetedLimb = {
  space: 'pelvis',
  target: { x: 0.182, y: 0.135, z: -0.012 },
  rotation: orientHand({ fingers: { x: -0.4, y: -0.55, z: 0.75 }, palm: { x: -1, z: -0.35 } }),
  pole: { x: 1, z: -0.45 },
  curl: 16,
};

export const HANDS_BEHIND_HEAD: TargetedLimb = {
  space: 'head',
  target: { x: 0.125, y: 0.06, z: -0.055 },
  rotation: orientHand({ fingers: { x: -0.65, y: 0.1, z: -0.75 }, palm: { x: -0.75, z: 0.65 } }),
  pole: { x: 1, y: -0.2, z: 0.5 },
  curl: 28,
};

export const PALMS_TOGETHER: TargetedLimb = {
  space: 'chest',
  target: { x: 0.026, y: 0.02, z: 0.2 },
  rotation: orientHand({ fingers: { x: -0.05, y: 1, z: 0.35 }, palm: { x: -1 } }),
  pole: { x: 1, y: -0.9 },
};

export const FISTS_IN_GUARD: TargetedLimb = {
  space: 'chest',
  target: { x: 0.115, y: 0.17, z: 0.235 },
  rotation: orientHand({ fingers: { x: -0.2, y: 1, z: 0.35 }, palm: { x: -1, z: -0.5 } }),
  pole: { x: 0.25, y: -1 },
  curl: 88,
};

/** One forearm lies over the other, so this sets both arms: spread it into a pose. */
export const ARMS_CROSSED_ON_CHEST: Record<'leftArm' | 'rightArm', TargetedLimb> = {
  leftArm: {
    space: 'chest',
    target: { x: -0.035, y: 0.085, z: 0.148 },
    rotation: orientHand({ fingers: { x: -0.75, y: 0.55, z: -0.36 }, palm: { z: -1 } }),
    pole: { x: 0.45, y: -1, z: 0.4 },
    curl: 14,
  },
  rightArm: {
    space: 'chest',
    target: { x: -0.03, y: 0.095, z: 0.195 },
    rotation: orientHand({ fingers: { x: -0.7, y: 0.45, z: -0.6 }, palm: { z: -1 } }),
    pole: { x: 0.45, y: -1, z: 0.5 },
    curl: 14,
  },
};
