import { type Clip, plantFoot, plantHand, type Pose, repeatOnOtherSide } from '../src/authoring';

const crab: Pose = {
  position: { y: 0.28 },
  rotation: { pitch: -58 },
  spine: { pitch: 8 },
  head: { pitch: 26 },
  arms: plantHand({ x: 0.2, z: -0.38, yaw: 70, swivel: 10 }),
  legs: plantFoot({ x: 0.115, z: 0.6 }),
  constraints: { elbow: 8, pelvisY: 0.28, shoulderZ: -0.35 },
};
// The arm swings outside the planted leg's thigh.
const kick: Pose = {
  ...crab,
  spine: { pitch: 15, yaw: 12 },
  head: { pitch: 18, yaw: -6 },
  rightArm: {
    target: { x: 0.33, y: 0.52, z: 0.08 },
    rotation: { pitch: -20, yaw: 15 },
    swivel: 20,
    curl: 8,
  },
  leftLeg: { target: { x: 0.1, y: 0.64, z: 0.78 }, rotation: { pitch: -65 } },
  constraints: { elbow: 8, pelvisY: 0.29, shoulderZ: -0.33 },
};
const touch: Pose = {
  ...crab,
  spine: { pitch: 20, yaw: 28 },
  head: { pitch: 10, yaw: -14 },
  rightArm: {
    target: { x: 0.005, y: 1.034, z: 0.127 },
    rotation: { pitch: -42, yaw: -18 },
    swivel: 20,
    curl: 8,
  },
  leftLeg: { target: { x: 0.06, y: 1.135, z: 0.315 }, rotation: { pitch: -135 } },
  constraints: { elbow: 8, pelvisY: 0.3, shoulderZ: -0.3 },
};

export default {
  duration: 4,
  thumbnailTime: 0.9,
  camera: { azimuth: 66, elevation: 12 },
  keyframes: repeatOnOtherSide(
    [
      { time: 0, pose: crab },
      { time: 0.5, pose: kick },
      { time: 0.9, pose: touch },
      { time: 1.3, pose: kick },
      { time: 1.8, pose: crab },
    ],
    2,
  ),
} satisfies Clip;
