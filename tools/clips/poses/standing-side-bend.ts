import {
  ARMS_AT_SIDES,
  type Clip,
  type Pose,
  repeatOnOtherSide,
  STANDING_FEET_APART,
} from '../src/authoring';

const reach: Pose = {
  ...STANDING_FEET_APART,
  position: { x: 0.01, y: 0.896 },
  spine: { roll: 5 },
  leftArm: { abduction: 140, twist: 70, bend: 14, rotation: { yaw: -60 }, curl: 10 },
  rightArm: { ...ARMS_AT_SIDES, abduction: 13 },
};
const sideBend: Pose = {
  ...reach,
  position: { x: 0.06, y: 0.89 },
  rotation: { roll: 5 },
  spine: { roll: 30 },
  head: { roll: 4 },
  leftArm: { abduction: 172, twist: 85, bend: 30, rotation: { yaw: -75 }, curl: 10 },
  rightArm: { ...ARMS_AT_SIDES, abduction: 34 },
};

export default {
  duration: 7.6,
  thumbnailTime: 1.8,
  camera: { azimuth: 12, elevation: 9 },
  keyframes: repeatOnOtherSide(
    [
      { time: 0, pose: STANDING_FEET_APART },
      { time: 0.9, pose: reach },
      { time: 1.7, pose: sideBend },
      { time: 2, pose: sideBend },
      { time: 2.8, pose: reach },
      { time: 3.7, pose: STANDING_FEET_APART },
    ],
    3.8,
  ),
} satisfies Clip;
