import { type Clip, orientHand, plantHand, plantKnee, type Pose } from '../src/authoring';

const kneeling: Pose = {
  position: { y: 0.46 },
  arms: {
    target: { x: 0.2, y: 0.445, z: 0.07 },
    rotation: orientHand({ fingers: { y: -1, z: 0.1 }, palm: { x: -0.7, z: -1 } }),
    swivel: 20,
    curl: 10,
  },
  legs: plantKnee({ x: 0.16, z: 0, yaw: 11 }),
  tiltAxis: 'none',
};
const sitting: Pose = {
  ...kneeling,
  position: { y: 0.225, z: -0.375 },
  rotation: { pitch: 14 },
  spine: { pitch: 8 },
  arms: { target: { x: 0.16, y: 0.225, z: -0.15 }, rotation: { pitch: 22 }, swivel: 20, curl: 10 },
};
const folded: Pose = {
  ...sitting,
  rotation: { pitch: 62 },
  spine: { pitch: 48 },
  head: { pitch: 6 },
  shoulders: { elevation: 0.03 },
  arms: plantHand({ x: 0.22, z: 0.58, swivel: 40 }),
};

export default {
  duration: 8,
  thumbnailTime: 4,
  camera: { azimuth: 72, elevation: 15 },
  limits: { kneeBend: { limit: 156, reason: 'The hips rest on the heels.' } },
  keyframes: [
    { time: 0, pose: kneeling },
    { time: 1.1, pose: sitting },
    { time: 2.5, pose: folded },
    { time: 5.5, pose: folded },
    { time: 6.9, pose: sitting },
  ],
} satisfies Clip;
