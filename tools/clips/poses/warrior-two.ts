import { ARMS_AT_SIDES, ARMS_SIDEWAYS, type Clip, plantFoot, type Pose } from '../src/authoring';

const wideStance: Pose = {
  position: { y: 0.76 },
  rotation: { yaw: 12 },
  spine: { yaw: -12 },
  arms: { ...ARMS_AT_SIDES, abduction: 24 },
  leftLeg: { ...plantFoot({ x: 0.69, z: -0.03, yaw: 90 }), pole: { x: 1, y: 1 } },
  rightLeg: plantFoot({ x: 0.55, z: 0.115, yaw: -8 }),
  constraints: { knee: 6, pelvisZ: 0 },
  tiltAxis: 'none',
};
const hold: Pose = {
  ...wideStance,
  position: { x: 0.115, y: 0.65 },
  head: { yaw: 78 },
  arms: { ...ARMS_SIDEWAYS, abduction: 90 },
};

export default {
  duration: 7.2,
  thumbnailTime: 3.5,
  camera: { azimuth: 8, elevation: 9 },
  keyframes: [
    { time: 0, pose: wideStance },
    { time: 0.4, pose: wideStance },
    { time: 2, pose: hold },
    { time: 5.4, pose: hold },
    { time: 7, pose: wideStance },
  ],
} satisfies Clip;
