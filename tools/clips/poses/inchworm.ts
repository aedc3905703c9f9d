import {
  type Clip,
  HIGH_PLANK,
  liftHand,
  plantFoot,
  plantHand,
  type Pose,
  STANDING,
} from '../src/authoring';

const stance = { x: 0.115, z: 0.115 };
const handX = 0.19;
const stepHeight = 0.1;

const stand: Pose = { ...STANDING, legs: plantFoot(stance) };
const hinge: Pose = {
  ...stand,
  position: { y: 0.88, z: -0.12 },
  rotation: { pitch: 62 },
  spine: { pitch: 18 },
  arms: { flexion: 80, abduction: 4, bend: 12, rotation: { yaw: 80 }, curl: 8 },
  constraints: { knee: 20, pelvisZ: -0.12 },
};
const fold: Pose = {
  position: { y: 0.85 },
  rotation: { pitch: 110 },
  spine: { pitch: 32 },
  head: { pitch: -8 },
  shoulders: HIGH_PLANK.shoulders,
  arms: plantHand({ x: handX, z: 0.52 }),
  legs: stand.legs,
  constraints: { knee: 32, elbow: 8, shoulderZ: 0.33 },
};
const firstLift: Pose = {
  ...fold,
  spine: { pitch: 28 },
  leftArm: liftHand({ x: handX, y: stepHeight, z: 0.66 }),
  constraints: { knee: 22, elbow: 8, shoulderZ: 0.47 },
};
const firstStep: Pose = {
  ...fold,
  spine: { pitch: 22 },
  leftArm: plantHand({ x: handX, z: 0.8 }),
  legs: plantFoot({ ...stance, heelLift: 8 }),
  constraints: { knee: 14, elbow: 8, shoulderZ: 0.63 },
};
const secondLift: Pose = {
  ...firstStep,
  spine: { pitch: 18 },
  rightArm: liftHand({ x: handX, y: stepHeight, z: 0.8 }),
  legs: plantFoot({ ...stance, heelLift: 18 }),
  constraints: { knee: 10, elbow: 8, shoulderZ: 0.77 },
};
const secondStep: Pose = {
  ...secondLift,
  spine: { pitch: 14 },
  rightArm: plantHand({ x: handX, z: 1.08 }),
  legs: plantFoot({ ...stance, heelLift: 28 }),
  constraints: { knee: 8, elbow: 8, shoulderZ: 0.91 },
};
const thirdLift: Pose = {
  ...secondStep,
  spine: { pitch: 10 },
  leftArm: liftHand({ x: handX, y: stepHeight, z: 1.08 }),
  legs: plantFoot({ ...stance, heelLift: 40 }),
  constraints: { knee: 6, elbow: 8, shoulderZ: 1.05 },
};
const thirdStep: Pose = {
  ...thirdLift,
  spine: { pitch: 6 },
  leftArm: plantHand({ x: handX, z: 1.35 }),
  legs: plantFoot({ ...stance, heelLift: 50 }),
  constraints: { knee: 4, elbow: 8, shoulderZ: 1.19 },
};
const fourthLift: Pose = {
  ...thirdStep,
  position: { y: 0.55, z: 0.85 },
  rotation: { pitch: 86 },
  spine: { pitch: 3 },
  rightArm: liftHand({ x: handX, y: stepHeight, z: 1.24 }),
  legs: plantFoot({ ...stance, heelLift: 62 }),
  constraints: { knee: 4, elbow: 8, pelvisY: 0.54 },
};
const plank: Pose = {
  ...HIGH_PLANK,
  position: { y: 0.43, z: 0.91 },
  arms: thirdStep.leftArm,
  legs: plantFoot({ ...stance, heelLift: 72 }),
};

export default {
  duration: 8,
  thumbnailTime: 2.6,
  camera: { azimuth: 66, elevation: 11 },
  keyframes: [
    { time: 0, pose: stand },
    { time: 0.7, pose: hinge },
    { time: 1.4, pose: fold },
    { time: 1.7, pose: firstLift },
    { time: 2, pose: firstStep },
    { time: 2.3, pose: secondLift },
    { time: 2.6, pose: secondStep },
    { time: 2.9, pose: thirdLift },
    { time: 3.2, pose: thirdStep },
    { time: 3.5, pose: fourthLift },
    { time: 3.8, pose: plank },
    { time: 4.2, pose: plank },
    { time: 4.5, pose: fourthLift },
    { time: 4.8, pose: thirdStep },
    { time: 5.1, pose: thirdLift },
    { time: 5.4, pose: secondStep },
    { time: 5.7, pose: secondLift },
    { time: 6, pose: firstStep },
    { time: 6.3, pose: firstLift },
    { time: 6.6, pose: fold },
    { time: 7.3, pose: hinge },
  ],
} satisfies Clip;
