import {
  type Clip,
  orientHand,
  type Pose,
  repeatOnOtherSide,
  WIDE_STANCE_PLANK,
} from '../src/authoring';

const tap: Pose = {
  ...WIDE_STANCE_PLANK,
  leftArm: {
    space: 'chest',
    target: { x: -0.045, y: 0.15, z: 0.145 },
    rotation: orientHand({ fingers: { x: -0.8, y: 0.5, z: -0.4 }, palm: { y: -0.8, z: -1 } }),
    pole: { x: 0.4, y: -0.6, z: 1 },
    curl: 14,
  },
};

export default {
  duration: 3.2,
  thumbnailTime: 2.3,
  // From farther to the side, the head hides the tap on the far shoulder.
  camera: { azimuth: 15, elevation: 5 },
  keyframes: repeatOnOtherSide(
    [
      { time: 0, pose: WIDE_STANCE_PLANK },
      { time: 0.6, pose: tap },
      { time: 0.8, pose: tap },
      { time: 1.4, pose: WIDE_STANCE_PLANK },
    ],
    1.6,
  ),
} satisfies Clip;
