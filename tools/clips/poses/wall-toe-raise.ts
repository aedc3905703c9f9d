import {
  ARMS_CROSSED_ON_CHEST,
  type Clip,
  plantFoot,
  type Pose,
  type Wall,
} from '../src/authoring';

const wall: Wall = { side: 'behind', distance: 0.3 };
const footPosition = { x: 0.115, z: 0.3, yaw: 5 };

const toesDown: Pose = {
  ...ARMS_CROSSED_ON_CHEST,
  position: { y: 0.83, z: -0.185 },
  rotation: { pitch: -1 },
  head: { pitch: 3 },
  legs: plantFoot(footPosition),
  constraints: { knee: 5, pelvisZ: -0.185 },
  tiltAxis: 'none',
};
const toesUp: Pose = { ...toesDown, legs: plantFoot({ ...footPosition, toeLift: 44 }) };

export default {
  duration: 2.6,
  thumbnailTime: 1.1,
  camera: { azimuth: 68, elevation: 9 },
  wall,
  keyframes: [
    { time: 0, pose: toesDown },
    { time: 0.9, pose: toesUp },
    { time: 1.3, pose: toesUp },
    { time: 2.2, pose: toesDown },
  ],
} satisfies Clip;
