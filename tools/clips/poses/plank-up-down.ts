import { type Clip, FOREARM_PLANK, liftHand, type Pose, WIDE_STANCE_PLANK } from '../src/authoring';

const onForearms: Pose = {
  ...FOREARM_PLANK,
  legs: WIDE_STANCE_PLANK.legs,
  constraints: { knee: 4, hip: 3 },
};
const leftHandLifted: Pose = {
  ...onForearms,
  spine: { yaw: 7 },
  leftArm: liftHand({ x: 0.17, y: 0.1, z: 0.54 }),
};
const leftHandPlanted: Pose = {
  ...onForearms,
  spine: { yaw: 14 },
  leftArm: WIDE_STANCE_PLANK.arms,
};
const rightHandLifted: Pose = {
  ...WIDE_STANCE_PLANK,
  spine: { yaw: 7 },
  rightArm: liftHand({ x: 0.16, y: 0.1, z: 0.53 }),
  constraints: { ...WIDE_STANCE_PLANK.constraints, elbow: 40 },
};

export default {
  duration: 4,
  thumbnailTime: 0.8,
  camera: { azimuth: 46, elevation: 14 },
  keyframes: [
    { time: 0, pose: onForearms },
    { time: 0.4, pose: leftHandLifted },
    { time: 0.8, pose: leftHandPlanted },
    { time: 1.3, pose: rightHandLifted },
    { time: 1.7, pose: WIDE_STANCE_PLANK },
    { time: 2, pose: WIDE_STANCE_PLANK },
    { time: 2.4, pose: rightHandLifted },
    { time: 2.9, pose: leftHandPlanted },
    { time: 3.3, pose: leftHandLifted },
    { time: 3.7, pose: onForearms },
  ],
} satisfies Clip;
