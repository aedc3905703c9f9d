import { type Clip, HANDS_ON_HIPS, plantFoot, type Pose } from '../src/authoring';

const stance = { x: 0.42, z: 0.115, yaw: 40 };
// Higher than `HANDS_ON_HIPS`, so that the fingers clear the raised thighs.
const handsOnWaist = { ...HANDS_ON_HIPS, target: { x: 0.176, y: 0.18, z: -0.025 } };

const top: Pose = {
  position: { y: 0.865, z: 0.03 },
  arms: handsOnWaist,
  legs: plantFoot(stance),
};
const bottom: Pose = {
  ...top,
  position: { y: 0.52, z: -0.07 },
  rotation: { pitch: 20 },
  spine: { pitch: -7 },
  head: { pitch: -9 },
  legs: plantFoot({ ...stance, swivel: 44 }),
};

export default {
  duration: 3,
  thumbnailTime: 1.3,
  camera: { azimuth: 22, elevation: 11 },
  keyframes: [
    { time: 0, pose: top },
    { time: 1.2, pose: bottom },
    { time: 1.5, pose: bottom },
    { time: 2.7, pose: top },
  ],
} satisfies Clip;
