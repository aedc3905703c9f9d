import { Quaternion, type Vector3 } from 'three';

import { lerp, RADIANS_PER_DEGREE } from '../math/scalar';
import {
  createChildTransform,
  createQuaternion,
  createVector,
  type Transform,
  transformDirection,
  transformPoint,
  X_AXIS,
} from '../math/transform';
import { BALL_OFFSET, HEEL_PIVOT_OFFSET, type LimbDimensions } from './dimensions';
import type { TwoBoneGoal } from './inverseKinematics';
import type { FreeLimbState, LimbState, TargetedLimbState } from './poseState';
import { getLimbRoot, type Trunk } from './trunk';

/** The world-space form that free and targeted limbs share, so that they can be blended. */
export interface LimbGoal extends TwoBoneGoal {
  endOrientation: Quaternion;
  curl: number;
}

/** World transform of the wrist or ankle that a targeted limb asks for. */
export function resolveEndTransform(
  limb: TargetedLimbState,
  trunk: Trunk,
  { kind }: LimbDimensions,
): Transform {
  const target = createChildTransform(trunk[limb.space], limb.target, limb.orientation);
  if (kind === 'arm') {
    return target;
  }
  const ballToHeel = createVector(HEEL_PIVOT_OFFSET).sub(createVector(BALL_OFFSET));
  const heel = createChildTransform(target, ballToHeel, createQuaternion({ pitch: -limb.toeLift }));
  return { ...heel, position: transformPoint(heel, createVector(HEEL_PIVOT_OFFSET).negate()) };
}

function resolveFreeGoal(limb: FreeLimbState, trunk: Trunk, dimensions: LimbDimensions): LimbGoal {
  const { upperLength, lowerLength, bendSign } = dimensions;
  const root = getLimbRoot(trunk, dimensions);
  const swing = createQuaternion({
    yaw: -limb.horizontalFlexion,
    pitch: -limb.flexion,
    roll: limb.abduction,
  });
  const upper = createChildTransform(
    root,
    {},
    swing.multiply(createQuaternion({ yaw: limb.twist })),
  );
  const jointRotation = createQuaternion({ pitch: bendSign * limb.bend });
  const lower = createChildTransform(upper, { y: -upperLength }, jointRotation);
  const offset = transformPoint(lower, { y: -lowerLength }).sub(root.position);
  const axis = offset.clone().normalize();
  return {
    axis,
    distance: offset.length(),
    pole: axis.clone().cross(transformDirection(upper, X_AXIS)).multiplyScalar(bendSign),
    endOrientation: lower.orientation.multiply(limb.orientation),
    curl: limb.curl,
  };
}

function resolvePole(
  limb: TargetedLimbState,
  trunk: Trunk,
  dimensions: LimbDimensions,
  axis: Vector3,
): Vector3 {
  const root = getLimbRoot(trunk, dimensions);
  if (limb.jointTarget) {
    return limb.jointTarget.clone().sub(root.position);
  }
  if (limb.pole) {
    return transformDirection(trunk[limb.space], limb.pole);
  }
  return axis
    .clone()
    .cross(transformDirection(root, X_AXIS))
    .multiplyScalar(dimensions.bendSign)
    .applyAxisAngle(axis, -dimensions.bendSign * limb.swivel * RADIANS_PER_DEGREE);
}

export function resolveLimbGoal(
  limb: LimbState,
  trunk: Trunk,
  dimensions: LimbDimensions,
): LimbGoal {
  if (limb.space === 'joint') {
    return resolveFreeGoal(limb, trunk, dimensions);
  }
  const end = resolveEndTransform(limb, trunk, dimensions);
  const offset = end.position.sub(getLimbRoot(trunk, dimensions).position);
  const axis = offset.clone().normalize();
  return {
    axis,
    distance: offset.length(),
    pole: resolvePole(limb, trunk, dimensions, axis).projectOnPlane(axis).normalize(),
    endOrientation: end.orientation,
    curl: limb.curl,
  };
}

/** Swings the axis along the shortest arc and turns the pole about it by the remaining angle. */
export function blendLimbGoals(
  start: LimbGoal,
  end: LimbGoal,
  weight: number,
  orientationWeight: number,
): LimbGoal {
  const fullSwing = new Quaternion().setFromUnitVectors(start.axis, end.axis);
  const swing = new Quaternion().slerp(fullSwing, weight);
  const swungPole = start.pole.clone().applyQuaternion(fullSwing);
  const twist = Math.atan2(
    swungPole.clone().cross(end.pole).dot(end.axis),
    swungPole.dot(end.pole),
  );
  const axis = start.axis.clone().applyQuaternion(swing);
  return {
    axis,
    distance: lerp(start.distance, end.distance, weight),
    pole: start.pole
      .clone()
      .applyQuaternion(swing)
      .applyAxisAngle(axis, twist * weight),
    endOrientation: start.endOrientation.clone().slerp(end.endOrientation, orientationWeight),
    curl: lerp(start.curl, end.curl, orientationWeight),
  };
}
