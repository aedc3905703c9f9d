import { ARMS_SIDEWAYS, type Clip, type FreeLimb, type Pose, STANDING } from '../src/authoring';

const forwardArms: FreeLimb = { ...ARMS_SIDEWAYS, horizontalFlexion: 90, rotation: { yaw: -80 } };

const closed: Pose = { ...STANDING, shoulders: { protraction: 0.02 }, arms: forwardArms };
const open: Pose = {
  ...STANDING,
  position: { y: 0.907, z: 0.03 },
  spine: { pitch: -10 },
  head: { pitch: -4 },
  shoulders: { protraction: -0.03 },
  arms: { ...forwardArms, horizontalFlexion: -16, twist: 20 },
};

export default {
  duration: 4,
  thumbnailTime: 1.8,
  camera: { azimuth: 42, elevation: 14 },
  keyframes: [
    { time: 0, pose: closed },
    { time: 1.6, pose: open },
    { time: 2.1, pose: open },
    { time: 3.7, pose: closed },
  ],
} satisfies Clip;
