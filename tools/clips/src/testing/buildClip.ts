import type { Clip, Pose } from '../pose/types';

/** A clip for tests, with one second from each pose to the next. */
export function buildClip(poses: Pose[], overrides: Partial<Clip> = {}): Clip {
  return {
    duration: poses.length,
    thumbnailTime: 0,
    camera: { azimuth: 50, elevation: 12 },
    keyframes: poses.map((pose, index) => ({ time: index, pose })),
    ...overrides,
  };
}
