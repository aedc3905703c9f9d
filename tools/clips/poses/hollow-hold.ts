import { type Clip, type Pose, SUPINE_ARMS_OVERHEAD } from '../src/authoring';

const hollow: Pose = {
  ...SUPINE_ARMS_OVERHEAD,
  rotation: { pitch: -106 },
  spine: { pitch: 39 },
  head: { pitch: 14 },
  shoulders: { elevation: 0.02 },
  arms: { ...SUPINE_ARMS_OVERHEAD.arms, flexion: 174 },
  legs: { flexion: 3, abduction: -1, bend: 3, rotation: { pitch: 40 } },
};

export default {
  duration: 6,
  thumbnailTime: 3,
  camera: { azimuth: 70, elevation: 13 },
  keyframes: [
    { time: 0, pose: SUPINE_ARMS_OVERHEAD },
    { time: 0.4, pose: SUPINE_ARMS_OVERHEAD },
    { time: 1.6, pose: hollow },
    { time: 4.8, pose: hollow },
  ],
} satisfies Clip;
