import {
  type Clip,
  HANDS_BEHIND_HEAD,
  type Pose,
  repeatOnOtherSide,
  STANDING_NARROW,
} from '../src/authoring';

const upright: Pose = {
  ...STANDING_NARROW,
  arms: { ...HANDS_BEHIND_HEAD, pole: { x: 1, y: -0.4, z: 0.3 } },
};
const crunch: Pose = {
  ...upright,
  position: { x: -0.185, y: 0.88, z: 0.01 },
  rotation: { roll: 2 },
  spine: { pitch: 10, roll: -42 },
  head: { roll: -8 },
  leftLeg: { abduction: 108, horizontalFlexion: 35, twist: 85, bend: 116, rotation: { pitch: 20 } },
};

export default {
  duration: 4.8,
  thumbnailTime: 1,
  camera: { azimuth: 14, elevation: 9 },
  keyframes: repeatOnOtherSide(
    [
      { time: 0, pose: upright },
      { time: 1, pose: crunch },
      { time: 1.1, pose: crunch },
      { time: 2.1, pose: upright },
    ],
    2.4,
  ),
} satisfies Clip;
