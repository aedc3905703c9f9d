import type { Rotation } from '../math/transform';
import type { Keyframe, Pose } from '../pose/types';

function mirrorRotation({ pitch = 0, yaw = 0, roll = 0 }: Rotation = {}): Rotation {
  return { pitch, yaw: -yaw, roll: -roll };
}

/** Reflects a pose in the plane x = 0. */
export function mirrorPose(pose: Pose): Pose {
  return {
    ...pose,
    position: { ...pose.position, x: -(pose.position.x ?? 0) },
    rotation: mirrorRotation(pose.rotation),
    spine: mirrorRotation(pose.spine),
    head: mirrorRotation(pose.head),
    leftArm: pose.rightArm,
    rightArm: pose.leftArm,
    leftLeg: pose.rightLeg,
    rightLeg: pose.leftLeg,
  };
}

/** `keyframes`, followed by their mirror image `delay` seconds later. */
export function repeatOnOtherSide(keyframes: Keyframe[], delay: number): Keyframe[] {
  return [
    ...keyframes,
    ...keyframes.map(({ time, pose }) => ({ time: time + delay, pose: mirrorPose(pose) })),
  ];
}
