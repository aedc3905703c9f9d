import { type Clip, HALF_KNEELING, HANDS_ON_HIPS, plantFoot, type Pose } from '../src/authoring';

const upright: Pose = {
  ...HALF_KNEELING,
  arms: { ...HANDS_ON_HIPS, target: { x: 0.184, y: 0.175, z: -0.025 } },
  leftLeg: plantFoot({ x: 0.115, z: 0.72 }),
  tiltAxis: 'none',
  constraints: { pelvisZ: 0.01 },
};
const stretched: Pose = {
  ...upright,
  position: { y: 0.42, z: 0.2 },
  rotation: { pitch: 3 },
  spine: { pitch: -9 },
  head: { pitch: 3 },
  constraints: { pelvisZ: 0.2 },
};

export default {
  duration: 6.4,
  thumbnailTime: 3,
  camera: { azimuth: 66, elevation: 11 },
  keyframes: [
    { time: 0, pose: upright },
    { time: 0.4, pose: upright },
    { time: 1.9, pose: stretched },
    { time: 4.9, pose: stretched },
  ],
} satisfies Clip;
