import type { Box3, Vector3 } from 'three';

export const ALL_PARTS_MASK = 0xffff;

/** A signed distance field made of up to 16 parts, which a bit mask selects. */
export interface DistanceField {
  /** Encloses the surface. */
  bounds: Box3;
  /** At least one point inside each connected component. */
  interiorPoints: Vector3[];
  /** The parts of `candidateMask` that can affect the surface within `radius` of `center`. */
  selectParts(center: Vector3, radius: number, candidateMask: number): number;
  measureDistance(point: Vector3, mask: number): number;
}
