import { Quaternion, Vector3 } from 'three';

import {
  createChildTransform,
  createQuaternion,
  type Transform,
  transformPoint,
} from '../math/transform';
import type { TargetSpace } from '../pose/types';
import {
  HEAD_OFFSET,
  HIP_OFFSET_X,
  type LimbDimensions,
  NECK_OFFSET,
  SHOULDER_OFFSET,
  SPINE_JOINTS,
} from './dimensions';
import type { TrunkState } from './poseState';

/** A raised shoulder moves toward the neck by this fraction of its elevation. */
const SHOULDER_NARROWING = 0.4;
const WORLD: Transform = { position: new Vector3(), orientation: new Quaternion() };

export interface Trunk extends Record<TargetSpace, Transform> {
  state: TrunkState;
  neck: Transform;
  /** Local rotation of each of `SPINE_JOINTS`. */
  spineRotations: Quaternion[];
}

/** Forward kinematics from the pelvis to the head. */
export function solveTrunk(state: TrunkState): Trunk {
  const pelvis = { position: state.position, orientation: createQuaternion(state.rotation) };
  const spineRotations = SPINE_JOINTS.map(({ share }) =>
    createQuaternion({
      pitch: state.spine.pitch * share.pitch,
      yaw: state.spine.yaw * share.yaw,
      roll: state.spine.roll * share.roll,
    }),
  );
  const chest = SPINE_JOINTS.reduce(
    (parent, { offset }, index) => createChildTransform(parent, offset, spineRotations[index]),
    pelvis,
  );
  const { pitch, yaw, roll } = state.head;
  const halfHeadRotation = createQuaternion({ pitch: pitch / 2, yaw: yaw / 2, roll: roll / 2 });
  const neck = createChildTransform(chest, NECK_OFFSET, halfHeadRotation);
  const head = createChildTransform(neck, HEAD_OFFSET, halfHeadRotation);
  return { state, world: WORLD, pelvis, chest, neck, head, spineRotations };
}

/** The shoulder or hip joint, oriented like the chest or pelvis. */
export function getLimbRoot(trunk: Trunk, { kind, sideSign }: LimbDimensions): Transform {
  const { pelvis, chest, state } = trunk;
  if (kind === 'leg') {
    return { ...pelvis, position: transformPoint(pelvis, { x: sideSign * HIP_OFFSET_X }) };
  }
  const position = transformPoint(chest, {
    x: sideSign * (SHOULDER_OFFSET.x - SHOULDER_NARROWING * Math.max(0, state.shoulderElevation)),
    y: SHOULDER_OFFSET.y + state.shoulderElevation,
    z: SHOULDER_OFFSET.z + state.shoulderProtraction,
  });
  return { ...chest, position };
}

/** The point between the shoulder joints, ignoring their elevation and protraction. */
export function getShoulderCenter({ chest }: Trunk): Vector3 {
  return transformPoint(chest, { ...SHOULDER_OFFSET, x: 0 });
}
