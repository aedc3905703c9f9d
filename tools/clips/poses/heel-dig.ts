import {
  ARMS_BENT,
  type Clip,
  liftFoot,
  plantHeel,
  type Pose,
  repeatOnOtherSide,
  STANDING,
} from '../src/authoring';

const feetDown: Pose = {
  ...STANDING,
  position: { y: 0.89, z: -0.01 },
  rotation: { pitch: 3 },
  arms: { ...ARMS_BENT, bend: 22, rotation: { yaw: -50 } },
};
const step: Pose = {
  ...feetDown,
  position: { x: -0.05, y: 0.878, z: -0.025 },
  rotation: { pitch: 5 },
  arms: { ...ARMS_BENT, flexion: 8, bend: 80, rotation: { yaw: -70 } },
  leftLeg: liftFoot({ x: 0.11, y: 0.075, z: 0.29, pitch: -6, yaw: 5 }),
};
const heelTap: Pose = {
  ...feetDown,
  position: { x: -0.06, y: 0.835, z: -0.06 },
  rotation: { pitch: 9 },
  head: { pitch: -5 },
  arms: { ...ARMS_BENT, flexion: 22, bend: 138, rotation: { yaw: -80 } },
  leftLeg: plantHeel({ x: 0.09, z: 0.305, yaw: 5, toeLift: 38 }),
};

export default {
  duration: 2,
  thumbnailTime: 1.5,
  camera: { azimuth: 64, elevation: 10 },
  keyframes: repeatOnOtherSide(
    [
      { time: 0, pose: feetDown },
      { time: 0.25, pose: step },
      { time: 0.5, pose: heelTap },
      { time: 0.75, pose: step },
    ],
    1,
  ),
} satisfies Clip;
