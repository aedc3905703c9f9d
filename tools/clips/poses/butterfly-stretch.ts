import { type Clip, joinSoles, orientHand, type Pose, SEATED } from '../src/authoring';

const kneesUp: Pose = {
  ...SEATED,
  rotation: { pitch: 0 },
  spine: { pitch: 14 },
  head: { pitch: -6 },
  arms: {
    target: { x: 0.11, y: 0.178, z: 0.28 },
    rotation: orientHand({ fingers: { x: -0.15, y: -0.5, z: 1 }, palm: { y: -1 } }),
    swivel: 16,
    curl: 40,
  },
  legs: joinSoles({ z: 0.45, kneeSlope: 0.62 }),
};
const kneesDown: Pose = {
  ...kneesUp,
  spine: { pitch: 6 },
  head: { pitch: -3 },
  legs: joinSoles({ z: 0.45, kneeSlope: 0.22 }),
};

export default {
  duration: 6.4,
  thumbnailTime: 3,
  camera: { azimuth: 22, elevation: 17 },
  keyframes: [
    { time: 0, pose: kneesUp },
    { time: 0.4, pose: kneesUp },
    { time: 1.9, pose: kneesDown },
    { time: 4.9, pose: kneesDown },
  ],
} satisfies Clip;
