import {
  ARMS_AT_SIDES,
  ARMS_OVERHEAD_WIDE,
  type Clip,
  liftFoot,
  plantFoot,
  type Pose,
  repeatOnOtherSide,
} from '../src/authoring';

const closed: Pose = {
  position: { y: 0.9 },
  arms: { ...ARMS_AT_SIDES, curl: 8 },
  legs: plantFoot({ x: 0.08, z: 0.115, yaw: 6 }),
};
const step: Pose = {
  ...closed,
  position: { x: -0.05, y: 0.885, z: -0.01 },
  rotation: { pitch: 3 },
  arms: { abduction: 86, twist: 55, bend: 12, curl: 8 },
  leftLeg: liftFoot({ x: 0.26, y: 0.075, z: 0.11, pitch: 22, yaw: 12 }),
};
const tap: Pose = {
  ...closed,
  position: { x: -0.055, y: 0.85, z: -0.03 },
  rotation: { pitch: 7 },
  spine: { pitch: -3 },
  shoulders: { elevation: 0.025 },
  arms: { ...ARMS_OVERHEAD_WIDE, bend: 20 },
  leftLeg: plantFoot({ x: 0.46, z: 0.105, yaw: 22, heelLift: 35 }),
};

export default {
  duration: 2.6,
  thumbnailTime: 0.6,
  camera: { azimuth: 18, elevation: 9 },
  keyframes: repeatOnOtherSide(
    [
      { time: 0, pose: closed },
      { time: 0.3, pose: step },
      { time: 0.6, pose: tap },
      { time: 0.9, pose: step },
      { time: 1.2, pose: closed },
    ],
    1.3,
  ),
} satisfies Clip;
