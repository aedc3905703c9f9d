// Building blocks for steps, runs and jumps.
import type { FreeLimb, TargetedLimb } from '../pose/types';

const LOOSE_FIST_CURL = 65;

/** Swung behind the trunk before a takeoff. */
export const ARMS_BACKSWING: FreeLimb = { flexion: -32, abduction: 14, bend: 22 };

/** Forearms level in front of the waist, with loose fists. */
export const ARMS_BENT = { abduction: 11, bend: 88, curl: LOOSE_FIST_CURL } satisfies FreeLimb;

/** A foot in the air with its ball at (x, y, z). `pitch` points the toes; `yaw` turns them out. */
export function liftFoot({
  pitch,
  yaw = 0,
  swivel = yaw,
  ...target
}: {
  x: number;
  y: number;
  z: number;
  pitch: number;
  yaw?: number;
  swivel?: number;
}): TargetedLimb {
  return { target, rotation: { pitch, yaw }, swivel };
}

/** `ARMS_BENT` with the shoulder flexions `left` and `right`. Spread the result into a pose. */
export function swingArms({
  left,
  right,
  bend = ARMS_BENT.bend,
}: {
  left: number;
  right: number;
  bend?: number;
}): Record<'leftArm' | 'rightArm', FreeLimb> {
  return {
    leftArm: { ...ARMS_BENT, flexion: left, bend },
    rightArm: { ...ARMS_BENT, flexion: right, bend },
  };
}
