import { type Clip, HANDS_ON_HIPS, plantHeel, type Pose, STANDING_NARROW } from '../src/authoring';

const start: Pose = { ...STANDING_NARROW, arms: HANDS_ON_HIPS };
const step: Pose = {
  ...start,
  position: { x: -0.06, y: 0.895 },
  leftLeg: { target: { x: 0.09, y: 0.08, z: 0.29 }, toeLift: 10 },
};
const heelForward: Pose = {
  ...start,
  position: { x: -0.05, y: 0.86 },
  leftLeg: plantHeel({ x: 0.09, z: 0.27, toeLift: 36 }),
  constraints: { knee: 4, pelvisZ: -0.01 },
  tiltAxis: 'none',
};
const hold: Pose = {
  ...heelForward,
  rotation: { pitch: 50 },
  spine: { pitch: -6 },
  head: { pitch: -6 },
  constraints: { knee: 4, pelvisZ: -0.15 },
};

export default {
  duration: 7.8,
  thumbnailTime: 3.8,
  camera: { azimuth: 80, elevation: 9 },
  keyframes: [
    { time: 0, pose: start },
    { time: 0.5, pose: step },
    { time: 1, pose: heelForward },
    { time: 2.3, pose: hold },
    { time: 5.3, pose: hold },
    { time: 6.6, pose: heelForward },
    { time: 7.1, pose: step },
    { time: 7.6, pose: start },
  ],
} satisfies Clip;
