import { type Clip, type Pose, SEATED } from '../src/authoring';

const reaching: Pose = {
  ...SEATED,
  position: { y: 0.09 },
  rotation: { pitch: 22 },
  spine: { pitch: 18 },
  head: { pitch: -6 },
  shoulders: { protraction: 0.02 },
  arms: { ...SEATED.arms, target: { x: 0.135, y: 0.28, z: 0.73 } },
};

export default {
  duration: 6.6,
  thumbnailTime: 3,
  camera: { azimuth: 70, elevation: 13 },
  keyframes: [
    { time: 0, pose: SEATED },
    { time: 0.4, pose: SEATED },
    { time: 2, pose: reaching },
    { time: 5, pose: reaching },
  ],
} satisfies Clip;
