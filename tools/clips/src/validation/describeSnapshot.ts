import type { Vector3 } from 'three';

import { MILLIMETRES_PER_METRE } from '../math/scalar';
import { transformPoint } from '../math/transform';
import { BALL_OFFSET, LIMB_NAMES, type LimbName, LIMBS } from '../rig/dimensions';
import type { SolvedLimb } from '../rig/skeleton';
import { getShoulderCenter } from '../rig/trunk';
import type { Snapshot } from './snapshot';

/** Parts that are farther than this from a support, in metres, are not listed. */
const MAX_LISTED_CLEARANCE = 0.06;

function formatPoint(point: Vector3): string {
  return `(${[...point].map(value => value.toFixed(3)).join(', ')})`;
}

function describeLimb(name: LimbName, { upper, lower, end, bend }: SolvedLimb): string {
  const [root, joint] = [upper.position, lower.position].map(formatPoint);
  return LIMBS[name].kind === 'arm'
    ? `${name}: shoulder ${root} elbow ${joint} wrist ${formatPoint(end.position)} bend ${bend.toFixed(0)}`
    : `${name}: hip ${root} knee ${joint} ball ${formatPoint(transformPoint(end, BALL_OFFSET))} bend ${bend.toFixed(0)}`;
}

/** Lines with the solved world positions of the joints and the clearances of the nearest parts. */
export function describeSnapshot({
  skeleton: { trunk, limbs },
  parts,
  supports,
}: Snapshot): string[] {
  const { pitch, roll } = trunk.state.rotation;
  const clearanceLines = supports.map(({ name, clearances }) => {
    const entries = clearances.flatMap((clearance, index) =>
      clearance < MAX_LISTED_CLEARANCE
        ? [`${parts[index].name} ${(clearance * MILLIMETRES_PER_METRE).toFixed(0)}`]
        : [],
    );
    return `${name} clearance (mm): ${entries.join(', ')}`;
  });
  return [
    `pelvis ${formatPoint(trunk.pelvis.position)} pitch ${pitch.toFixed(1)} roll ${roll.toFixed(1)} shoulders ${formatPoint(getShoulderCenter(trunk))}`,
    ...LIMB_NAMES.map(name => describeLimb(name, limbs[name])),
    ...clearanceLines,
  ];
}
