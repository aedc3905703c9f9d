import { ARMS_OVERHEAD_WIDE, type Clip, type Pose, STANDING } from '../src/authoring';

const reach: Pose = {
  ...STANDING,
  position: { y: 0.907, z: 0.02 },
  spine: { pitch: -6 },
  head: { pitch: -14 },
  shoulders: { elevation: 0.025 },
  arms: { ...ARMS_OVERHEAD_WIDE, abduction: 168, flexion: -10, twist: 85, rotation: { yaw: -75 } },
};

export default {
  duration: 4.8,
  thumbnailTime: 1.6,
  camera: { azimuth: 22, elevation: 10 },
  keyframes: [
    { time: 0, pose: STANDING },
    { time: 2, pose: reach },
    { time: 2.5, pose: reach },
    { time: 4.5, pose: STANDING },
  ],
} satisfies Clip;
