import { Vector3 } from 'three';

import type { Appearance } from '../body/appearance';
import { Body } from '../body/body';
import { extractMesh } from '../mesh/surfaceNets';
import { listDistinctKeyTimes } from '../pose/timing';
import type { Clip } from '../pose/types';
import { type Animation, createAnimation } from '../rig/animation';
import type { Skeleton } from '../rig/skeleton';
import { createStage, type Stage } from './stage';

const OUTLINE_CELL_SIZE = 0.025;
const UNIFORM_SAMPLE_COUNT = 12;

export interface Scene {
  animation: Animation;
  appearance: Appearance;
  stage: Stage;
  /** The surface points that the camera keeps in the image. */
  figurePoints: Vector3[];
}

export function sampleFigurePoints(skeleton: Skeleton, { hairStyle }: Appearance): Vector3[] {
  const { positions } = extractMesh(new Body(skeleton, hairStyle), OUTLINE_CELL_SIZE);
  return Array.from({ length: positions.length / 3 }, (_, vertex) =>
    new Vector3().fromArray(positions, 3 * vertex),
  );
}

export function createScene(clip: Clip, appearance: Appearance): Scene {
  const animation = createAnimation(clip);
  // Uniform samples alone miss extremes such as the apex of a jump.
  const times = [
    ...listDistinctKeyTimes(clip),
    ...Array.from(
      { length: UNIFORM_SAMPLE_COUNT },
      (_, index) => ((index + 0.5) * clip.duration) / UNIFORM_SAMPLE_COUNT,
    ),
  ];
  const figurePoints = times.flatMap(time => sampleFigurePoints(animation(time), appearance));
  return { animation, appearance, stage: createStage(figurePoints, clip.wall), figurePoints };
}
