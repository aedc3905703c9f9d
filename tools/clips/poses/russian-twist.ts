import { type Clip, orientHand, plantHeel, type Pose, repeatOnOtherSide } from '../src/authoring';

const center: Pose = {
  position: { y: 0.11 },
  rotation: { pitch: -40 },
  spine: { pitch: 12 },
  head: { pitch: 14 },
  arms: {
    space: 'chest',
    target: { x: 0.026, y: -0.07, z: 0.33 },
    rotation: orientHand({ fingers: { x: -0.05, z: 1 }, palm: { x: -1 } }),
    pole: { x: 1, y: -0.9 },
  },
  legs: plantHeel({ x: 0.09, z: 0.66, toeLift: 30 }),
  tiltAxis: 'none',
  constraints: { torsoClearance: 0 },
};
const twist: Pose = {
  ...center,
  spine: { pitch: 12, yaw: 56, roll: 4 },
  head: { pitch: 14, yaw: 10 },
};

export default {
  duration: 3.2,
  thumbnailTime: 0,
  camera: { azimuth: 30, elevation: 18 },
  keyframes: repeatOnOtherSide(
    [
      { time: 0, pose: twist },
      { time: 0.8, pose: center },
    ],
    1.6,
  ),
} satisfies Clip;
