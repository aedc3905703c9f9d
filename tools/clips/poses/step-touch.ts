import {
  type Clip,
  liftFoot,
  mirrorPose,
  plantFoot,
  type Pose,
  repeatOnOtherSide,
} from '../src/authoring';

const plantedFoot = plantFoot({ x: 0.3, z: 0.115, yaw: 8 });

const tap: Pose = {
  position: { x: -0.25, y: 0.865, z: -0.01 },
  rotation: { pitch: 5 },
  spine: { roll: 2 },
  arms: { flexion: 35, abduction: 6, twist: -32, bend: 75, curl: 10 },
  leftLeg: plantFoot({ x: -0.14, z: 0.125, yaw: 6, heelLift: 35 }),
  rightLeg: plantedFoot,
};
const stepOut: Pose = {
  position: { x: -0.17, y: 0.885 },
  rotation: { pitch: 3 },
  arms: { flexion: 22, abduction: 42, twist: 0, bend: 48, curl: 10 },
  leftLeg: liftFoot({ x: 0.1, y: 0.08, z: 0.12, pitch: 20, yaw: 8 }),
  rightLeg: plantedFoot,
};
const wide: Pose = {
  position: { y: 0.855 },
  rotation: { pitch: 4 },
  arms: { flexion: 10, abduction: 72, twist: 25, bend: 20, curl: 10 },
  legs: plantedFoot,
};

export default {
  duration: 2.4,
  thumbnailTime: 0.45,
  camera: { azimuth: 16, elevation: 10 },
  keyframes: repeatOnOtherSide(
    [
      { time: 0, pose: tap },
      { time: 0.27, pose: stepOut },
      { time: 0.55, pose: wide },
      { time: 0.83, pose: mirrorPose(stepOut) },
      { time: 1.1, pose: mirrorPose(tap) },
    ],
    1.2,
  ),
} satisfies Clip;
