import type { Vector3 } from 'three';

import { clamp, RADIANS_PER_DEGREE } from '../math/scalar';
import { createOrientation, type Transform } from '../math/transform';
import type { LimbDimensions } from './dimensions';

/** Keeps the joint off the root-to-tip axis, where the hinge would be undefined. */
const SINGULARITY_MARGIN = 1e-5;

export interface TwoBoneGoal {
  /** Unit vector from the root to the tip. */
  axis: Vector3;
  distance: number;
  /** Unit vector, orthogonal to `axis`, toward which the joint points. */
  pole: Vector3;
}

export interface TwoBoneSolution {
  upper: Transform;
  lower: Transform;
  tip: Vector3;
  /** Joint flexion in degrees. */
  bend: number;
  /** Metres between the tip and the goal. */
  reachError: number;
}

/** Root-to-tip distance of a limb whose joint is flexed by `bend` degrees. */
export function calculateTipDistance(
  { upperLength, lowerLength }: LimbDimensions,
  bend: number,
): number {
  const cosine = Math.cos(bend * RADIANS_PER_DEGREE);
  return Math.sqrt(upperLength ** 2 + lowerLength ** 2 + 2 * upperLength * lowerLength * cosine);
}

/** Analytic two-bone IK. Bone lengths stay constant, also for a goal that is out of reach. */
export function solveTwoBones(
  root: Vector3,
  goal: TwoBoneGoal,
  { upperLength, lowerLength, bendSign }: LimbDimensions,
): TwoBoneSolution {
  const { axis, pole } = goal;
  const distance = clamp(
    goal.distance,
    Math.abs(upperLength - lowerLength) + SINGULARITY_MARGIN,
    upperLength + lowerLength - SINGULARITY_MARGIN,
  );
  const axialOffset = (upperLength ** 2 - lowerLength ** 2 + distance ** 2) / (2 * distance);
  const radialOffset = Math.sqrt(upperLength ** 2 - axialOffset ** 2);
  const joint = root.clone().addScaledVector(axis, axialOffset).addScaledVector(pole, radialOffset);
  const tip = root.clone().addScaledVector(axis, distance);
  const hinge = pole.clone().cross(axis).multiplyScalar(bendSign);
  const upperAxis = root.clone().sub(joint).normalize();
  const lowerAxis = joint.clone().sub(tip).normalize();
  return {
    upper: { position: root, orientation: createOrientation(hinge, upperAxis) },
    lower: { position: joint, orientation: createOrientation(hinge, lowerAxis) },
    tip,
    bend: upperAxis.angleTo(lowerAxis) / RADIANS_PER_DEGREE,
    reachError: Math.abs(goal.distance - distance),
  };
}
