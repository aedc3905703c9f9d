import { type Clip, plantFoot, type Pose, repeatOnOtherSide, STANDING } from '../src/authoring';

const step: Pose = {
  ...STANDING,
  position: { x: 0.03, y: 0.86, z: -0.12 },
  rotation: { pitch: 9 },
  arms: { flexion: -11, abduction: 10, bend: 50 },
  rightLeg: { target: { x: 0.115, y: 0.12, z: -0.36 }, rotation: { pitch: 45 } },
};
const contact: Pose = {
  ...STANDING,
  position: { y: 0.74, z: -0.34 },
  rotation: { pitch: 9 },
  spine: { pitch: -3 },
  leftArm: { flexion: -34, abduction: 12, bend: 70 },
  rightArm: { flexion: 4, abduction: 8, bend: 80 },
  rightLeg: plantFoot({ x: 0.115, z: -0.85, heelLift: 55 }),
};
const bottom: Pose = {
  ...contact,
  position: { y: 0.5, z: -0.38 },
  leftArm: { flexion: -42, abduction: 12, bend: 85, curl: 55 },
  rightArm: { flexion: 30, abduction: 4, bend: 95, curl: 55 },
  rightLeg: plantFoot({ x: 0.115, z: -0.85, heelLift: 78 }),
};

export default {
  duration: 5.6,
  thumbnailTime: 4,
  camera: { azimuth: 58, elevation: 12 },
  keyframes: repeatOnOtherSide(
    [
      { time: 0, pose: STANDING },
      { time: 0.4, pose: step },
      { time: 0.7, pose: contact },
      { time: 1.3, pose: bottom },
      { time: 1.9, pose: contact },
      { time: 2.2, pose: step },
      { time: 2.6, pose: STANDING },
    ],
    2.8,
  ),
} satisfies Clip;
