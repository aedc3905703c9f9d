import { type Clip, type Pose, STANDING } from '../src/authoring';

const upright: Pose = { ...STANDING, constraints: { knee: 14, pelvisZ: 0 }, tiltAxis: 'none' };
const hinge: Pose = {
  ...upright,
  rotation: { pitch: 55 },
  spine: { pitch: 8 },
  head: { pitch: 4 },
  arms: { flexion: 56, abduction: 7, bend: 14 },
  constraints: { knee: 22, pelvisZ: -0.13 },
};
const fold: Pose = {
  ...upright,
  rotation: { pitch: 90 },
  spine: { pitch: 42 },
  head: { pitch: 28 },
  arms: { flexion: 122, abduction: 6, bend: 20, curl: 35 },
  constraints: { knee: 24, pelvisZ: -0.15 },
};

export default {
  duration: 7.6,
  thumbnailTime: 3.5,
  camera: { azimuth: 70, elevation: 10 },
  keyframes: [
    { time: 0, pose: upright },
    { time: 0.3, pose: upright },
    { time: 1.3, pose: hinge },
    { time: 2.3, pose: fold },
    { time: 5.5, pose: fold },
    { time: 6.5, pose: hinge },
    { time: 7.5, pose: upright },
  ],
} satisfies Clip;
