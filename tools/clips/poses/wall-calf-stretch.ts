import {
  type Clip,
  plantFoot,
  plantHandOnWall,
  type Pose,
  STANDING,
  type Wall,
} from '../src/authoring';

const wall: Wall = { side: 'front', distance: 0.46 };

const start: Pose = { ...STANDING, arms: plantHandOnWall(wall, { x: 0.22, y: 1.31 }) };
const step: Pose = {
  ...start,
  position: { x: -0.04, y: 0.89, z: -0.07 },
  rotation: { pitch: 9 },
  leftLeg: { target: { x: 0.115, y: 0.09, z: -0.2 }, rotation: { pitch: 22 } },
};
const contact: Pose = {
  ...start,
  position: { y: 0.825, z: -0.25 },
  rotation: { pitch: 22 },
  head: { pitch: -6 },
  leftLeg: plantFoot({ x: 0.115, z: -0.44 }),
  constraints: { knee: 26, pelvisZ: -0.25 },
  tiltAxis: 'none',
};
const hold: Pose = {
  ...contact,
  rotation: { pitch: 23 },
  head: { pitch: -10 },
  constraints: { knee: 4, pelvisZ: -0.11 },
};

export default {
  duration: 7.6,
  thumbnailTime: 3.8,
  camera: { azimuth: 106, elevation: 9 },
  wall,
  keyframes: [
    { time: 0, pose: start },
    { time: 0.2, pose: start },
    { time: 0.7, pose: step },
    { time: 1.2, pose: contact },
    { time: 2.2, pose: hold },
    { time: 5.5, pose: hold },
    { time: 6.5, pose: contact },
    { time: 7, pose: step },
    { time: 7.5, pose: start },
  ],
} satisfies Clip;
