import { MILLIMETRES_PER_METRE, RADIANS_PER_DEGREE } from '../math/scalar';
import { transformDirection, Y_AXIS, Z_AXIS } from '../math/transform';
import { LIMB_NAMES, type LimbName, LIMBS } from '../rig/dimensions';
import type { SolvedLimb } from '../rig/skeleton';
import type { Measurement } from './checks';
import { measureSelfIntersections } from './selfIntersection';
import type { Snapshot } from './snapshot';

function measureLimb(part: LimbName, { lower, end, bend, reachError }: SolvedLimb): Measurement[] {
  const boneAxis = transformDirection(lower, Y_AXIS);
  const reach: Measurement = { check: 'reach', part, value: reachError * MILLIMETRES_PER_METRE };
  if (LIMBS[part].kind === 'arm') {
    const wristBend = boneAxis.angleTo(transformDirection(end, Y_AXIS)) / RADIANS_PER_DEGREE;
    return [
      reach,
      { check: 'elbowBend', part, value: bend },
      { check: 'wristBend', part, value: wristBend },
    ];
  }
  const dorsiflexion = 90 - boneAxis.angleTo(transformDirection(end, Z_AXIS)) / RADIANS_PER_DEGREE;
  return [
    reach,
    { check: 'kneeBend', part, value: bend },
    { check: 'dorsiflexion', part, value: dorsiflexion },
  ];
}

function measurePenetrations({ parts, supports }: Snapshot): Measurement[] {
  return supports.flatMap(({ name, clearances }) =>
    parts.map((part, index): Measurement => ({
      check: `${name}Penetration`,
      part: part.name,
      value: -clearances[index] * MILLIMETRES_PER_METRE,
    })),
  );
}

/** Height of the figure's lowest point. */
export function measureHover({ parts, supports: [floor] }: Snapshot): Measurement {
  const clearance = Math.min(...floor.clearances);
  const part = parts[floor.clearances.indexOf(clearance)].name;
  return { check: 'hover', part, value: clearance * MILLIMETRES_PER_METRE };
}

/** The checks that hold for any single pose, on the floor or in the air. */
export function measurePose(snapshot: Snapshot): Measurement[] {
  const { limbs, constraintError } = snapshot.skeleton;
  return [
    { check: 'constraintError', part: 'pelvis', value: constraintError * MILLIMETRES_PER_METRE },
    ...LIMB_NAMES.flatMap(name => measureLimb(name, limbs[name])),
    ...measurePenetrations(snapshot),
    ...measureSelfIntersections(snapshot.parts),
  ];
}
