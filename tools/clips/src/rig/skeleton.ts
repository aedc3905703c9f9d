import type { Vector3 } from 'three';

import { clamp, RADIANS_PER_DEGREE, smoothstep } from '../math/scalar';
import {
  type Transform,
  transformDirection,
  transformPoint,
  Y_AXIS,
  Z_AXIS,
} from '../math/transform';
import {
  BALL_HEIGHT,
  BALL_OFFSET,
  LIMB_NAMES,
  type LimbDimensions,
  type LimbName,
  TOE_LENGTH,
} from './dimensions';
import { solveTwoBones, type TwoBoneSolution } from './inverseKinematics';
import type { LimbGoal } from './limbGoal';
import { getLimbRoot, type Trunk } from './trunk';

/** Foot pitch range, in degrees, over which tucked toes roll over onto the instep. */
const TOE_RELEASE_PITCH = { start: 95, end: 125 };
const POSITION_TOLERANCE = 1e-4;
const ANGLE_TOLERANCE_DEGREES = 0.05;

export interface SolvedLimb extends TwoBoneSolution {
  /** The hand or foot. */
  end: Transform;
  curl: number;
  /** Set while the limb follows a world target. */
  worldTarget?: Vector3;
}

export interface Skeleton {
  trunk: Trunk;
  limbs: Record<LimbName, SolvedLimb>;
  /** Largest residual that the root solver left, in metres. */
  constraintError: number;
}

/** The upward toe bend, in degrees, that keeps the toe box above the floor. */
function calculateToeBend(foot: Transform): number {
  const pitch =
    Math.atan2(-transformDirection(foot, Z_AXIS).y, transformDirection(foot, Y_AXIS).y) /
    RADIANS_PER_DEGREE;
  const clearance = transformPoint(foot, BALL_OFFSET).y - BALL_HEIGHT;
  const freePitch = Math.max(0, clearance / TOE_LENGTH) / RADIANS_PER_DEGREE;
  const tuckWeight = smoothstep(TOE_RELEASE_PITCH.end, TOE_RELEASE_PITCH.start, pitch);
  return clamp(pitch - freePitch, 0, TOE_RELEASE_PITCH.start) * tuckWeight;
}

export function solveLimb(goal: LimbGoal, trunk: Trunk, dimensions: LimbDimensions): SolvedLimb {
  const bones = solveTwoBones(getLimbRoot(trunk, dimensions).position, goal, dimensions);
  const end = { position: bones.tip, orientation: goal.endOrientation };
  const curl = dimensions.kind === 'leg' ? Math.max(goal.curl, calculateToeBend(end)) : goal.curl;
  return { ...bones, end, curl };
}

function listTransforms({ trunk, limbs }: Skeleton): Transform[] {
  const limbTransforms = Object.values(limbs).flatMap(({ upper, lower, end }) => [
    upper,
    lower,
    end,
  ]);
  return [trunk.pelvis, trunk.chest, trunk.head, ...limbTransforms];
}

/** True when the skeletons differ by far less than a pixel, so that one frame can show both. */
export function areSkeletonsEqual(first: Skeleton, second: Skeleton): boolean {
  const others = listTransforms(second);
  return (
    listTransforms(first).every(
      ({ position, orientation }, index) =>
        position.distanceTo(others[index].position) < POSITION_TOLERANCE &&
        orientation.angleTo(others[index].orientation) <
          ANGLE_TOLERANCE_DEGREES * RADIANS_PER_DEGREE,
    ) &&
    LIMB_NAMES.every(
      name => Math.abs(first.limbs[name].curl - second.limbs[name].curl) < ANGLE_TOLERANCE_DEGREES,
    )
  );
}
