import type { Quaternion, Vector3 } from 'three';

import { type Coordinates, createQuaternion, createVector, type Rotation } from '../math/transform';
import type {
  Constraints,
  FreeLimb,
  Pose,
  TargetedLimb,
  TargetSpace,
  TiltAxis,
} from '../pose/types';
import { type LimbDimensions, type LimbName, LIMBS, mapLimbs } from './dimensions';

const RELAXED_FINGER_CURL = 22;
/** Turns hand space (fingers −Y, palm +Z) to fingers +Z, palm down. */
const PALM_DOWN = createQuaternion({ pitch: 90, yaw: 180 });

export interface FreeLimbState {
  space: 'joint';
  flexion: number;
  abduction: number;
  horizontalFlexion: number;
  twist: number;
  bend: number;
  orientation: Quaternion;
  curl: number;
}

export interface TargetedLimbState {
  space: TargetSpace;
  target: Vector3;
  orientation: Quaternion;
  toeLift: number;
  swivel: number;
  pole?: Vector3;
  jointTarget?: Vector3;
  curl: number;
}

export type LimbState = FreeLimbState | TargetedLimbState;

export interface TrunkState {
  position: Vector3;
  rotation: Required<Rotation>;
  spine: Required<Rotation>;
  head: Required<Rotation>;
  shoulderElevation: number;
  shoulderProtraction: number;
}

/** A pose with its defaults filled in and its right limbs mirrored. */
export interface PoseState {
  trunk: TrunkState;
  limbs: Record<LimbName, LimbState>;
  constraints: Constraints;
  tiltAxis: TiltAxis;
}

function completeRotation({ pitch = 0, yaw = 0, roll = 0 }: Rotation = {}): Required<Rotation> {
  return { pitch, yaw, roll };
}

function createFreeLimbState(limb: FreeLimb, { kind, sideSign }: LimbDimensions): FreeLimbState {
  const { pitch, yaw, roll } = completeRotation(limb.rotation);
  const isArm = kind === 'arm';
  return {
    space: 'joint',
    flexion: limb.flexion ?? 0,
    abduction: sideSign * (limb.abduction ?? 0),
    horizontalFlexion: sideSign * (limb.horizontalFlexion ?? 0),
    twist: sideSign * (limb.twist ?? 0),
    bend: limb.bend ?? 0,
    // A neutral hand faces the thigh, a quarter turn from hand space.
    orientation: createQuaternion({
      pitch: isArm ? -pitch : pitch,
      yaw: sideSign * (isArm ? -(90 + yaw) : yaw),
      roll: sideSign * roll,
    }),
    curl: limb.curl ?? (isArm ? RELAXED_FINGER_CURL : 0),
  };
}

function createTargetedLimbState(
  limb: TargetedLimb,
  { kind, sideSign }: LimbDimensions,
): TargetedLimbState {
  const { pitch, yaw, roll } = completeRotation(limb.rotation);
  const orientation = createQuaternion({ pitch, yaw: sideSign * yaw, roll: sideSign * roll });
  const applySide = (point: Coordinates): Vector3 =>
    createVector({ ...point, x: sideSign * (point.x ?? 0) });
  return {
    space: limb.space ?? 'world',
    target: applySide(limb.target),
    orientation: kind === 'arm' ? orientation.multiply(PALM_DOWN) : orientation,
    toeLift: limb.toeLift ?? 0,
    swivel: sideSign * (limb.swivel ?? 0),
    pole: limb.pole && applySide(limb.pole),
    jointTarget: limb.jointTarget && applySide(limb.jointTarget),
    curl: limb.curl ?? 0,
  };
}

export function createPoseState(pose: Pose): PoseState {
  return {
    trunk: {
      position: createVector(pose.position),
      rotation: completeRotation(pose.rotation),
      spine: completeRotation(pose.spine),
      head: completeRotation(pose.head),
      shoulderElevation: pose.shoulders?.elevation ?? 0,
      shoulderProtraction: pose.shoulders?.protraction ?? 0,
    },
    limbs: mapLimbs(name => {
      const dimensions = LIMBS[name];
      const limb = pose[name] ?? (dimensions.kind === 'arm' ? pose.arms : pose.legs) ?? {};
      return limb.target
        ? createTargetedLimbState(limb, dimensions)
        : createFreeLimbState(limb, dimensions);
    }),
    constraints: pose.constraints ?? {},
    tiltAxis: pose.tiltAxis ?? 'pitch',
  };
}
