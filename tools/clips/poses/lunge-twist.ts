import { type Clip, plantFoot, plantHand, type Pose } from '../src/authoring';

const handsDown: Pose = {
  position: { y: 0.42 },
  rotation: { pitch: 68, yaw: -8 },
  spine: { pitch: 12 },
  head: { pitch: -10 },
  leftArm: { ...plantHand({ x: 0.1, z: 0.5 }), pole: { x: -0.3, z: -1 } },
  rightArm: plantHand({ x: 0.15, z: 0.44 }),
  leftLeg: plantFoot({ x: 0.27, z: 0.48, yaw: 8, swivel: 12 }),
  rightLeg: plantFoot({ x: 0.1, z: -0.79, heelLift: 66 }),
  constraints: { elbow: 8, pelvisY: 0.42, pelvisZ: 0 },
};
const armUp: Pose = {
  ...handsDown,
  rotation: { pitch: 58, yaw: -8 },
  spine: { pitch: 4, yaw: 68 },
  head: { yaw: 60 },
  leftArm: { abduction: 112, horizontalFlexion: -6, twist: 80, bend: 4, curl: 8 },
};

export default {
  duration: 4,
  thumbnailTime: 1.6,
  camera: { azimuth: 62, elevation: 13 },
  keyframes: [
    { time: 0, pose: handsDown },
    { time: 1.6, pose: armUp },
    { time: 2.1, pose: armUp },
    { time: 3.7, pose: handsDown },
  ],
} satisfies Clip;
