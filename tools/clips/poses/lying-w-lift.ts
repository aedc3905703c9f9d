import { type Clip, plantHand, type Pose, PRONE } from '../src/authoring';

const lowered: Pose = {
  ...PRONE,
  shoulders: {},
  arms: { ...plantHand({ x: 0.473, z: 0.531, yaw: 20 }), pole: { x: 0.22, y: -0.085, z: -0.17 } },
};
const lifted: Pose = {
  ...lowered,
  rotation: { pitch: 92 },
  spine: { pitch: -17 },
  head: { pitch: -4 },
  shoulders: { protraction: -0.025 },
  arms: {
    target: { x: 0.46, y: 0.25, z: 0.49 },
    rotation: { pitch: -6, yaw: 20 },
    pole: { x: 0.21, y: 0.01, z: -0.2 },
  },
};

export default {
  duration: 3,
  thumbnailTime: 1.1,
  camera: { azimuth: 32, elevation: 26 },
  keyframes: [
    { time: 0, pose: lowered },
    { time: 1.1, pose: lifted },
    { time: 1.6, pose: lifted },
    { time: 2.7, pose: lowered },
  ],
} satisfies Clip;
