import {
  type Clip,
  FISTS_IN_GUARD,
  type Pose,
  repeatOnOtherSide,
  STANDING,
} from '../src/authoring';

const guard: Pose = {
  ...STANDING,
  position: { y: 0.89 },
  rotation: { pitch: 3 },
  arms: FISTS_IN_GUARD,
};
const weightShift: Pose = { ...guard, position: { x: -0.045, y: 0.89 } };
const kneeUp: Pose = {
  ...guard,
  position: { x: -0.09, y: 0.892 },
  rotation: { pitch: -7 },
  spine: { pitch: 7 },
  leftLeg: { flexion: 80, abduction: 2, bend: 105, rotation: { pitch: 12 } },
};
const kick: Pose = {
  ...kneeUp,
  rotation: { pitch: -15 },
  spine: { pitch: 9 },
  head: { pitch: 5 },
  leftLeg: { flexion: 68, abduction: 2, bend: 12, rotation: { pitch: 5 } },
};

export default {
  duration: 3.6,
  thumbnailTime: 0.9,
  camera: { azimuth: 56, elevation: 10 },
  keyframes: repeatOnOtherSide(
    [
      { time: 0, pose: guard },
      { time: 0.15, pose: weightShift },
      { time: 0.6, pose: kneeUp },
      { time: 0.9, pose: kick },
      { time: 1.2, pose: kneeUp },
      { time: 1.65, pose: weightShift },
    ],
    1.8,
  ),
} satisfies Clip;
