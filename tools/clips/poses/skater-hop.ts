import {
  type Clip,
  liftFoot,
  mirrorPose,
  plantFoot,
  type Pose,
  repeatOnOtherSide,
} from '../src/authoring';

const stance = { x: 0.46, z: 0.115, yaw: 10 };

const landing: Pose = {
  position: { x: 0.4, y: 0.73, z: -0.12 },
  rotation: { pitch: 36, yaw: 10 },
  spine: { pitch: -3, yaw: 14 },
  head: { pitch: -22, yaw: -16 },
  leftArm: { flexion: -35, abduction: 35, bend: 25 },
  rightArm: { flexion: 62, abduction: -10, twist: -35, bend: 45 },
  leftLeg: plantFoot({ ...stance, swivel: 4 }),
  rightLeg: liftFoot({ x: -0.76, y: 0.12, z: -0.53, pitch: 75, yaw: 15, swivel: 15 }),
};
const contact: Pose = {
  position: { x: 0.19, y: 0.86, z: -0.05 },
  rotation: { pitch: 25, yaw: 4 },
  spine: { yaw: 6 },
  head: { pitch: -16, yaw: -7 },
  leftArm: { flexion: -2, abduction: 30, bend: 32 },
  rightArm: { flexion: 38, abduction: 14, twist: -15, bend: 42 },
  leftLeg: plantFoot({ ...stance, heelLift: 22 }),
  rightLeg: liftFoot({ x: 0.03, y: 0.17, z: -0.2, pitch: 50, yaw: 10 }),
};
const flight: Pose = {
  position: { y: 0.96, z: -0.04 },
  rotation: { pitch: 21 },
  head: { pitch: -14 },
  arms: { flexion: 18, abduction: 25, bend: 38 },
  legs: liftFoot({ x: 0.31, y: 0.14, z: 0.02, pitch: 36, yaw: 10 }),
};

export default {
  duration: 2,
  thumbnailTime: 0,
  camera: { azimuth: 0, elevation: 12 },
  airborneIntervals: [
    { start: 0.36, end: 0.64 },
    { start: 1.36, end: 1.64 },
  ],
  keyframes: repeatOnOtherSide(
    [
      { time: 0, pose: landing },
      { time: 0.36, pose: contact },
      { time: 0.5, pose: flight },
      { time: 0.64, pose: mirrorPose(contact) },
    ],
    1,
  ),
} satisfies Clip;
