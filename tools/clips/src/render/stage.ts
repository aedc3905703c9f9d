import { Box3, Vector3 } from 'three';

import type { Wall } from '../pose/types';
import { createWallPlane } from '../pose/wall';

export const MAT_THICKNESS = 0.014;
const SQUARE_MAT_SIZE = 0.9;
const LONG_MAT = { length: 1.45, width: 0.76 };
/** The mat lies under every point of the figure that is lower than this. */
const FOOTPRINT_HEIGHT = 0.06;
/** A figure that stays below this height does floor work, with the mat under its whole length. */
const FLOOR_WORK_HEIGHT = 1.1;
const MAT_MARGIN = 0.07;
const WALL = { thickness: 0.04, minHeight: 1, headroom: 0.08, overhang: 0.1 };

/** The solid objects around the figure. The top of the mat is y = 0. */
export interface Stage {
  mat: Box3;
  wall?: { box: Box3; normal: Vector3 };
}

/** A square or a long mat of standard size, enlarged only where the footprint needs more. */
function createMat(footprint: Box3): Box3 {
  const requiredSize = footprint.getSize(new Vector3()).addScalar(2 * MAT_MARGIN);
  const size = new Vector3(SQUARE_MAT_SIZE, 0, SQUARE_MAT_SIZE);
  if (Math.max(requiredSize.x, requiredSize.z) > SQUARE_MAT_SIZE + 2 * MAT_MARGIN) {
    if (requiredSize.z >= requiredSize.x) {
      size.set(LONG_MAT.width, 0, LONG_MAT.length);
    } else {
      size.set(LONG_MAT.length, 0, LONG_MAT.width);
    }
  }
  const center = footprint.getCenter(new Vector3()).setY(-MAT_THICKNESS / 2);
  return new Box3().setFromCenterAndSize(center, size.max(requiredSize).setY(MAT_THICKNESS));
}

/** `figurePoints` are surface points of the figure over the whole clip. */
export function createStage(figurePoints: Vector3[], wall?: Wall): Stage {
  const figureBounds = new Box3().setFromPoints(figurePoints);
  const maxFootprintY = figureBounds.min.y + FOOTPRINT_HEIGHT;
  const footprint = new Box3().setFromPoints(figurePoints.filter(({ y }) => y < maxFootprintY));
  if (figureBounds.max.y < FLOOR_WORK_HEIGHT) {
    footprint.min.z = figureBounds.min.z;
    footprint.max.z = figureBounds.max.z;
  }
  if (!wall) {
    return { mat: createMat(footprint) };
  }

  const plane = createWallPlane(wall);
  const { normal } = plane;
  const mat = createMat(footprint.expandByPoint(plane.projectPoint(footprint.min, new Vector3())));
  const gap = Math.min(plane.distanceToPoint(mat.min), plane.distanceToPoint(mat.max));
  mat.translate(normal.clone().multiplyScalar(-gap));

  const extent = mat.clone().union(figureBounds).expandByScalar(WALL.overhang);
  extent.min.y = -MAT_THICKNESS;
  extent.max.y = Math.max(WALL.minHeight, figureBounds.max.y + WALL.headroom);
  const box = new Box3().setFromPoints([
    plane.projectPoint(extent.min, new Vector3()),
    plane.projectPoint(extent.max, new Vector3()).addScaledVector(normal, -WALL.thickness),
  ]);
  return { mat, wall: { box, normal } };
}

export function listStageCorners({ mat, wall }: Stage): Vector3[] {
  return (wall ? [mat, wall.box] : [mat]).flatMap(({ min, max }) =>
    [min.x, max.x].flatMap(x =>
      [min.y, max.y].flatMap(y => [min.z, max.z].map(z => new Vector3(x, y, z))),
    ),
  );
}
