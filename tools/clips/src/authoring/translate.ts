import type { Coordinates } from '../math/transform';
import type { Constraints, Limb, Pose } from '../pose/types';
import { LIMBS, mapLimbs } from '../rig/dimensions';

function addOffset(
  { x = 0, y = 0, z = 0 }: Coordinates,
  offset: Required<Coordinates>,
): Coordinates {
  return { x: x + offset.x, y: y + offset.y, z: z + offset.z };
}

function translateLimb(limb: Limb | undefined, offset: Required<Coordinates>): Limb | undefined {
  if (!limb?.target || (limb.space ?? 'world') !== 'world') {
    return limb;
  }
  return {
    ...limb,
    target: addOffset(limb.target, offset),
    jointTarget: limb.jointTarget && addOffset(limb.jointTarget, offset),
  };
}

function translateConstraints(constraints: Constraints, y: number, z: number): Constraints {
  const addIfSet = (value: number | undefined, offset: number): number | undefined =>
    value === undefined ? undefined : value + offset;
  return {
    ...constraints,
    pelvisY: addIfSet(constraints.pelvisY, y),
    pelvisZ: addIfSet(constraints.pelvisZ, z),
    shoulderY: addIfSet(constraints.shoulderY, y),
    shoulderZ: addIfSet(constraints.shoulderZ, z),
    torsoClearance: addIfSet(constraints.torsoClearance, y),
  };
}

/** Moves a whole pose, with its world targets. The result sets all four limbs by side. */
export function translatePose(pose: Pose, { x = 0, y = 0, z = 0 }: Coordinates): Pose {
  return {
    ...pose,
    position: addOffset(pose.position, { x, y, z }),
    constraints: pose.constraints && translateConstraints(pose.constraints, y, z),
    ...mapLimbs(name => {
      const { kind, sideSign } = LIMBS[name];
      return translateLimb(pose[name] ?? (kind === 'arm' ? pose.arms : pose.legs), {
        x: sideSign * x,
        y,
        z,
      });
    }),
  };
}
