import { type Clip, HANDS_ON_HIPS, type Pose, WEIGHT_ON_RIGHT_LEG } from '../src/authoring';

const bottom: Pose = { ...WEIGHT_ON_RIGHT_LEG, arms: HANDS_ON_HIPS };
const top: Pose = {
  ...bottom,
  position: { x: -0.115, y: 0.904, z: 0.015 },
  rotation: { roll: 6 },
  spine: { roll: -6 },
  leftLeg: { abduction: 34, bend: 4 },
};

export default {
  duration: 2.8,
  thumbnailTime: 1.2,
  camera: { azimuth: 20, elevation: 10 },
  keyframes: [
    { time: 0, pose: bottom },
    { time: 1.1, pose: top },
    { time: 1.4, pose: top },
    { time: 2.5, pose: bottom },
  ],
} satisfies Clip;
