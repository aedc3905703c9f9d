import {
  ARMS_SIDEWAYS,
  type Clip,
  createCircleKeyframes,
  type Pose,
  STANDING,
} from '../src/authoring';

const PERIOD = 1.6;
const RADIUS_DEGREES = 17;

function createPose(angle: number): Pose {
  return {
    ...STANDING,
    arms: {
      ...ARMS_SIDEWAYS,
      abduction: 88 + RADIUS_DEGREES * Math.cos(angle),
      horizontalFlexion: 6 + RADIUS_DEGREES * Math.sin(angle),
    },
  };
}

export default {
  duration: 2 * PERIOD,
  thumbnailTime: 0.3,
  camera: { azimuth: 34, elevation: 10 },
  keyframes: [
    ...createCircleKeyframes(createPose, { period: PERIOD }),
    ...createCircleKeyframes(createPose, { startTime: PERIOD, period: PERIOD }),
  ],
} satisfies Clip;
