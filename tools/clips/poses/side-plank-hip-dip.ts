import { type Clip, type Pose, SIDE_PLANK } from '../src/authoring';

const dip: Pose = {
  ...SIDE_PLANK,
  spine: { roll: -24 },
  leftArm: { ...SIDE_PLANK.leftArm, abduction: 126 },
  constraints: { knee: 6, pelvisY: 0.195 },
};

export default {
  duration: 2.8,
  thumbnailTime: 1.2,
  camera: { azimuth: 68, elevation: 14 },
  keyframes: [
    { time: 0, pose: SIDE_PLANK },
    { time: 1.2, pose: dip },
    { time: 2.4, pose: SIDE_PLANK },
  ],
} satisfies Clip;
