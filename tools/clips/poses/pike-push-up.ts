import { type Clip, plantFoot, plantHand, type Pose } from '../src/authoring';

const stance = { x: 0.1, z: -0.48 };
const top: Pose = {
  position: { y: 0.88, z: -0.1 },
  rotation: { pitch: 130 },
  spine: { pitch: 8 },
  head: { pitch: -6 },
  shoulders: { elevation: 0.02 },
  arms: { ...plantHand({ x: 0.23, z: 0.37 }), pole: { x: 0.5, z: -1 } },
  legs: plantFoot({ ...stance, heelLift: 35 }),
  constraints: { knee: 6, elbow: 8, shoulderZ: 0.21 },
};
const bottom: Pose = {
  ...top,
  head: { pitch: -12 },
  shoulders: { elevation: 0 },
  legs: plantFoot({ ...stance, heelLift: 52 }),
  constraints: { knee: 6, elbow: 101, shoulderZ: 0.48 },
};

export default {
  duration: 2.8,
  thumbnailTime: 0.8,
  camera: { azimuth: 68, elevation: 12 },
  keyframes: [
    { time: 0, pose: top },
    { time: 1.2, pose: bottom },
    { time: 1.4, pose: bottom },
    { time: 2.6, pose: top },
  ],
} satisfies Clip;
