import {
  type Clip,
  PALMS_TOGETHER,
  plantFoot,
  type Pose,
  repeatOnOtherSide,
} from '../src/authoring';

const top: Pose = {
  position: { y: 0.81 },
  arms: PALMS_TOGETHER,
  legs: plantFoot({ x: 0.48, z: 0.115, yaw: 12 }),
  tiltAxis: 'none',
  constraints: { knee: 5 },
};
const bottom: Pose = {
  ...top,
  position: { x: 0.29, y: 0.55, z: -0.2 },
  rotation: { pitch: 42 },
  spine: { pitch: -7 },
  head: { pitch: -22 },
};

export default {
  duration: 4.2,
  thumbnailTime: 3.1,
  camera: { azimuth: 15, elevation: 12 },
  keyframes: repeatOnOtherSide(
    [
      { time: 0, pose: top },
      { time: 1, pose: bottom },
      { time: 2, pose: top },
    ],
    2.1,
  ),
} satisfies Clip;
