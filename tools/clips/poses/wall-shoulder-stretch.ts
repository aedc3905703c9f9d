import {
  type Clip,
  plantFoot,
  plantHandOnWall,
  type Pose,
  type TargetedLimb,
  type Wall,
} from '../src/authoring';

const wall: Wall = { side: 'front', distance: 0.5 };
const liftedFoot: TargetedLimb = {
  target: { x: 0.115, y: 0.08, z: -0.15 },
  rotation: { pitch: 20 },
};
const rearFoot = plantFoot({ x: 0.115, z: -0.34, yaw: 5 });

const start: Pose = {
  position: { y: 0.903, z: -0.07 },
  rotation: { pitch: 8 },
  arms: plantHandOnWall(wall, { x: 0.22, y: 1.26 }),
  legs: plantFoot({ x: 0.115, z: 0.04, yaw: 5 }),
};
const leftStep: Pose = {
  ...start,
  position: { x: -0.04, y: 0.897, z: -0.12 },
  rotation: { pitch: 14 },
  leftLeg: liftedFoot,
};
const staggered: Pose = {
  ...start,
  position: { y: 0.858, z: -0.25 },
  rotation: { pitch: 28 },
  leftLeg: rearFoot,
};
const rightStep: Pose = {
  ...staggered,
  position: { x: 0.04, y: 0.888, z: -0.34 },
  rotation: { pitch: 41 },
  rightLeg: liftedFoot,
};
const steppedBack: Pose = {
  ...start,
  position: { y: 0.895, z: -0.39 },
  rotation: { pitch: 50 },
  legs: rearFoot,
};
const hold: Pose = {
  ...steppedBack,
  position: { y: 0.893, z: -0.5 },
  rotation: { pitch: 76 },
  spine: { pitch: -10 },
  head: { pitch: 10 },
  shoulders: { elevation: 0.03 },
  constraints: { knee: 22, elbow: 8 },
  tiltAxis: 'none',
};

export default {
  duration: 8,
  thumbnailTime: 4,
  camera: { azimuth: 104, elevation: 10 },
  wall,
  keyframes: [
    { time: 0, pose: start },
    { time: 0.4, pose: leftStep },
    { time: 0.7, pose: staggered },
    { time: 1, pose: rightStep },
    { time: 1.4, pose: steppedBack },
    { time: 2.5, pose: hold },
    { time: 5.4, pose: hold },
    { time: 6.5, pose: steppedBack },
    { time: 6.9, pose: rightStep },
    { time: 7.2, pose: staggered },
    { time: 7.5, pose: leftStep },
    { time: 7.9, pose: start },
  ],
} satisfies Clip;
