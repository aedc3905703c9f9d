import { type Clip, createCircleKeyframes, type Pose, STANDING } from '../src/authoring';

const PERIOD = 3.2;

/** The elbows are down at angle 0, then move forward, up and back. */
function createPose(angle: number): Pose {
  const upward = -Math.cos(angle);
  const forward = Math.sin(angle);
  return {
    ...STANDING,
    spine: { pitch: -1 + 3 * forward },
    shoulders: { elevation: 0.01 + 0.02 * upward, protraction: 0.025 * forward },
    arms: {
      abduction: 74 + 50 * upward,
      horizontalFlexion: 36 + 48 * forward,
      twist: 84,
      bend: 142,
      rotation: { pitch: 50, yaw: -80 },
      curl: 40,
    },
  };
}

export default {
  duration: PERIOD,
  thumbnailTime: 2.3,
  camera: { azimuth: 30, elevation: 10 },
  keyframes: createCircleKeyframes(createPose, { period: PERIOD }),
} satisfies Clip;
