import { type Clip, plantHand, type Pose, PRONE, type TargetedLimb } from '../src/authoring';

const wrist = { x: 0.17, z: 0.66 };

/** The hand stays at `wrist` while the forearm pivots on the floor to an elbow at (x, z). */
function plantElbow({ x, z, yaw }: { x: number; z: number; yaw: number }): TargetedLimb {
  return { ...plantHand({ ...wrist, yaw }), jointTarget: { x, y: 0.043, z } };
}

const lowered: Pose = {
  ...PRONE,
  spine: { pitch: -8 },
  head: { pitch: -8 },
  shoulders: {},
  arms: plantElbow({ x: 0.405, z: 0.575, yaw: -24 }),
  constraints: { pelvisY: 0.108, pelvisZ: 0 },
};
const rising: Pose = {
  ...lowered,
  rotation: { pitch: 86 },
  spine: { pitch: -25 },
  head: { pitch: -8 },
  arms: plantElbow({ x: 0.337, z: 0.474, yaw: -14 }),
};
const lifted: Pose = {
  ...lowered,
  rotation: { pitch: 85 },
  spine: { pitch: -42 },
  head: { pitch: -22 },
  shoulders: { elevation: -0.01 },
  arms: plantElbow({ x: 0.17, z: 0.41, yaw: 0 }),
};

export default {
  duration: 7,
  thumbnailTime: 3,
  camera: { azimuth: 62, elevation: 14 },
  keyframes: [
    { time: 0, pose: lowered },
    { time: 0.4, pose: lowered },
    { time: 1.2, pose: rising },
    { time: 2, pose: lifted },
    { time: 5.4, pose: lifted },
    { time: 6.2, pose: rising },
  ],
} satisfies Clip;
