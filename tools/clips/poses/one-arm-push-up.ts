import {
  type Clip,
  HIGH_PLANK,
  orientHand,
  plantFoot,
  plantHand,
  type Pose,
} from '../src/authoring';

const top: Pose = {
  ...HIGH_PLANK,
  leftArm: plantHand({ x: 0.11, z: 0.36, yaw: 10, swivel: 22 }),
  rightArm: {
    space: 'pelvis',
    target: { x: 0.07, y: 0.07, z: -0.128 },
    rotation: orientHand({ fingers: { x: -1, y: -0.3, z: 0.1 }, palm: { z: -1 } }),
    pole: { x: 1, z: -0.35 },
    curl: 14,
  },
  legs: plantFoot({ x: 0.38, z: -0.82, heelLift: 72 }),
};
const bottom: Pose = {
  ...top,
  spine: { yaw: 8 },
  shoulders: { protraction: -0.01 },
  constraints: { ...HIGH_PLANK.constraints, elbow: 110 },
};

export default {
  duration: 2.8,
  thumbnailTime: 0.6,
  camera: { azimuth: 48, elevation: 21 },
  keyframes: [
    { time: 0, pose: top },
    { time: 1.2, pose: bottom },
    { time: 1.4, pose: bottom },
    { time: 2.6, pose: top },
  ],
} satisfies Clip;
