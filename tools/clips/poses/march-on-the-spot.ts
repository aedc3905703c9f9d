import {
  type Clip,
  liftFoot,
  plantFoot,
  type Pose,
  repeatOnOtherSide,
  swingArms,
} from '../src/authoring';

const feetDown: Pose = {
  position: { y: 0.895, z: 0.01 },
  ...swingArms({ left: -3, right: -3, bend: 68 }),
  legs: plantFoot({ x: 0.09, z: 0.115, yaw: 4 }),
};
const kneeUp: Pose = {
  ...feetDown,
  position: { x: -0.04, y: 0.904, z: 0.01 },
  rotation: { pitch: -3 },
  spine: { pitch: 3, yaw: 6 },
  head: { yaw: -6 },
  ...swingArms({ left: -36, right: 38, bend: 76 }),
  leftLeg: liftFoot({ x: 0.07, y: 0.27, z: 0.37, pitch: 24 }),
};

export default {
  duration: 1.6,
  thumbnailTime: 1.2,
  camera: { azimuth: 68, elevation: 10 },
  keyframes: repeatOnOtherSide(
    [
      { time: 0, pose: feetDown },
      { time: 0.4, pose: kneeUp },
    ],
    0.8,
  ),
} satisfies Clip;
