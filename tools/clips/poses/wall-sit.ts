import { ARMS_CROSSED_ON_CHEST, type Clip, plantFoot, type Pose } from '../src/authoring';

const lean: Pose = {
  ...ARMS_CROSSED_ON_CHEST,
  position: { y: 0.78, z: -0.185 },
  rotation: { pitch: -1 },
  head: { pitch: 3 },
  legs: plantFoot({ x: 0.13, z: 0.36, yaw: 5 }),
};
const sit: Pose = { ...lean, position: { ...lean.position, y: 0.49 } };

export default {
  duration: 6.4,
  thumbnailTime: 3,
  camera: { azimuth: 56, elevation: 10 },
  wall: { side: 'behind', distance: 0.3 },
  keyframes: [
    { time: 0, pose: lean },
    { time: 0.4, pose: lean },
    { time: 1.8, pose: sit },
    { time: 5, pose: sit },
  ],
} satisfies Clip;
