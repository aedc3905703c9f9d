import { ARMS_OVERHEAD, type Clip, liftFoot, plantFoot, type Pose } from '../src/authoring';

const reach: Pose = {
  position: { x: -0.04, y: 0.81, z: -0.11 },
  rotation: { pitch: 22 },
  spine: { pitch: -4 },
  head: { pitch: -8 },
  shoulders: { elevation: 0.025 },
  arms: { ...ARMS_OVERHEAD, flexion: 160, abduction: 4, bend: 14 },
  leftLeg: plantFoot({ x: 0.1, z: -0.56, heelLift: 52 }),
  rightLeg: plantFoot({ x: 0.1, z: 0.115, yaw: 5 }),
};
const swing: Pose = {
  ...reach,
  position: { x: -0.065, y: 0.86, z: -0.06 },
  rotation: { pitch: 11 },
  spine: { pitch: 2 },
  head: { pitch: -5 },
  shoulders: { elevation: 0.01 },
  arms: { flexion: 98, abduction: 6, twist: -10, bend: 55 },
  leftLeg: liftFoot({ x: 0.07, y: 0.16, z: -0.12, pitch: 55 }),
};
const kneeUp: Pose = {
  position: { x: -0.075, y: 0.89, z: -0.02 },
  rotation: { pitch: -7 },
  spine: { pitch: 18, yaw: 8 },
  head: { pitch: -2, yaw: -5 },
  arms: { flexion: 30, abduction: 10, twist: -26, bend: 62 },
  leftLeg: liftFoot({ x: 0.04, y: 0.47, z: 0.31, pitch: 40 }),
  rightLeg: reach.rightLeg,
};

export default {
  duration: 1.6,
  thumbnailTime: 0.8,
  camera: { azimuth: 74, elevation: 10 },
  keyframes: [
    { time: 0, pose: reach },
    { time: 0.2, pose: reach },
    { time: 0.55, pose: swing },
    { time: 0.9, pose: kneeUp },
    { time: 1.25, pose: swing },
  ],
} satisfies Clip;
