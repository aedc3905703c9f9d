import { Plane } from 'three';

import { measureClearance } from '../body/surfacePoints';
import { createSpineWarps, sampleTorsoSurface } from '../body/torso';
import { RADIANS_PER_DEGREE } from '../math/scalar';
import { Y_AXIS } from '../math/transform';
import type { Constraints } from '../pose/types';
import { LIMB_NAMES, type LimbDimensions, type LimbName, LIMBS } from './dimensions';
import { calculateTipDistance } from './inverseKinematics';
import { resolveEndTransform } from './limbGoal';
import type { LimbState, TargetedLimbState } from './poseState';
import { getLimbRoot, getShoulderCenter, type Trunk } from './trunk';

/** Converts the hip angle error to metres, the unit of the other residuals. */
const HIP_METRES_PER_RADIAN = 0.3;

/** Signed error of one constraint in metres; 0 when it is met. */
export type Residual = (trunk: Trunk) => number;

type LimbStates = Partial<Record<LimbName, LimbState>>;

interface WorldLimb {
  state: TargetedLimbState;
  dimensions: LimbDimensions;
}

function listWorldLimbs(limbs: LimbStates): WorldLimb[] {
  return LIMB_NAMES.flatMap(name => {
    const state = limbs[name];
    return state?.space === 'world' ? [{ state, dimensions: LIMBS[name] }] : [];
  });
}

function measureExtensionError(
  trunk: Trunk,
  { state, dimensions }: WorldLimb,
  bend: number,
): number {
  const tip = resolveEndTransform(state, trunk, dimensions).position;
  const distance = tip.distanceTo(getLimbRoot(trunk, dimensions).position);
  return distance - calculateTipDistance(dimensions, bend);
}

function measureHipError(trunk: Trunk, { state, dimensions }: WorldLimb, flexion: number): number {
  const hip = getLimbRoot(trunk, dimensions);
  const support = state.jointTarget ?? resolveEndTransform(state, trunk, dimensions).position;
  const axis = support.clone().sub(hip.position).applyQuaternion(hip.orientation.clone().invert());
  return HIP_METRES_PER_RADIAN * (Math.atan2(axis.z, -axis.y) - flexion * RADIANS_PER_DEGREE);
}

/** Samples the surface on first use only: the root solver does not bend the spine. */
function createTorsoResidual(clearance: number): Residual {
  let points: Float32Array | undefined;
  return ({ pelvis, spineRotations }) => {
    points ??= sampleTorsoSurface(createSpineWarps(spineRotations));
    const localUp = Y_AXIS.clone().applyQuaternion(pelvis.orientation.clone().invert());
    return measureClearance(points, new Plane(localUp, pelvis.position.y)) - clearance;
  };
}

/** One residual for each entry of `constraints` and for each planted elbow or knee. */
export function createResiduals(constraints: Constraints, limbs: LimbStates): Residual[] {
  const { knee, elbow, hip, pelvisY, pelvisZ, shoulderY, shoulderZ, torsoClearance } = constraints;
  const worldLimbs = listWorldLimbs(limbs);
  const arms = worldLimbs.filter(({ dimensions }) => dimensions.kind === 'arm');
  const legs = worldLimbs.filter(({ dimensions }) => dimensions.kind === 'leg');
  const residuals: Residual[] = [];
  if (knee !== undefined && legs.length > 0) {
    residuals.push(trunk => Math.max(...legs.map(leg => measureExtensionError(trunk, leg, knee))));
  }
  if (elbow !== undefined && arms.length > 0) {
    residuals.push(trunk => Math.max(...arms.map(arm => measureExtensionError(trunk, arm, elbow))));
  }
  if (hip !== undefined && legs.length > 0) {
    residuals.push(trunk => Math.min(...legs.map(leg => measureHipError(trunk, leg, hip))));
  }
  if (pelvisY !== undefined) {
    residuals.push(trunk => trunk.pelvis.position.y - pelvisY);
  }
  if (pelvisZ !== undefined) {
    residuals.push(trunk => trunk.pelvis.position.z - pelvisZ);
  }
  if (shoulderY !== undefined) {
    residuals.push(trunk => getShoulderCenter(trunk).y - shoulderY);
  }
  if (shoulderZ !== undefined) {
    residuals.push(trunk => getShoulderCenter(trunk).z - shoulderZ);
  }
  if (torsoClearance !== undefined) {
    residuals.push(createTorsoResidual(torsoClearance));
  }
  for (const { state, dimensions } of worldLimbs) {
    const { jointTarget } = state;
    if (!jointTarget) {
      continue;
    }
    residuals.push(
      trunk =>
        getLimbRoot(trunk, dimensions).position.distanceTo(jointTarget) - dimensions.upperLength,
    );
  }
  return residuals;
}

/** Inequality residuals that are positive while a world target is out of reach. */
export function createReachResiduals(limbs: LimbStates): Residual[] {
  return listWorldLimbs(limbs).map(
    limb => trunk => Math.max(0, measureExtensionError(trunk, limb, 0)),
  );
}
