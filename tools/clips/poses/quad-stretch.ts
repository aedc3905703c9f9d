import {
  type Clip,
  orientHand,
  plantHandOnWall,
  type Pose,
  type Wall,
  WEIGHT_ON_RIGHT_LEG,
} from '../src/authoring';

const wall: Wall = { side: 'front', distance: 0.5 };

const start: Pose = {
  ...WEIGHT_ON_RIGHT_LEG,
  rightArm: plantHandOnWall(wall, { x: 0.24, y: 1.34 }),
};
const kneeBent: Pose = {
  ...start,
  leftArm: { flexion: -40, abduction: 16, bend: 25 },
  leftLeg: { flexion: 8, bend: 100, rotation: { pitch: 25 } },
};
const hold: Pose = {
  ...start,
  spine: { pitch: -2, yaw: 6 },
  head: { yaw: -6 },
  leftArm: {
    space: 'pelvis',
    target: { x: 0.165, y: 0.005, z: -0.24 },
    rotation: orientHand({ fingers: { y: -1, z: -0.35 }, palm: { x: -1 } }),
    swivel: 10,
    curl: 40,
  },
  leftLeg: { flexion: -5, bend: 143, rotation: { pitch: 40 } },
};

export default {
  duration: 7.2,
  thumbnailTime: 3.5,
  camera: { azimuth: 108, elevation: 9 },
  wall,
  keyframes: [
    { time: 0, pose: start },
    { time: 0.3, pose: start },
    { time: 1.2, pose: kneeBent },
    { time: 1.9, pose: hold },
    { time: 5.4, pose: hold },
    { time: 6.1, pose: kneeBent },
    { time: 7, pose: start },
  ],
} satisfies Clip;
