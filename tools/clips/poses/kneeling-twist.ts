import { type Clip, HANDS_BEHIND_HEAD, type Pose, QUADRUPED } from '../src/authoring';

const elbowDown: Pose = {
  ...QUADRUPED,
  spine: { yaw: -24 },
  head: { yaw: -8 },
  leftArm: { ...HANDS_BEHIND_HEAD, pole: { x: 0.7, y: -0.2, z: 1 } },
  constraints: { elbow: 45, pelvisZ: 0 },
};
const elbowUp: Pose = {
  ...QUADRUPED,
  spine: { yaw: 58 },
  head: { yaw: 18 },
  leftArm: { ...HANDS_BEHIND_HEAD, pole: { x: 1, y: -0.2, z: 0.3 } },
  constraints: { elbow: 10, pelvisZ: 0 },
};

export default {
  duration: 3.6,
  thumbnailTime: 1.5,
  camera: { azimuth: 55, elevation: 14 },
  keyframes: [
    { time: 0, pose: elbowDown },
    { time: 1.5, pose: elbowUp },
    { time: 1.9, pose: elbowUp },
    { time: 3.4, pose: elbowDown },
  ],
} satisfies Clip;
