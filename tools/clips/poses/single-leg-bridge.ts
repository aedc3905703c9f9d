import { BRIDGE_BOTTOM, BRIDGE_TOP, type Clip, type FreeLimb, type Pose } from '../src/authoring';

const raisedLeg: FreeLimb = { bend: 4, rotation: { pitch: 15 } };

const bottom: Pose = { ...BRIDGE_BOTTOM, rightLeg: { ...raisedLeg, flexion: 56 } };
const top: Pose = { ...BRIDGE_TOP, rightLeg: { ...raisedLeg, flexion: 8 } };

export default {
  duration: 3,
  thumbnailTime: 1.2,
  camera: { azimuth: 70, elevation: 14 },
  keyframes: [
    { time: 0, pose: bottom },
    { time: 1.2, pose: top },
    { time: 1.6, pose: top },
    { time: 2.8, pose: bottom },
  ],
} satisfies Clip;
