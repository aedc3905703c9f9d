import { type Clip, HIGH_PLANK, type Pose } from '../src/authoring';

const bottom: Pose = {
  ...HIGH_PLANK,
  shoulders: { protraction: -0.015 },
  constraints: { ...HIGH_PLANK.constraints, elbow: 122 },
};

export default {
  duration: 2.4,
  thumbnailTime: 0.55,
  camera: { azimuth: 54, elevation: 15 },
  keyframes: [
    { time: 0, pose: HIGH_PLANK },
    { time: 1.1, pose: bottom },
    { time: 2.2, pose: HIGH_PLANK },
  ],
} satisfies Clip;
