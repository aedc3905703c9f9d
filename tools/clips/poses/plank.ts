import { type Clip, FOREARM_PLANK, plantKnee, type Pose } from '../src/authoring';

const kneesDown: Pose = {
  ...FOREARM_PLANK,
  legs: plantKnee({ x: 0.09, z: -0.432, toes: 'tucked' }),
  constraints: { pelvisY: 0.23 },
};
const hold: Pose = { ...FOREARM_PLANK, constraints: { knee: 4, hip: 4 } };

export default {
  duration: 6.4,
  thumbnailTime: 3,
  camera: { azimuth: 64, elevation: 13 },
  keyframes: [
    { time: 0, pose: kneesDown },
    { time: 0.4, pose: kneesDown },
    { time: 1.5, pose: hold },
    { time: 5.3, pose: hold },
  ],
} satisfies Clip;
