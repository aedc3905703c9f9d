import { type Clip, plantHand, plantHeel, type Pose, SEATED_KNEES_BENT } from '../src/authoring';

const heels = { x: 0.09, z: 0.875 };
const seated: Pose = {
  ...SEATED_KNEES_BENT,
  arms: plantHand({ x: 0.22, z: -0.32, yaw: 20, swivel: 10 }),
  legs: plantHeel({ ...heels, toeLift: 70 }),
  constraints: { knee: 4, torsoClearance: 0 },
};
const hold: Pose = {
  ...seated,
  position: { y: 0.39, z: 0.1 },
  rotation: { pitch: -68 },
  spine: { pitch: -3 },
  head: { pitch: 12 },
  shoulders: { protraction: -0.02 },
  legs: plantHeel({ ...heels, toeLift: 35 }),
  constraints: { knee: 4, elbow: 8, hip: 1 },
};

export default {
  duration: 6.4,
  thumbnailTime: 3,
  camera: { azimuth: 70, elevation: 13 },
  keyframes: [
    { time: 0, pose: seated },
    { time: 0.4, pose: seated },
    { time: 1.5, pose: hold },
    { time: 5.3, pose: hold },
  ],
} satisfies Clip;
