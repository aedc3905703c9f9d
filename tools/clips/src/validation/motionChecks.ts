import { PART_INDEX, PARTS_PER_LIMB } from '../body/parts';
import { MILLIMETRES_PER_METRE, RADIANS_PER_DEGREE } from '../math/scalar';
import type { Transform } from '../math/transform';
import { LIMB_NAMES, type LimbName } from '../rig/dimensions';
import type { Measurement } from './checks';
import type { Snapshot } from './snapshot';

/** A hand or foot that is nearer than this to a support, in metres, is in contact with it. */
const CONTACT_CLEARANCE = 0.006;
/** Motion at a steeper slope to the support is a lift-off or a landing, not a slide. */
const MAX_SLIDING_SLOPE = 0.05;

function measureRotation(part: string, before: Transform, after: Transform): Measurement {
  const value = before.orientation.angleTo(after.orientation) / RADIANS_PER_DEGREE;
  return { check: 'boneRotation', part, value };
}

function measureSliding(name: LimbName, previous: Snapshot, current: Snapshot): Measurement[] {
  const before = previous.skeleton.limbs[name].worldTarget;
  const after = current.skeleton.limbs[name].worldTarget;
  if (!before || !after) {
    return [];
  }
  const partIndex = PART_INDEX[name] + PARTS_PER_LIMB - 1;
  const step = after.clone().sub(before);
  return current.supports.flatMap(({ plane, clearances }, supportIndex): Measurement[] => {
    const clearance = Math.max(
      clearances[partIndex],
      previous.supports[supportIndex].clearances[partIndex],
    );
    const slide = step.clone().projectOnPlane(plane.normal).length();
    const isSliding =
      clearance < CONTACT_CLEARANCE && Math.abs(step.dot(plane.normal)) < MAX_SLIDING_SLOPE * slide;
    const part = current.parts[partIndex].name;
    return isSliding ? [{ check: 'sliding', part, value: slide * MILLIMETRES_PER_METRE }] : [];
  });
}

/** The checks on the change between two consecutive frames. */
export function measureMotion(previous: Snapshot, current: Snapshot): Measurement[] {
  const before = previous.skeleton;
  const after = current.skeleton;
  return [
    ...(['pelvis', 'chest', 'head'] as const).map(name =>
      measureRotation(name, before.trunk[name], after.trunk[name]),
    ),
    ...LIMB_NAMES.flatMap(name => [
      ...(['upper', 'lower'] as const).map((bone, offset) =>
        measureRotation(
          current.parts[PART_INDEX[name] + offset].name,
          before.limbs[name][bone],
          after.limbs[name][bone],
        ),
      ),
      ...measureSliding(name, previous, current),
    ]),
  ];
}
