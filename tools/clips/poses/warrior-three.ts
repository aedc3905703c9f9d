import { ARMS_OVERHEAD, type Clip, type Pose, WEIGHT_ON_LEFT_LEG } from '../src/authoring';

const upright: Pose = {
  ...WEIGHT_ON_LEFT_LEG,
  rotation: { pitch: 3 },
  shoulders: { elevation: 0.02 },
  arms: ARMS_OVERHEAD,
  rightLeg: { flexion: 2, abduction: 2, bend: 48, rotation: { pitch: -8 } },
  constraints: { knee: 10, pelvisZ: 0.025 },
  tiltAxis: 'none',
};
const hold: Pose = {
  ...upright,
  rotation: { pitch: 88 },
  spine: { pitch: -4 },
  head: { pitch: -4 },
  arms: { ...ARMS_OVERHEAD, flexion: 171 },
  rightLeg: { bend: 3, rotation: { pitch: 20 } },
  constraints: { knee: 12, pelvisZ: -0.11 },
};

export default {
  duration: 7.6,
  thumbnailTime: 2.1,
  camera: { azimuth: 70, elevation: 10 },
  keyframes: [
    { time: 0, pose: upright },
    { time: 0.4, pose: upright },
    { time: 2.4, pose: hold },
    { time: 5.4, pose: hold },
    { time: 7.4, pose: upright },
  ],
} satisfies Clip;
