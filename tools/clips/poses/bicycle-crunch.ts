import { type Clip, HANDS_BEHIND_HEAD, type Pose, repeatOnOtherSide } from '../src/authoring';

const center: Pose = {
  position: { y: 0.133 },
  rotation: { pitch: -112 },
  spine: { pitch: 52 },
  head: { pitch: 16 },
  arms: { ...HANDS_BEHIND_HEAD, pole: { x: 1, y: -0.2, z: 0.8 } },
  legs: { flexion: 66, bend: 72, rotation: { pitch: 24 } },
  constraints: { torsoClearance: 0 },
};
const twist: Pose = {
  ...center,
  spine: { pitch: 60, yaw: 38 },
  head: { pitch: 16, yaw: 12 },
  leftLeg: { flexion: 109, abduction: -4, bend: 112, rotation: { pitch: 20 } },
  rightLeg: { flexion: 3, bend: 6, rotation: { pitch: 28 } },
};

export default {
  duration: 2.8,
  thumbnailTime: 0,
  camera: { azimuth: 66, elevation: 21 },
  keyframes: repeatOnOtherSide(
    [
      { time: 0, pose: twist },
      { time: 0.7, pose: center },
    ],
    1.4,
  ),
} satisfies Clip;
