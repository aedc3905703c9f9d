import { type Clip, type Pose, SIDE_PLANK } from '../src/authoring';

const hipDown: Pose = {
  ...SIDE_PLANK,
  spine: { roll: -32 },
  leftArm: { ...SIDE_PLANK.leftArm, abduction: 30, rotation: { yaw: 0 } },
  constraints: { knee: 6, pelvisY: 0.172 },
};
const hipsLifted: Pose = {
  ...SIDE_PLANK,
  leftArm: { ...SIDE_PLANK.leftArm, abduction: 4, rotation: { yaw: 0 } },
  constraints: { knee: 6, pelvisY: 0.35 },
};
const hold: Pose = { ...hipsLifted, leftArm: SIDE_PLANK.leftArm };

export default {
  duration: 7.2,
  thumbnailTime: 3,
  camera: { azimuth: 72, elevation: 12 },
  keyframes: [
    { time: 0, pose: hipDown },
    { time: 0.4, pose: hipDown },
    { time: 1.3, pose: hipsLifted },
    { time: 2.1, pose: hold },
    { time: 5.5, pose: hold },
    { time: 6.3, pose: hipsLifted },
  ],
} satisfies Clip;
