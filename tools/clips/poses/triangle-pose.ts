import { ARMS_SIDEWAYS, type Clip, plantFoot, type Pose } from '../src/authoring';

const upright: Pose = {
  position: { y: 0.815 },
  arms: { ...ARMS_SIDEWAYS, abduction: 90 },
  leftLeg: { ...plantFoot({ x: 0.585, z: 0, yaw: 90 }), pole: { x: 1, y: 1 } },
  rightLeg: plantFoot({ x: 0.443, z: 0.115, yaw: -8 }),
  constraints: { knee: 5, pelvisZ: 0 },
  tiltAxis: 'none',
};
const hold: Pose = {
  ...upright,
  position: { x: -0.114, y: 0.786 },
  rotation: { roll: -50 },
  spine: { roll: -20 },
  head: { yaw: -25 },
  leftArm: { abduction: 70.5, bend: 14, rotation: { pitch: -26, yaw: 20 }, curl: 14 },
  rightArm: { ...ARMS_SIDEWAYS, abduction: 106, twist: 70 },
};

export default {
  duration: 7.4,
  thumbnailTime: 3.5,
  camera: { azimuth: 12, elevation: 9 },
  keyframes: [
    { time: 0, pose: upright },
    { time: 0.4, pose: upright },
    { time: 2.2, pose: hold },
    { time: 5.4, pose: hold },
    { time: 7.2, pose: upright },
  ],
} satisfies Clip;
