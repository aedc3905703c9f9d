import { type Clip, HIGH_PLANK, plantKnee, type Pose } from '../src/authoring';

const top: Pose = {
  ...HIGH_PLANK,
  position: { y: 0.3 },
  rotation: { pitch: 56 },
  legs: plantKnee({ x: 0.095, z: -0.36 }),
  constraints: { elbow: 8, hip: 4 },
};
const bottom: Pose = {
  ...top,
  shoulders: { protraction: -0.015 },
  constraints: { elbow: 110, hip: 4 },
};

export default {
  duration: 2.8,
  thumbnailTime: 0.4,
  camera: { azimuth: 62, elevation: 14 },
  keyframes: [
    { time: 0, pose: top },
    { time: 1.2, pose: bottom },
    { time: 1.4, pose: bottom },
    { time: 2.6, pose: top },
  ],
} satisfies Clip;
