import { type Clip, HANDS_ON_HIPS, type Pose, STANDING } from '../src/authoring';

const upright: Pose = {
  ...STANDING,
  arms: HANDS_ON_HIPS,
  constraints: { knee: 8, pelvisZ: 0.01 },
  tiltAxis: 'none',
};
const backBend: Pose = {
  ...upright,
  rotation: { pitch: -7 },
  spine: { pitch: -22 },
  head: { pitch: -2 },
  shoulders: { protraction: -0.025 },
  arms: { ...HANDS_ON_HIPS, pole: { x: 1, z: -0.9 } },
  constraints: { knee: 8, pelvisZ: 0.09 },
};

export default {
  duration: 4,
  thumbnailTime: 1.8,
  camera: { azimuth: 72, elevation: 9 },
  keyframes: [
    { time: 0, pose: upright },
    { time: 1.5, pose: backBend },
    { time: 2.1, pose: backBend },
    { time: 3.6, pose: upright },
  ],
} satisfies Clip;
