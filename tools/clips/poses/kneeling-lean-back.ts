import { ARMS_FORWARD, type Clip, type Pose, TALL_KNEELING } from '../src/authoring';

const upright: Pose = { ...TALL_KNEELING, arms: ARMS_FORWARD, constraints: { hip: 0 } };
const leaning: Pose = {
  ...upright,
  position: { y: 0.41, z: -0.22 },
  rotation: { pitch: -32 },
  head: { pitch: 6 },
  arms: { ...ARMS_FORWARD, flexion: 60 },
};

export default {
  duration: 3.6,
  thumbnailTime: 1.5,
  camera: { azimuth: 70, elevation: 11 },
  keyframes: [
    { time: 0, pose: upright },
    { time: 1.5, pose: leaning },
    { time: 1.7, pose: leaning },
    { time: 3.2, pose: upright },
  ],
} satisfies Clip;
