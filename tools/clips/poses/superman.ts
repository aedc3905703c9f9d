import { type Clip, type Pose, PRONE } from '../src/authoring';

const lowered: Pose = { ...PRONE, tiltAxis: 'none', constraints: { torsoClearance: 0 } };
const lifted: Pose = {
  ...lowered,
  rotation: { pitch: 92 },
  spine: { pitch: -24 },
  head: { pitch: 6 },
  arms: { flexion: 169, abduction: 9, bend: 6, rotation: { yaw: 80 }, curl: 4 },
  legs: { flexion: -11, abduction: 1, bend: 4, rotation: { pitch: 55 } },
};

export default {
  duration: 3.4,
  thumbnailTime: 1.2,
  camera: { azimuth: 58, elevation: 13 },
  keyframes: [
    { time: 0, pose: lowered },
    { time: 1.2, pose: lifted },
    { time: 1.8, pose: lifted },
    { time: 3, pose: lowered },
  ],
} satisfies Clip;
