import { type Clip, type Pose, repeatOnOtherSide, STANDING_FEET_APART } from '../src/authoring';

const center: Pose = {
  ...STANDING_FEET_APART,
  position: { y: 0.875 },
  arms: { abduction: 36, twist: -20, bend: 20 },
};
const turned: Pose = {
  ...center,
  position: { x: 0.02, y: 0.882 },
  rotation: { yaw: 18 },
  spine: { yaw: 38 },
  head: { yaw: 14 },
  leftArm: { flexion: -28, abduction: 34, twist: -65, bend: 40 },
  rightArm: { flexion: 52, abduction: 14, twist: -62, bend: 66 },
  leftLeg: { ...STANDING_FEET_APART.legs, swivel: -6 },
  rightLeg: { ...STANDING_FEET_APART.legs, swivel: 26 },
};

export default {
  duration: 3.2,
  thumbnailTime: 0.7,
  camera: { azimuth: 26, elevation: 14 },
  keyframes: repeatOnOtherSide(
    [
      { time: 0, pose: center },
      { time: 0.8, pose: turned },
    ],
    1.6,
  ),
} satisfies Clip;
