import { createDirection } from '../math/transform';
import { listKeyTimes } from '../pose/timing';
import type { Clip } from '../pose/types';
import { createWallPlane } from '../pose/wall';

/** The camera must see the wall's face at an angle whose sine is at least this (about 10°). */
const MIN_WALL_VIEW_SINE = 0.17;

/** Mistakes in a clip's data that need no solved pose to find. */
export function findStructureErrors(clip: Clip): string[] {
  const { duration, thumbnailTime, wall, camera, limits = {} } = clip;
  const errors: string[] = [];
  const times = listKeyTimes(clip);
  const endTimes = [...times.slice(1), duration];
  if (times[0] !== 0 || times.some((time, index) => time >= endTimes[index])) {
    errors.push(
      `keyframe times must start at 0 and increase to below duration ${duration}, got ${times.join(', ')}`,
    );
  }
  if (thumbnailTime < 0 || thumbnailTime >= duration) {
    errors.push(`thumbnailTime must be from 0 to below duration ${duration}, got ${thumbnailTime}`);
  }
  if (
    wall &&
    createWallPlane(wall).normal.dot(createDirection(camera.azimuth, 0)) < MIN_WALL_VIEW_SINE
  ) {
    errors.push(
      `camera.azimuth must be at least 10 degrees on the figure's side of wall '${wall.side}', got ${camera.azimuth}`,
    );
  }
  for (const [check, { reason }] of Object.entries(limits)) {
    if (reason.trim() === '') {
      errors.push(`limits.${check}.reason must not be empty`);
    }
  }
  return errors;
}
