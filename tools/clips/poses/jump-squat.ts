import { type Clip, liftFoot, plantFoot, type Pose } from '../src/authoring';

const stance = { x: 0.2, z: 0.115, yaw: 15 };

const bottom: Pose = {
  position: { y: 0.51, z: -0.2 },
  rotation: { pitch: 42 },
  spine: { pitch: -6 },
  head: { pitch: -22 },
  arms: { flexion: 85, abduction: 4, twist: -15, bend: 80, curl: 50 },
  legs: plantFoot(stance),
};
const halfSquat: Pose = {
  ...bottom,
  position: { y: 0.74, z: -0.08 },
  rotation: { pitch: 24 },
  spine: { pitch: -3 },
  head: { pitch: -12 },
  arms: { flexion: 35, abduction: 12, bend: 58, curl: 40 },
};
const contact: Pose = {
  position: { y: 0.94, z: 0.03 },
  rotation: { pitch: 6 },
  arms: { flexion: -8, abduction: 15, bend: 25 },
  legs: plantFoot({ ...stance, heelLift: 35 }),
};
const flight: Pose = {
  position: { y: 1.1, z: 0.045 },
  rotation: { pitch: 3 },
  spine: { pitch: -2 },
  arms: { flexion: -26, abduction: 17, bend: 14, curl: 14 },
  legs: liftFoot({ x: 0.195, y: 0.165, z: 0.09, pitch: 45, yaw: 15 }),
};
const apex: Pose = {
  position: { y: 1.15, z: 0.05 },
  rotation: { pitch: 2 },
  spine: { pitch: -3 },
  arms: { flexion: -32, abduction: 17, bend: 10, curl: 10 },
  legs: liftFoot({ x: 0.19, y: 0.208, z: 0.08, pitch: 48, yaw: 15 }),
};

export default {
  duration: 1.8,
  thumbnailTime: 0.9,
  camera: { azimuth: 50, elevation: 9 },
  airborneIntervals: [{ start: 0.7, end: 1.1 }],
  keyframes: [
    { time: 0, pose: bottom },
    { time: 0.2, pose: bottom },
    { time: 0.57, pose: halfSquat },
    { time: 0.7, pose: contact },
    { time: 0.8, pose: flight },
    { time: 0.9, pose: apex },
    { time: 1, pose: flight },
    { time: 1.1, pose: contact },
    { time: 1.23, pose: halfSquat },
  ],
} satisfies Clip;
