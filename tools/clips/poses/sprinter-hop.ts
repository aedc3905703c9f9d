import { type Clip, liftFoot, plantFoot, type Pose, swingArms } from '../src/authoring';

const frontFoot = { x: 0.09, z: 0.115 };

const lunge: Pose = {
  position: { x: 0.02, y: 0.6, z: -0.27 },
  rotation: { pitch: 36 },
  spine: { pitch: -3 },
  head: { pitch: -18 },
  ...swingArms({ left: -38, right: 52 }),
  leftLeg: plantFoot(frontFoot),
  rightLeg: plantFoot({ x: 0.1, z: -0.85, heelLift: 62 }),
};
const swing: Pose = {
  position: { x: 0.06, y: 0.77, z: -0.06 },
  rotation: { pitch: 24 },
  head: { pitch: -14 },
  ...swingArms({ left: -5, right: 18 }),
  leftLeg: lunge.leftLeg,
  rightLeg: liftFoot({ x: 0.07, y: 0.17, z: -0.35, pitch: 70 }),
};
const takeoff: Pose = {
  position: { x: 0.065, y: 0.947, z: 0.02 },
  rotation: { pitch: 6 },
  spine: { pitch: 3 },
  head: { pitch: -5 },
  ...swingArms({ left: 38, right: -26 }),
  leftLeg: plantFoot({ ...frontFoot, heelLift: 35 }),
  rightLeg: liftFoot({ x: 0.05, y: 0.36, z: 0.23, pitch: 42 }),
};
const apex: Pose = {
  position: { x: 0.065, y: 1.11, z: 0.03 },
  rotation: { pitch: -3 },
  spine: { pitch: 6 },
  ...swingArms({ left: 58, right: -42 }),
  leftLeg: liftFoot({ x: 0.09, y: 0.175, z: 0.06, pitch: 46 }),
  rightLeg: liftFoot({ x: 0.04, y: 0.67, z: 0.42, pitch: 28 }),
};
const landing: Pose = {
  ...swing,
  position: { x: 0.065, y: 0.79, z: -0.05 },
  rotation: { pitch: 20 },
  ...swingArms({ left: 10, right: 4 }),
  rightLeg: liftFoot({ x: 0.07, y: 0.18, z: -0.18, pitch: 60 }),
};
const stepBack: Pose = {
  ...lunge,
  position: { x: 0.04, y: 0.68, z: -0.23 },
  rotation: { pitch: 32 },
  ...swingArms({ left: -26, right: 40 }),
};

export default {
  duration: 2.2,
  thumbnailTime: 0.9,
  camera: { azimuth: 64, elevation: 9 },
  airborneIntervals: [{ start: 0.72, end: 1.08 }],
  keyframes: [
    { time: 0, pose: lunge },
    { time: 0.2, pose: lunge },
    { time: 0.54, pose: swing },
    { time: 0.72, pose: takeoff },
    { time: 0.9, pose: apex },
    { time: 1.08, pose: takeoff },
    { time: 1.3, pose: landing },
    { time: 1.8, pose: stepBack },
  ],
} satisfies Clip;
