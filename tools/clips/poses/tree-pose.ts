import {
  type Clip,
  orientFoot,
  PALMS_TOGETHER,
  type Pose,
  STANDING_NARROW,
  WEIGHT_ON_RIGHT_LEG,
} from '../src/authoring';

const footPlaced: Pose = {
  ...WEIGHT_ON_RIGHT_LEG,
  position: { x: -0.1, y: 0.901, z: 0.015 },
  arms: { flexion: 10, abduction: 24, bend: 40 },
  leftLeg: {
    target: { x: -0.035, y: 0.19, z: 0.045 },
    rotation: orientFoot({ toes: { y: -1, z: 0.4 }, sole: { x: -1 } }),
    pole: { x: 1, z: 0.6 },
  },
};
const balance: Pose = { ...footPlaced, spine: { pitch: -2 }, arms: PALMS_TOGETHER };

export default {
  duration: 7.8,
  thumbnailTime: 3.5,
  camera: { azimuth: 16, elevation: 9 },
  keyframes: [
    { time: 0, pose: STANDING_NARROW },
    { time: 0.5, pose: WEIGHT_ON_RIGHT_LEG },
    { time: 1.5, pose: footPlaced },
    { time: 2.4, pose: balance },
    { time: 5.3, pose: balance },
    { time: 6.2, pose: footPlaced },
    { time: 7.2, pose: WEIGHT_ON_RIGHT_LEG },
    { time: 7.7, pose: STANDING_NARROW },
  ],
} satisfies Clip;
