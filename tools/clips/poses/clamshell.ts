import { type Clip, orientFoot, type Pose, SIDE_LYING_ELBOW_BENT } from '../src/authoring';

const closed: Pose = {
  ...SIDE_LYING_ELBOW_BENT,
  leftLeg: {
    target: { x: 0.06, y: 0.142, z: -0.7 },
    rotation: orientFoot({ toes: { x: 1, z: -1 }, sole: { x: -1, z: -1 } }),
    pole: { x: 1, y: -0.1 },
  },
  rightLeg: {
    target: { x: -0.06, y: 0.049, z: -0.7 },
    rotation: orientFoot({ toes: { x: -1, z: -1 }, sole: { x: 1, z: -1 } }),
    pole: { x: -1, y: -0.03 },
  },
};
const open: Pose = {
  ...closed,
  leftLeg: {
    target: { x: 0.05, y: 0.17, z: -0.7 },
    rotation: orientFoot({ toes: { x: 0.8, y: 0.45, z: -1 }, sole: { x: -0.8, y: -0.5, z: -1 } }),
    pole: { x: 1, y: 1.3 },
  },
};

export default {
  duration: 2.7,
  thumbnailTime: 1.1,
  camera: { azimuth: 116, elevation: 17 },
  keyframes: [
    { time: 0, pose: closed },
    { time: 1.1, pose: open },
    { time: 1.4, pose: open },
    { time: 2.5, pose: closed },
  ],
} satisfies Clip;
