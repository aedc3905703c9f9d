import { type Clip, plantHand, type Pose, SIDE_PLANK } from '../src/authoring';

const sidePlank: Pose = {
  ...SIDE_PLANK,
  position: { y: 0.48, z: -0.07 },
  rotation: { yaw: 90, roll: 63 },
  leftArm: { abduction: 10, bend: 6, curl: 8 },
  rightArm: { ...plantHand({ x: 0, z: 0.44, yaw: -35 }), pole: { x: 1, z: -0.5 } },
  leftLeg: { target: { x: 0.125, y: 0.135, z: -0.88 }, rotation: { yaw: 90, roll: 68 } },
  rightLeg: { target: { x: -0.125, y: 0.051, z: -0.84 }, rotation: { yaw: -90, roll: -68 } },
  constraints: { knee: 4, elbow: 6, pelvisY: 0.485 },
};
const star: Pose = {
  ...sidePlank,
  leftArm: { ...SIDE_PLANK.leftArm, abduction: 114 },
  leftLeg: { abduction: 40, bend: 3 },
};

export default {
  duration: 6.4,
  thumbnailTime: 3,
  camera: { azimuth: 74, elevation: 11 },
  keyframes: [
    { time: 0, pose: sidePlank },
    { time: 0.4, pose: sidePlank },
    { time: 1.5, pose: star },
    { time: 5.3, pose: star },
  ],
} satisfies Clip;
