import { type Clip, plantKnee, type Pose, QUADRUPED } from '../src/authoring';

const kneelingLegs = plantKnee({ x: 0.095, z: 0, toes: 'tucked' });
const kneesDown: Pose = { ...QUADRUPED, legs: kneelingLegs };
const hold: Pose = {
  ...QUADRUPED,
  legs: { ...kneelingLegs, jointTarget: undefined },
  constraints: { elbow: 8, pelvisY: 0.545, pelvisZ: 0 },
};

export default {
  duration: 6.4,
  thumbnailTime: 3,
  // A low camera shows the gap under the knees.
  camera: { azimuth: 80, elevation: 4 },
  keyframes: [
    { time: 0, pose: kneesDown },
    { time: 0.4, pose: kneesDown },
    { time: 1.5, pose: hold },
    { time: 5.3, pose: hold },
  ],
} satisfies Clip;
