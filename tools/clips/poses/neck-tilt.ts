import { type Clip, type Pose, repeatOnOtherSide, STANDING } from '../src/authoring';

const upright: Pose = { ...STANDING, shoulders: { elevation: -0.01 } };
const tilt: Pose = { ...upright, head: { roll: -40 } };

export default {
  duration: 6.8,
  thumbnailTime: 1.5,
  camera: { azimuth: 8, elevation: 9 },
  keyframes: repeatOnOtherSide(
    [
      { time: 0, pose: upright },
      { time: 1.1, pose: tilt },
      { time: 2, pose: tilt },
      { time: 3.1, pose: upright },
    ],
    3.4,
  ),
} satisfies Clip;
