import { ARMS_FORWARD, type Clip, plantFoot, type Pose, STANDING } from '../src/authoring';

const top: Pose = {
  ...STANDING,
  legs: plantFoot({ x: 0.2, z: 0.115, yaw: 16 }),
  constraints: { knee: 6 },
};
const bottom: Pose = {
  position: { y: 0.46, z: -0.21 },
  rotation: { pitch: 40 },
  spine: { pitch: -8 },
  head: { pitch: -22 },
  shoulders: { elevation: 0.01, protraction: 0.02 },
  arms: { ...ARMS_FORWARD, flexion: 116 },
  legs: top.legs,
};

export default {
  duration: 3,
  thumbnailTime: 1.4,
  camera: { azimuth: 48, elevation: 12 },
  keyframes: [
    { time: 0, pose: top },
    { time: 1.2, pose: bottom },
    { time: 1.5, pose: bottom },
    { time: 2.7, pose: top },
  ],
} satisfies Clip;
