import { type Clip, HIGH_PLANK, liftHand, type Pose } from '../src/authoring';

// `shoulderY` replaces `elbow`, so that the trunk keeps its speed as the hands leave the floor.
const straightBody = { knee: 4, hip: 3 };
const top: Pose = { ...HIGH_PLANK, constraints: { ...straightBody, shoulderY: 0.574 } };
const bottom: Pose = {
  ...HIGH_PLANK,
  shoulders: { protraction: -0.015 },
  constraints: { ...straightBody, shoulderY: 0.25 },
};
const contact: Pose = { ...HIGH_PLANK, constraints: { ...straightBody, shoulderY: 0.545 } };
const apex: Pose = {
  ...HIGH_PLANK,
  arms: liftHand({ x: 0.23, y: 0.19, z: 0.37 }),
  constraints: { ...straightBody, shoulderY: 0.715 },
};
const softLanding: Pose = {
  ...HIGH_PLANK,
  shoulders: { protraction: 0 },
  constraints: { ...straightBody, shoulderY: 0.41 },
};

export default {
  duration: 3,
  thumbnailTime: 1.6,
  camera: { azimuth: 60, elevation: 11 },
  keyframes: [
    { time: 0, pose: top },
    { time: 1.1, pose: bottom },
    { time: 1.4, pose: contact },
    { time: 1.6, pose: apex },
    { time: 1.8, pose: contact },
    { time: 2.1, pose: softLanding },
    { time: 2.7, pose: top },
  ],
} satisfies Clip;
