import {
  type Clip,
  plantHandOnWall,
  type Pose,
  type Wall,
  WEIGHT_ON_RIGHT_LEG,
} from '../src/authoring';

const wall: Wall = { side: 'front', distance: 0.54 };

const bottom: Pose = {
  ...WEIGHT_ON_RIGHT_LEG,
  rotation: { pitch: 5 },
  leftArm: plantHandOnWall(wall, { x: 0.14, y: 1.32 }),
  rightArm: plantHandOnWall(wall, { x: 0.29, y: 1.32 }),
};
const top: Pose = {
  ...bottom,
  position: { x: -0.08, y: 0.9, z: 0.015 },
  rotation: { pitch: 19 },
  head: { pitch: -6 },
  leftLeg: { flexion: -22, bend: 4 },
};

export default {
  duration: 2.8,
  thumbnailTime: 1.2,
  camera: { azimuth: 106, elevation: 6 },
  wall,
  keyframes: [
    { time: 0, pose: bottom },
    { time: 1.1, pose: top },
    { time: 1.4, pose: top },
    { time: 2.5, pose: bottom },
  ],
} satisfies Clip;
