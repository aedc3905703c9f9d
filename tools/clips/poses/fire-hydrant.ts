import { type Clip, type Pose, QUADRUPED } from '../src/authoring';

const kneeOut: Pose = {
  ...QUADRUPED,
  leftLeg: { flexion: 80, horizontalFlexion: -72, bend: 92, rotation: { pitch: 45 } },
};

export default {
  duration: 2.8,
  thumbnailTime: 1.3,
  camera: { azimuth: 26, elevation: 16 },
  keyframes: [
    { time: 0, pose: QUADRUPED },
    { time: 1.2, pose: kneeOut },
    { time: 1.4, pose: kneeOut },
    { time: 2.6, pose: QUADRUPED },
  ],
} satisfies Clip;
