import { type Clip, type Pose, QUADRUPED } from '../src/authoring';

const kick: Pose = { ...QUADRUPED, leftLeg: { flexion: -14, bend: 88 } };

export default {
  duration: 2.8,
  thumbnailTime: 1.3,
  camera: { azimuth: 72, elevation: 13 },
  keyframes: [
    { time: 0, pose: QUADRUPED },
    { time: 1.2, pose: kick },
    { time: 1.4, pose: kick },
    { time: 2.6, pose: QUADRUPED },
  ],
} satisfies Clip;
