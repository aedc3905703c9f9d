import { BRIDGE_BOTTOM, BRIDGE_TOP, type Clip } from '../src/authoring';

export default {
  duration: 3.2,
  thumbnailTime: 1.2,
  camera: { azimuth: 70, elevation: 14 },
  // The derived bob penetrates the floor when the neck flexes.
  hairStyle: 'short',
  keyframes: [
    { time: 0, pose: BRIDGE_BOTTOM },
    { time: 1.2, pose: BRIDGE_TOP },
    { time: 1.7, pose: BRIDGE_TOP },
    { time: 2.9, pose: BRIDGE_BOTTOM },
  ],
} satisfies Clip;
