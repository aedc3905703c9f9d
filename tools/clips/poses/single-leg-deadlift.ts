import { type Clip, type Pose, WEIGHT_ON_LEFT_LEG } from '../src/authoring';

const top: Pose = {
  ...WEIGHT_ON_LEFT_LEG,
  rotation: { pitch: 2 },
  rightLeg: { flexion: 2, abduction: 2, bend: 48, rotation: { pitch: -8 } },
  constraints: { knee: 14, pelvisZ: 0.025 },
  tiltAxis: 'none',
};
const bottom: Pose = {
  ...top,
  rotation: { pitch: 74 },
  spine: { pitch: -3 },
  head: { pitch: -8 },
  arms: { flexion: 68, abduction: 3, bend: 8 },
  rightLeg: { bend: 6, rotation: { pitch: -5 } },
  constraints: { knee: 24, pelvisZ: -0.07 },
};

export default {
  duration: 4,
  thumbnailTime: 1.8,
  camera: { azimuth: 68, elevation: 10 },
  keyframes: [
    { time: 0, pose: top },
    { time: 1.7, pose: bottom },
    { time: 1.9, pose: bottom },
    { time: 3.6, pose: top },
  ],
} satisfies Clip;
