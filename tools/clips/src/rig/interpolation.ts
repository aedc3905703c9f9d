// Each function takes four consecutive keys and interpolates between the middle two.
import { Quaternion, Vector3 } from 'three';

import { interpolateMonotone } from '../math/hermite';
import type { Rotation } from '../math/transform';
import type { Constraints } from '../pose/types';
import type { LimbState, TrunkState } from './poseState';

/** A larger step between two keys continues around the circle: 270° to 0° is +90°. */
const MAX_ANGLE_STEP = 240;

export interface KeyWindow {
  keyTimes: number[];
  time: number;
}

function interpolateField<Field extends string>(
  window: KeyWindow,
  keys: Record<NoInfer<Field>, number>[],
  field: Field,
): number {
  const values = keys.map(key => key[field]);
  return interpolateMonotone(window.keyTimes, values, window.time);
}

function unwrapAngle(angle: number, reference: number): number {
  const step = angle - reference;
  return Math.abs(step) > MAX_ANGLE_STEP ? angle - 360 * Math.round(step / 360) : angle;
}

function interpolateAngle<Field extends string>(
  window: KeyWindow,
  keys: Record<NoInfer<Field>, number>[],
  field: Field,
): number {
  const [previous, start, wrappedEnd, next] = keys.map(key => key[field]);
  const end = unwrapAngle(wrappedEnd, start);
  const angles = [unwrapAngle(previous, start), start, end, unwrapAngle(next, end)];
  return interpolateMonotone(window.keyTimes, angles, window.time);
}

function interpolateVector(window: KeyWindow, keys: Vector3[]): Vector3 {
  return new Vector3(
    interpolateField(window, keys, 'x'),
    interpolateField(window, keys, 'y'),
    interpolateField(window, keys, 'z'),
  );
}

function interpolateRotation(window: KeyWindow, keys: Required<Rotation>[]): Required<Rotation> {
  return {
    pitch: interpolateAngle(window, keys, 'pitch'),
    yaw: interpolateAngle(window, keys, 'yaw'),
    roll: interpolateAngle(window, keys, 'roll'),
  };
}

function interpolateOrientation(window: KeyWindow, limbs: LimbState[]): Quaternion {
  // q and −q are the same rotation; neighbours in one hemisphere give the shortest arc.
  const keys = limbs.map(({ orientation }) => orientation.clone());
  keys.forEach((key, index) => {
    if (index > 0 && key.dot(keys[index - 1]) < 0) {
      key.set(-key.x, -key.y, -key.z, -key.w);
    }
  });
  const components = (['x', 'y', 'z', 'w'] as const).map(field =>
    interpolateField(window, keys, field),
  );
  return new Quaternion().fromArray(components).normalize();
}

export function interpolateTrunk(window: KeyWindow, keys: TrunkState[]): TrunkState {
  const pickField = <Field extends keyof TrunkState>(field: Field): TrunkState[Field][] =>
    keys.map(key => key[field]);
  return {
    position: interpolateVector(window, pickField('position')),
    rotation: interpolateRotation(window, pickField('rotation')),
    spine: interpolateRotation(window, pickField('spine')),
    head: interpolateRotation(window, pickField('head')),
    shoulderElevation: interpolateField(window, keys, 'shoulderElevation'),
    shoulderProtraction: interpolateField(window, keys, 'shoulderProtraction'),
  };
}

/**
 * Returns undefined when the middle keys are in different spaces. An outer key in another space
 * counts as a hold. `swivel` and `pole` are not interpolated; their directions are blended later.
 */
export function interpolateLimb(window: KeyWindow, limbs: LimbState[]): LimbState | undefined {
  const [previous, start, end, next] = limbs;
  if (start.space === 'joint' && end.space === 'joint') {
    const keys = [
      previous.space === 'joint' ? previous : start,
      start,
      end,
      next.space === 'joint' ? next : end,
    ];
    return {
      space: 'joint',
      flexion: interpolateAngle(window, keys, 'flexion'),
      abduction: interpolateAngle(window, keys, 'abduction'),
      horizontalFlexion: interpolateAngle(window, keys, 'horizontalFlexion'),
      twist: interpolateAngle(window, keys, 'twist'),
      bend: interpolateField(window, keys, 'bend'),
      orientation: interpolateOrientation(window, keys),
      curl: interpolateField(window, keys, 'curl'),
    };
  }
  if (start.space === 'joint' || end.space !== start.space) {
    return undefined;
  }
  const keys = [
    previous.space === start.space ? previous : start,
    start,
    end,
    next.space === start.space ? next : end,
  ];
  const [previousJoint, startJoint, endJoint, nextJoint] = keys.map(key => key.jointTarget);
  const targets = keys.map(key => key.target);
  return {
    ...start,
    target: interpolateVector(window, targets),
    orientation: interpolateOrientation(window, keys),
    toeLift: interpolateField(window, keys, 'toeLift'),
    curl: interpolateField(window, keys, 'curl'),
    jointTarget:
      startJoint &&
      endJoint &&
      interpolateVector(window, [
        previousJoint ?? startJoint,
        startJoint,
        endJoint,
        nextJoint ?? endJoint,
      ]),
  };
}

/** Interpolates the constraints that both middle keys have, and drops the others. */
export function interpolateConstraints(window: KeyWindow, keys: Constraints[]): Constraints {
  const constraints: Constraints = {};
  for (const name of Object.keys(keys[1]) as (keyof Constraints)[]) {
    const [previous, start, end, next] = keys.map(key => key[name]);
    if (start === undefined || end === undefined) {
      continue;
    }
    const values = [previous ?? start, start, end, next ?? end];
    constraints[name] = interpolateMonotone(window.keyTimes, values, window.time);
  }
  return constraints;
}
