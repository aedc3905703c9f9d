import { type Clip, orientHand, plantFoot, type Pose, type TargetedLimb } from '../src/authoring';

/** Both palms together on the midline, at (y, z) in chest space, with the fingers along `fingers`. */
function joinHands(
  { y, z }: { y: number; z: number },
  fingers: { y?: number; z: number },
): TargetedLimb {
  return {
    space: 'chest',
    target: { x: 0.026, y, z },
    rotation: orientHand({ fingers, palm: { x: -1 } }),
    swivel: 35,
    curl: 6,
  };
}

const footPosition = { x: 0.28, z: 0.115, yaw: 14 };

const middle: Pose = {
  position: { y: 0.86, z: -0.03 },
  rotation: { pitch: 8, yaw: 3 },
  shoulders: { protraction: 0.03 },
  arms: joinHands({ y: 0.1, z: 0.53 }, { z: 1 }),
  legs: plantFoot(footPosition),
};
const low: Pose = {
  ...middle,
  position: { x: -0.01, y: 0.8, z: -0.09 },
  rotation: { pitch: 20, yaw: -20 },
  spine: { pitch: 4, yaw: -42 },
  head: { pitch: 10, yaw: -2 },
  arms: joinHands({ y: -0.22, z: 0.26 }, { y: -1, z: 0.7 }),
  leftLeg: plantFoot({ ...footPosition, swivel: 42 }),
  rightLeg: plantFoot({ ...footPosition, swivel: 0 }),
};
const high: Pose = {
  ...middle,
  position: { x: 0.07, y: 0.885, z: 0.03 },
  rotation: { yaw: 30 },
  spine: { pitch: -4, yaw: 38 },
  head: { pitch: -12, yaw: 4 },
  shoulders: { elevation: 0.02, protraction: 0.02 },
  arms: joinHands({ y: 0.5, z: 0.42 }, { y: 1, z: 1 }),
  rightLeg: plantFoot({ ...footPosition, yaw: -25, heelLift: 32, swivel: 0 }),
};

export default {
  duration: 3,
  thumbnailTime: 1.3,
  camera: { azimuth: 4, elevation: 9 },
  keyframes: [
    { time: 0, pose: low },
    { time: 0.6, pose: middle },
    { time: 1.2, pose: high },
    { time: 1.5, pose: high },
    { time: 2.1, pose: middle },
    { time: 2.7, pose: low },
  ],
} satisfies Clip;
