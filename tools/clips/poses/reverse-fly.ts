import { type Clip, type FreeLimb, type Pose, STANDING } from '../src/authoring';

const hangingArms: FreeLimb = {
  flexion: 56,
  abduction: 8,
  twist: -70,
  bend: 16,
  rotation: { yaw: -70 },
};

const bottom: Pose = {
  ...STANDING,
  rotation: { pitch: 60 },
  spine: { pitch: -4 },
  head: { pitch: -8 },
  shoulders: { protraction: 0.02 },
  arms: hangingArms,
  constraints: { knee: 32, pelvisZ: -0.16 },
  tiltAxis: 'none',
};
const top: Pose = {
  ...bottom,
  spine: { pitch: -7 },
  shoulders: { protraction: -0.03 },
  arms: { ...hangingArms, abduction: 96, curl: 12 },
};

export default {
  duration: 3,
  thumbnailTime: 1.3,
  camera: { azimuth: 40, elevation: 14 },
  keyframes: [
    { time: 0, pose: bottom },
    { time: 1.2, pose: top },
    { time: 1.5, pose: top },
    { time: 2.7, pose: bottom },
  ],
} satisfies Clip;
