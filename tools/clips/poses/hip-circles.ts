import {
  type Clip,
  createCircleKeyframes,
  HANDS_ON_HIPS,
  type Pose,
  STANDING_FEET_APART,
} from '../src/authoring';

const PERIOD = 3.2;

/** The trunk leans against the pelvis offset, which keeps the head over the feet. */
function createPose(angle: number): Pose {
  const leftward = Math.cos(angle);
  const forward = Math.sin(angle);
  return {
    ...STANDING_FEET_APART,
    position: { x: 0.115 * leftward, y: 0.88, z: 0.03 + 0.11 * forward },
    rotation: { pitch: 2 - 12 * forward, roll: 9 * leftward },
    spine: { roll: 3 * leftward },
    head: { pitch: 10 * forward, roll: -11 * leftward },
    arms: HANDS_ON_HIPS,
  };
}

export default {
  duration: 2 * PERIOD,
  thumbnailTime: 0,
  camera: { azimuth: 30, elevation: 14 },
  keyframes: [
    ...createCircleKeyframes(createPose, { period: PERIOD }),
    ...createCircleKeyframes(angle => createPose(-angle), { startTime: PERIOD, period: PERIOD }),
  ],
} satisfies Clip;
