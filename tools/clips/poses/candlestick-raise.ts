import { BRIDGE_BOTTOM, BRIDGE_TOP, type Clip, type FreeLimb, type Pose } from '../src/authoring';

const straightLeg: FreeLimb = { abduction: -1, bend: 4, rotation: { pitch: 30 } };

const bottom: Pose = { ...BRIDGE_BOTTOM, legs: { ...straightLeg, flexion: 92 } };
const top: Pose = {
  ...BRIDGE_TOP,
  position: { y: 0.48, z: -0.2 },
  rotation: { pitch: -164 },
  spine: { pitch: 46 },
  head: { pitch: 57 },
  legs: { ...straightLeg, flexion: 24 },
};

export default {
  duration: 3.6,
  thumbnailTime: 1.5,
  camera: { azimuth: 72, elevation: 12 },
  keyframes: [
    { time: 0, pose: bottom },
    { time: 1.5, pose: top },
    { time: 1.9, pose: top },
    { time: 3.4, pose: bottom },
  ],
} satisfies Clip;
