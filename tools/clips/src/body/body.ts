import { Box3, Vector3 } from 'three';

import { smoothMin, smoothstep } from '../math/scalar';
import type { DistanceField } from '../mesh/distanceField';
import type { HairStyle } from '../pose/types';
import { LIMB_NAMES, LIMBS } from '../rig/dimensions';
import type { Skeleton } from '../rig/skeleton';
import type { Material } from './materials';
import {
  createParts,
  getLocalPoint,
  measurePart,
  type Part,
  PART_INDEX,
  PARTS_PER_LIMB,
} from './parts';

const NECK_BLEND_RADIUS = 0.016;
const HEAD_BLEND_RADIUS = 0.014;
/** About one mesh cell: a sharper hairline comes out jagged. */
const HAIR_BLEND_RADIUS = 0.008;
const WRIST_BLEND_RADIUS = 0.012;
/** Grows with the bend, because a constant radius leaves a ring around a straight joint. */
const JOINT_BLEND = { radius: 0.0085, startBend: 20, endBend: 110 };
/** Shrinks away from the shoulder or hip, so that a limb does not fuse with the torso. */
const ROOT_BLEND = { minRadius: 0.002, addedRadius: 0.028 };
const ROOT_BLEND_RANGE = { arm: { near: 0.05, far: 0.15 }, leg: { near: 0.08, far: 0.22 } };
/** A part that is farther than this from a surface point does not affect it. */
const INFLUENCE_DISTANCE = 0.034;
/** Upper bound on the gradient of the approximate part distances near the surface. */
const MAX_GRADIENT = 1.3;
/** No surface point is farther than this, along any axis, from the box around the joints. */
const BOUNDS_MARGIN = 0.3;
/** Distance assigned to the parts outside a mask. */
const FAR_DISTANCE = 1;

interface LimbUnion {
  firstIndex: number;
  mask: number;
  root: Vector3;
  range: { near: number; far: number };
  jointRadius: number;
  endRadius: number;
}

function getLowestBitIndex(mask: number): number {
  return 31 - Math.clz32(mask & -mask);
}

/** The signed distance field of the posed figure. Bit `i` of a mask selects `parts[i]`. */
export class Body implements DistanceField {
  readonly parts: Part[];
  readonly bounds: Box3;
  readonly interiorPoints: Vector3[];
  private readonly limbUnions: LimbUnion[];
  private readonly distances: Float64Array;
  private measuredMask = 0;

  constructor(skeleton: Skeleton, hairStyle: HairStyle) {
    this.parts = createParts(skeleton, hairStyle);
    this.interiorPoints = this.parts.map(part =>
      new Vector3().setFromMatrixPosition(part.localToWorld),
    );
    this.bounds = new Box3().setFromPoints(this.interiorPoints).expandByScalar(BOUNDS_MARGIN);
    this.distances = new Float64Array(this.parts.length).fill(FAR_DISTANCE);
    this.limbUnions = LIMB_NAMES.map(name => {
      const { upper, bend } = skeleton.limbs[name];
      const { kind } = LIMBS[name];
      return {
        firstIndex: PART_INDEX[name],
        mask: ((1 << PARTS_PER_LIMB) - 1) << PART_INDEX[name],
        root: upper.position,
        range: ROOT_BLEND_RANGE[kind],
        jointRadius:
          JOINT_BLEND.radius * smoothstep(JOINT_BLEND.startBend, JOINT_BLEND.endBend, bend),
        endRadius: kind === 'arm' ? WRIST_BLEND_RADIUS : 0,
      };
    });
  }

  selectParts(center: Vector3, radius: number, candidateMask: number): number {
    const maxDistance = MAX_GRADIENT * radius + INFLUENCE_DISTANCE;
    let mask = 0;
    for (let remaining = candidateMask; remaining !== 0; remaining &= remaining - 1) {
      const index = getLowestBitIndex(remaining);
      if (measurePart(this.parts[index], center) < maxDistance) {
        mask |= 1 << index;
      }
    }
    return mask;
  }

  measureDistance(point: Vector3, mask: number): number {
    const distances = this.measureParts(point, mask);
    const torso = smoothMin(
      distances[PART_INDEX.torso],
      distances[PART_INDEX.neck],
      NECK_BLEND_RADIUS,
    );
    const skin = smoothMin(torso, distances[PART_INDEX.head], HEAD_BLEND_RADIUS);
    let distance = smoothMin(skin, distances[PART_INDEX.hair], HAIR_BLEND_RADIUS);
    for (const union of this.limbUnions) {
      if ((mask & union.mask) === 0) {
        continue;
      }
      const { firstIndex, range } = union;
      const bones = smoothMin(distances[firstIndex], distances[firstIndex + 1], union.jointRadius);
      const limb = smoothMin(bones, distances[firstIndex + 2], union.endRadius);
      const proximity = smoothstep(range.far, range.near, point.distanceTo(union.root));
      const rootRadius = ROOT_BLEND.minRadius + ROOT_BLEND.addedRadius * proximity;
      distance = Math.min(distance, smoothMin(torso, limb, rootRadius));
    }
    return distance;
  }

  /** The material of the part that is nearest to `point`. */
  getMaterial(point: Vector3, mask: number): Material {
    let nearestIndex = getLowestBitIndex(mask);
    if (mask !== 1 << nearestIndex) {
      const distances = this.measureParts(point, mask);
      for (let index = nearestIndex + 1; index < distances.length; index++) {
        if (distances[index] < distances[nearestIndex]) {
          nearestIndex = index;
        }
      }
    }
    const part = this.parts[nearestIndex];
    return part.getMaterial(getLocalPoint(part, point));
  }

  private measureParts(point: Vector3, mask: number): Float64Array {
    for (let stale = this.measuredMask & ~mask; stale !== 0; stale &= stale - 1) {
      this.distances[getLowestBitIndex(stale)] = FAR_DISTANCE;
    }
    for (let remaining = mask; remaining !== 0; remaining &= remaining - 1) {
      const index = getLowestBitIndex(remaining);
      this.distances[index] = measurePart(this.parts[index], point);
    }
    this.measuredMask = mask;
    return this.distances;
  }
}
