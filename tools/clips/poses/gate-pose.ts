import {
  ARMS_SIDEWAYS,
  type Clip,
  orientHand,
  plantFoot,
  type Pose,
  TALL_KNEELING,
} from '../src/authoring';

const handOnLeg = {
  rotation: orientHand({ fingers: { x: 1, y: -0.6 }, palm: { y: -1 } }),
  pole: { x: 0.3, z: -1 },
  curl: 12,
};

const upright: Pose = {
  ...TALL_KNEELING,
  leftArm: { ...handOnLeg, target: { x: 0.31, y: 0.492, z: 0.02 } },
  rightArm: { ...ARMS_SIDEWAYS, twist: 80 },
  leftLeg: { ...plantFoot({ x: 0.92, z: 0.08, yaw: 60 }), pole: { y: 1, z: 0.5 } },
  tiltAxis: 'none',
  constraints: { pelvisZ: 0 },
};
const leaning: Pose = {
  ...upright,
  position: { x: -0.01, y: 0.46 },
  rotation: { roll: -8 },
  spine: { roll: -36 },
  head: { roll: -4 },
  leftArm: { ...handOnLeg, target: { x: 0.6, y: 0.315, z: 0.03 } },
  rightArm: { abduction: 166, twist: 80, bend: 20, rotation: { yaw: -60 }, curl: 8 },
};

export default {
  duration: 6.6,
  thumbnailTime: 3,
  camera: { azimuth: 15, elevation: 10 },
  keyframes: [
    { time: 0, pose: upright },
    { time: 0.4, pose: upright },
    { time: 2, pose: leaning },
    { time: 5, pose: leaning },
  ],
} satisfies Clip;
