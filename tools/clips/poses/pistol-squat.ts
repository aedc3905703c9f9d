import { ARMS_FORWARD, type Clip, plantFoot, type Pose } from '../src/authoring';

const top: Pose = {
  position: { x: 0.07, y: 0.9, z: -0.01 },
  rotation: { pitch: -4 },
  spine: { pitch: 4 },
  arms: ARMS_FORWARD,
  leftLeg: plantFoot({ x: 0.1, z: 0.115, yaw: 6 }),
  rightLeg: { flexion: 32, bend: 5 },
};
const halfway: Pose = {
  ...top,
  position: { x: 0.06, y: 0.62, z: -0.16 },
  rotation: { pitch: 22 },
  spine: { pitch: 12 },
  head: { pitch: -18 },
  shoulders: { protraction: 0.015 },
  arms: { ...ARMS_FORWARD, flexion: 118 },
  rightLeg: { flexion: 84, bend: 5 },
};
const bottom: Pose = {
  ...top,
  position: { x: 0.055, y: 0.32, z: -0.18 },
  rotation: { pitch: 25 },
  spine: { pitch: 24 },
  head: { pitch: -28 },
  shoulders: { protraction: 0.03 },
  arms: { ...ARMS_FORWARD, flexion: 132 },
  rightLeg: { flexion: 110, bend: 5 },
};

export default {
  duration: 3.6,
  thumbnailTime: 1.6,
  camera: { azimuth: 62, elevation: 11 },
  keyframes: [
    { time: 0, pose: top },
    { time: 0.8, pose: halfway },
    { time: 1.5, pose: bottom },
    { time: 1.7, pose: bottom },
    { time: 2.4, pose: halfway },
    { time: 3.2, pose: top },
  ],
} satisfies Clip;
