import { type Clip, type Pose, QUADRUPED } from '../src/authoring';

const cow: Pose = {
  ...QUADRUPED,
  rotation: { pitch: 106 },
  spine: { pitch: -44 },
  head: { pitch: -38 },
  shoulders: { protraction: -0.005 },
};
const cat: Pose = {
  ...QUADRUPED,
  rotation: { pitch: 42 },
  spine: { pitch: 64 },
  head: { pitch: 40 },
  shoulders: { protraction: 0.025 },
};

export default {
  duration: 6,
  thumbnailTime: 3,
  camera: { azimuth: 68, elevation: 14 },
  keyframes: [
    { time: 0, pose: cow },
    { time: 0.6, pose: cow },
    { time: 3, pose: cat },
    { time: 3.6, pose: cat },
  ],
} satisfies Clip;
