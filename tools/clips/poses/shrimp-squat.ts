import { ARMS_FORWARD, type Clip, plantFoot, type Pose } from '../src/authoring';

const top: Pose = {
  position: { x: 0.07, y: 0.902, z: 0.02 },
  rotation: { pitch: 4 },
  arms: { ...ARMS_FORWARD, flexion: 55, bend: 16 },
  leftLeg: plantFoot({ x: 0.1, z: 0.115, yaw: 5 }),
  rightLeg: { flexion: -4, abduction: 2, bend: 95, rotation: { pitch: 30 } },
};
const bottom: Pose = {
  ...top,
  position: { x: 0.06, y: 0.48, z: -0.17 },
  rotation: { pitch: 48 },
  spine: { pitch: 5 },
  head: { pitch: -30 },
  shoulders: { protraction: 0.025 },
  arms: { ...ARMS_FORWARD, flexion: 136 },
  rightLeg: { flexion: 32, abduction: 2, bend: 108, rotation: { pitch: 30 } },
};

export default {
  duration: 3.4,
  thumbnailTime: 1.5,
  camera: { azimuth: 66, elevation: 11 },
  keyframes: [
    { time: 0, pose: top },
    { time: 1.4, pose: bottom },
    { time: 1.6, pose: bottom },
    { time: 3, pose: top },
  ],
} satisfies Clip;
