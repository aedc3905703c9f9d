import { BRIDGE_BOTTOM, BRIDGE_TOP, type Clip, joinSoles, type Pose } from '../src/authoring';

const legs = joinSoles({ z: 0.54, kneeSlope: 0.65 });

const bottom: Pose = { ...BRIDGE_BOTTOM, legs };
const top: Pose = { ...BRIDGE_TOP, rotation: { pitch: -116 }, head: { pitch: 39 }, legs };

export default {
  duration: 2.5,
  thumbnailTime: 1,
  camera: { azimuth: 44, elevation: 17 },
  keyframes: [
    { time: 0, pose: bottom },
    { time: 1, pose: top },
    { time: 1.3, pose: top },
    { time: 2.3, pose: bottom },
  ],
} satisfies Clip;
