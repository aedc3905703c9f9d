import { type Clip, type Pose, repeatOnOtherSide, SUPINE } from '../src/authoring';

const tabletop: Pose = {
  ...SUPINE,
  shoulders: {},
  arms: { flexion: 90, abduction: 2, bend: 5, curl: 8 },
  legs: { flexion: 90, abduction: 2, bend: 90, rotation: { pitch: 10 } },
};
const extended: Pose = {
  ...tabletop,
  leftArm: { flexion: 172, abduction: 6, bend: 5, curl: 8 },
  rightLeg: { flexion: 10, abduction: 2, bend: 4, rotation: { pitch: 15 } },
};

export default {
  duration: 4.8,
  thumbnailTime: 1.2,
  camera: { azimuth: 62, elevation: 20 },
  keyframes: repeatOnOtherSide(
    [
      { time: 0, pose: tabletop },
      { time: 1.2, pose: extended },
    ],
    2.4,
  ),
} satisfies Clip;
