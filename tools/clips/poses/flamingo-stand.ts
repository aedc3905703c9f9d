import {
  ARMS_SIDEWAYS,
  type Clip,
  type Pose,
  STANDING_NARROW,
  WEIGHT_ON_RIGHT_LEG,
} from '../src/authoring';

const start: Pose = { ...STANDING_NARROW, arms: ARMS_SIDEWAYS };
const weightShift: Pose = { ...WEIGHT_ON_RIGHT_LEG, arms: ARMS_SIDEWAYS };
const balance: Pose = {
  ...weightShift,
  position: { x: -0.085, y: 0.902, z: 0.005 },
  rotation: { pitch: -3 },
  spine: { pitch: 3 },
  leftLeg: { target: { x: 0.01, y: 0.34, z: 0.45 }, rotation: { pitch: 25 } },
};

export default {
  duration: 6.4,
  thumbnailTime: 3,
  camera: { azimuth: 50, elevation: 10 },
  keyframes: [
    { time: 0, pose: start },
    { time: 0.5, pose: weightShift },
    { time: 1.6, pose: balance },
    { time: 4.7, pose: balance },
    { time: 5.8, pose: weightShift },
    { time: 6.3, pose: start },
  ],
} satisfies Clip;
