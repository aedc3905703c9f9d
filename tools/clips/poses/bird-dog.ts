import { type Clip, type Pose, QUADRUPED, repeatOnOtherSide } from '../src/authoring';

const reach: Pose = {
  ...QUADRUPED,
  leftArm: { flexion: 166, abduction: 4, bend: 4, curl: 8 },
  rightLeg: { flexion: -9, bend: 3, rotation: { pitch: 20 } },
};

export default {
  duration: 5.2,
  thumbnailTime: 1.2,
  camera: { azimuth: 64, elevation: 14 },
  keyframes: repeatOnOtherSide(
    [
      { time: 0, pose: QUADRUPED },
      { time: 1, pose: reach },
      { time: 1.5, pose: reach },
      { time: 2.5, pose: QUADRUPED },
    ],
    2.6,
  ),
} satisfies Clip;
