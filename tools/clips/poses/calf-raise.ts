import { type Clip, HANDS_ON_HIPS, plantFoot, type Pose, STANDING } from '../src/authoring';

const bottom: Pose = {
  ...STANDING,
  position: { y: 0.907, z: 0.02 },
  arms: HANDS_ON_HIPS,
  constraints: { knee: 6 },
  tiltAxis: 'none',
};
const top: Pose = {
  ...bottom,
  position: { y: 0.98, z: 0.11 },
  legs: plantFoot({ x: 0.115, z: 0.115, yaw: 5, heelLift: 48 }),
};

export default {
  duration: 3,
  thumbnailTime: 1.2,
  camera: { azimuth: 82, elevation: 9 },
  keyframes: [
    { time: 0, pose: bottom },
    { time: 1.1, pose: top },
    { time: 1.5, pose: top },
    { time: 2.8, pose: bottom },
  ],
} satisfies Clip;
