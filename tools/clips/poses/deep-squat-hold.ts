import { type Clip, PALMS_TOGETHER, plantFoot, type Pose } from '../src/authoring';

const stance = { x: 0.28, z: 0.115, yaw: 30 };

const top: Pose = {
  position: { y: 0.894, z: 0.01 },
  arms: PALMS_TOGETHER,
  legs: plantFoot(stance),
};
const halfway: Pose = {
  ...top,
  position: { y: 0.58, z: -0.15 },
  rotation: { pitch: 32 },
  spine: { pitch: -4 },
  head: { pitch: -17 },
};
const bottom: Pose = {
  ...top,
  position: { y: 0.28, z: -0.125 },
  rotation: { pitch: 23 },
  spine: { pitch: 5 },
  head: { pitch: -22 },
  // The elbows fit between the knees.
  arms: { ...PALMS_TOGETHER, target: { x: 0.026, y: 0.1, z: 0.28 }, pole: { x: 0.55, y: -1 } },
  legs: plantFoot({ ...stance, swivel: 36 }),
};

export default {
  duration: 7,
  thumbnailTime: 3.5,
  camera: { azimuth: 26, elevation: 12 },
  keyframes: [
    { time: 0, pose: top },
    { time: 0.9, pose: halfway },
    { time: 1.8, pose: bottom },
    { time: 5, pose: bottom },
    { time: 5.9, pose: halfway },
    { time: 6.8, pose: top },
  ],
} satisfies Clip;
