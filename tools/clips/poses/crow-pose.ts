import { type Clip, plantFoot, plantHand, type Pose } from '../src/authoring';

const stance = { x: 0.09, z: -0.27, yaw: 15 };
const crouch: Pose = {
  position: { y: 0.44, z: -0.47 },
  rotation: { pitch: 62 },
  spine: { pitch: 32 },
  head: { pitch: -28 },
  shoulders: { protraction: 0.025 },
  arms: { ...plantHand({ x: 0.2, z: 0 }), pole: { x: 0.1, z: -1 } },
  legs: plantFoot({ ...stance, heelLift: 28, swivel: 40 }),
};
// Lifting the hips moves the knees from beside the arms to behind them.
const hipsLifted: Pose = {
  ...crouch,
  position: { y: 0.76, z: -0.4 },
  rotation: { pitch: 95 },
  spine: { pitch: 38 },
  head: { pitch: -34 },
  legs: plantFoot({ ...stance, heelLift: 34, swivel: 38 }),
  constraints: { shoulderY: 0.55, shoulderZ: 0, pelvisY: 0.76 },
};
// Each knee's `jointTarget` is on the back of the upper arm.
const kneesOnArms: Pose = {
  ...crouch,
  position: { y: 0.76, z: -0.17 },
  rotation: { pitch: 103 },
  spine: { pitch: 42 },
  head: { pitch: -42 },
  legs: { ...plantFoot({ ...stance, heelLift: 64 }), jointTarget: { x: 0.2, y: 0.425, z: 0.01 } },
  constraints: { shoulderY: 0.5, shoulderZ: 0.2 },
};
// The feet rise on an arc about the knees; a straight path would push the knees into the arms.
const feetLifted: Pose = {
  ...kneesOnArms,
  head: { pitch: -47 },
  legs: {
    target: { x: 0.075, y: 0.29, z: -0.462 },
    rotation: { pitch: 108, yaw: 7 },
    jointTarget: { x: 0.2, y: 0.41, z: 0.016 },
  },
  constraints: { shoulderY: 0.49, shoulderZ: 0.22 },
};
const balance: Pose = {
  ...kneesOnArms,
  position: { y: 0.76, z: -0.12 },
  rotation: { pitch: 106 },
  head: { pitch: -52 },
  legs: {
    target: { x: 0.06, y: 0.548, z: -0.458 },
    rotation: { pitch: 150 },
    jointTarget: { x: 0.2, y: 0.395, z: 0.022 },
  },
  constraints: { shoulderY: 0.48, shoulderZ: 0.23 },
};

export default {
  duration: 8,
  thumbnailTime: 4,
  camera: { azimuth: 68, elevation: 10 },
  limits: {
    selfIntersection: { limit: 26, reason: 'The knees compress the upper arms, which carry them.' },
  },
  keyframes: [
    { time: 0, pose: crouch },
    { time: 0.2, pose: crouch },
    { time: 1, pose: hipsLifted },
    { time: 1.8, pose: kneesOnArms },
    { time: 2.3, pose: feetLifted },
    { time: 2.8, pose: balance },
    { time: 5.4, pose: balance },
    { time: 5.9, pose: feetLifted },
    { time: 6.4, pose: kneesOnArms },
    { time: 7.2, pose: hipsLifted },
  ],
} satisfies Clip;
