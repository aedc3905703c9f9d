import { type Clip, HANDS_BEHIND_HEAD, type Pose, SUPINE_KNEES_BENT } from '../src/authoring';

const lowered: Pose = {
  ...SUPINE_KNEES_BENT,
  head: { pitch: 19 },
  shoulders: {},
  arms: { ...HANDS_BEHIND_HEAD, pole: { x: 1, z: 0.4 } },
  tiltAxis: 'none',
  constraints: { torsoClearance: 0 },
};
const curled: Pose = {
  ...lowered,
  rotation: { pitch: -104 },
  spine: { pitch: 45 },
  head: { pitch: 14 },
};

export default {
  duration: 2.8,
  thumbnailTime: 1.1,
  camera: { azimuth: 68, elevation: 16 },
  keyframes: [
    { time: 0, pose: lowered },
    { time: 1.1, pose: curled },
    { time: 1.4, pose: curled },
    { time: 2.5, pose: lowered },
  ],
} satisfies Clip;
