import {
  type Clip,
  HIGH_PLANK,
  plantFoot,
  plantHand,
  type Pose,
  type TargetedLimb,
} from '../src/authoring';

const startStance = { x: 0.09, z: -0.86 };
const leanStance = { x: 0.09, z: -0.72 };
const liftedFoot: TargetedLimb = {
  target: { x: 0.09, y: 0.07, z: -0.78 },
  rotation: { pitch: 78 },
  curl: 50,
};

const plank: Pose = {
  ...HIGH_PLANK,
  arms: plantHand({ x: 0.23, z: 0.37, yaw: 80, swivel: 10 }),
  constraints: { knee: 4, elbow: 4, hip: 3 },
};
// A short step with each foot moves the shoulders past the hands.
const leftFootLifted: Pose = {
  ...plank,
  leftLeg: liftedFoot,
  rightLeg: plantFoot({ ...startStance, heelLift: 82 }),
};
const leftFootPlanted: Pose = {
  ...plank,
  leftLeg: plantFoot({ ...leanStance, heelLift: 58 }),
  rightLeg: plantFoot({ ...startStance, heelLift: 95 }),
};
const rightFootLifted: Pose = {
  ...plank,
  spine: { pitch: 5 },
  leftLeg: plantFoot({ ...leanStance, heelLift: 64 }),
  rightLeg: { ...liftedFoot, rotation: { pitch: 95 } },
};
const lean: Pose = {
  ...plank,
  spine: { pitch: 14 },
  head: { pitch: -18 },
  shoulders: { protraction: 0.035 },
  legs: plantFoot({ ...leanStance, heelLift: 94 }),
  constraints: { knee: 4, elbow: 4, hip: 0 },
};

export default {
  duration: 7.2,
  thumbnailTime: 3,
  camera: { azimuth: 72, elevation: 13 },
  keyframes: [
    { time: 0, pose: plank },
    { time: 0.4, pose: plank },
    { time: 0.8, pose: leftFootLifted },
    { time: 1.2, pose: leftFootPlanted },
    { time: 1.6, pose: rightFootLifted },
    { time: 2.1, pose: lean },
    { time: 5.5, pose: lean },
    { time: 6, pose: rightFootLifted },
    { time: 6.4, pose: leftFootPlanted },
    { time: 6.8, pose: leftFootLifted },
  ],
} satisfies Clip;
