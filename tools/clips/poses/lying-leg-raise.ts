import { type Clip, type FreeLimb, type Pose, SUPINE } from '../src/authoring';

const straightLeg: FreeLimb = { abduction: -1, bend: 4, rotation: { pitch: 25 } };

const lowered: Pose = { ...SUPINE, legs: { ...straightLeg, flexion: 0 } };
const raised: Pose = { ...SUPINE, legs: { ...straightLeg, flexion: 88 } };

export default {
  duration: 3.6,
  thumbnailTime: 1.6,
  camera: { azimuth: 68, elevation: 15 },
  keyframes: [
    { time: 0, pose: lowered },
    { time: 1.6, pose: raised },
    { time: 1.8, pose: raised },
    { time: 3.4, pose: lowered },
  ],
} satisfies Clip;
