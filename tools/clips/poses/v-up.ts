import { type Clip, type Pose, SUPINE_ARMS_OVERHEAD } from '../src/authoring';

const top: Pose = {
  ...SUPINE_ARMS_OVERHEAD,
  rotation: { pitch: -62 },
  spine: { pitch: 36 },
  head: { pitch: 4 },
  shoulders: { protraction: 0.025 },
  arms: { ...SUPINE_ARMS_OVERHEAD.arms, flexion: 95, abduction: 0 },
  legs: { flexion: 90, abduction: -1, bend: 4, rotation: { pitch: 30 } },
};

export default {
  duration: 3,
  thumbnailTime: 1.3,
  camera: { azimuth: 70, elevation: 14 },
  keyframes: [
    { time: 0, pose: SUPINE_ARMS_OVERHEAD },
    { time: 1.3, pose: top },
    { time: 1.4, pose: top },
    { time: 2.7, pose: SUPINE_ARMS_OVERHEAD },
  ],
} satisfies Clip;
