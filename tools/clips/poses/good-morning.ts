import { type Clip, HANDS_BEHIND_HEAD, type Pose, STANDING } from '../src/authoring';

const top: Pose = {
  ...STANDING,
  arms: { ...HANDS_BEHIND_HEAD, pole: { x: 1, y: -0.2, z: 0.25 } },
  constraints: { knee: 16, pelvisZ: 0 },
  tiltAxis: 'none',
};
const bottom: Pose = {
  ...top,
  rotation: { pitch: 74 },
  spine: { pitch: -6 },
  head: { pitch: -6 },
  constraints: { knee: 26, pelvisZ: -0.18 },
};

export default {
  duration: 3.6,
  thumbnailTime: 1.1,
  camera: { azimuth: 56, elevation: 10 },
  keyframes: [
    { time: 0, pose: top },
    { time: 1.5, pose: bottom },
    { time: 1.7, pose: bottom },
    { time: 3.2, pose: top },
  ],
} satisfies Clip;
