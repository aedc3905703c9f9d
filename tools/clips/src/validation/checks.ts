import type { CheckName } from '../pose/types';

export const CHECKS: Record<CheckName, { limit: number; unit: string }> = {
  floorPenetration: { limit: 8, unit: 'mm' },
  wallPenetration: { limit: 8, unit: 'mm' },
  reach: { limit: 3, unit: 'mm' },
  constraintError: { limit: 5, unit: 'mm' },
  selfIntersection: { limit: 20, unit: 'mm' },
  hover: { limit: 5, unit: 'mm' },
  sliding: { limit: 1, unit: 'mm/frame' },
  boneRotation: { limit: 22, unit: 'deg/frame' },
  elbowBend: { limit: 150, unit: 'deg' },
  kneeBend: { limit: 150, unit: 'deg' },
  wristBend: { limit: 100, unit: 'deg' },
  dorsiflexion: { limit: 42, unit: 'deg' },
};

export interface Measurement {
  check: CheckName;
  part: string;
  /** In the unit of the check. */
  value: number;
}

export interface Violation extends Measurement {
  time: number;
  limit: number;
}

export function formatViolation({ check, time, part, value, limit }: Violation): string {
  const { unit } = CHECKS[check];
  return `${check} at ${time.toFixed(2)} s: ${part} ${value.toFixed(1)} ${unit}, limit ${limit} ${unit}`;
}
