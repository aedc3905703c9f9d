// Metres. Bones extend along local −Y and hinge about local X.

export const LIMB_NAMES = ['leftArm', 'rightArm', 'leftLeg', 'rightLeg'] as const;
export type LimbName = (typeof LIMB_NAMES)[number];

export interface LimbDimensions {
  kind: 'arm' | 'leg';
  upperLength: number;
  lowerLength: number;
  /** 1 when the joint points forward (knee), −1 when it points backward (elbow). */
  bendSign: number;
  /** 1 on the left (+X), −1 on the right. */
  sideSign: number;
}

export const ARM = { kind: 'arm', upperLength: 0.29, lowerLength: 0.25, bendSign: -1 } as const;
export const LEG = { kind: 'leg', upperLength: 0.42, lowerLength: 0.41, bendSign: 1 } as const;

export const LIMBS: Record<LimbName, LimbDimensions> = {
  leftArm: { ...ARM, sideSign: 1 },
  rightArm: { ...ARM, sideSign: -1 },
  leftLeg: { ...LEG, sideSign: 1 },
  rightLeg: { ...LEG, sideSign: -1 },
};

/** From the pelvis upward: each joint's offset and its share of the pose's `spine` rotation. */
export const SPINE_JOINTS = [
  { offset: { y: 0.09, z: -0.02 }, share: { pitch: 0.35, yaw: 0.2, roll: 1 / 3 } },
  { offset: { y: 0.11, z: 0 }, share: { pitch: 0.35, yaw: 0.4, roll: 1 / 3 } },
  { offset: { y: 0.11, z: 0 }, share: { pitch: 0.3, yaw: 0.4, roll: 1 / 3 } },
];
export const NECK_OFFSET = { y: 0.215 };
export const HEAD_OFFSET = { y: 0.095, z: 0.014 };
export const SHOULDER_OFFSET = { x: 0.163, y: 0.158, z: 0.008 };
export const HIP_OFFSET_X = 0.085;

// In foot space, whose origin is the ankle.
export const BALL_OFFSET = { y: -0.055, z: 0.125 };
/** Centre of the heel's rounded edge: a foot that pivots here keeps touching the floor. */
export const HEEL_PIVOT_OFFSET = { y: -0.068, z: -0.054 };
export const SOLE_Y = -0.08;
export const BALL_HEIGHT = BALL_OFFSET.y - SOLE_Y;
export const TOE_LENGTH = 0.072;

export function mapLimbs<Value>(createValue: (name: LimbName) => Value): Record<LimbName, Value> {
  return {
    leftArm: createValue('leftArm'),
    rightArm: createValue('rightArm'),
    leftLeg: createValue('leftLeg'),
    rightLeg: createValue('rightLeg'),
  };
}
