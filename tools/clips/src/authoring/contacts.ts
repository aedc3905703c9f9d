// Limbs that touch the floor or a wall. Like every limb, they are written as for the left side.
import { RADIANS_PER_DEGREE } from '../math/scalar';
import { createDirection, createQuaternion, createVector } from '../math/transform';
import type { TargetedLimb, Wall } from '../pose/types';
import { createWallPlane } from '../pose/wall';
import { ARM, BALL_HEIGHT, BALL_OFFSET, HEEL_PIVOT_OFFSET, LEG } from '../rig/dimensions';
import { orientFoot, orientHand } from './orientation';

// Distances of each joint from the surface on which its part rests, in metres.
const WRIST_HEIGHT = 0.026;
const ELBOW_HEIGHT = 0.04;
const KNEE_HEIGHT = 0.05;
const KNEELING_FEET = {
  pointed: { ballHeight: 0.036, pitch: 155 },
  tucked: { ballHeight: BALL_HEIGHT, pitch: 80 },
};

interface FloorPoint {
  x: number;
  z: number;
  /** Turns the hand or foot outward. */
  yaw?: number;
}

/** A point on a wall. The coordinate along the wall's normal is ignored. */
interface WallPoint {
  x?: number;
  y: number;
  z?: number;
}

/** The ball of the foot at (x, z). `heelLift` pivots about the ball, `toeLift` about the heel. */
export function plantFoot({
  x,
  z,
  yaw = 0,
  heelLift = 0,
  toeLift = 0,
  swivel = yaw,
}: FloorPoint & { heelLift?: number; toeLift?: number; swivel?: number }): TargetedLimb {
  return { target: { x, y: BALL_HEIGHT, z }, rotation: { pitch: heelLift, yaw }, toeLift, swivel };
}

/** The heel at (x, z). A `toeLift` of 90 points the toes straight up. */
export function plantHeel({
  x,
  z,
  yaw = 0,
  toeLift,
}: FloorPoint & { toeLift: number }): TargetedLimb {
  const offset = createDirection(yaw, 0).multiplyScalar(BALL_OFFSET.z - HEEL_PIVOT_OFFSET.z);
  return plantFoot({ x: x + offset.x, z: z + offset.z, yaw, toeLift });
}

/** The knee at (x, z), with the shin behind it and the foot on the floor. */
export function plantKnee({
  x,
  z,
  yaw = 0,
  toes = 'pointed',
}: FloorPoint & { toes?: keyof typeof KNEELING_FEET }): TargetedLimb {
  const { ballHeight, pitch } = KNEELING_FEET[toes];
  const ankleToBall = createVector(BALL_OFFSET).applyQuaternion(createQuaternion({ pitch }));
  const ankleRise = ballHeight - ankleToBall.y - KNEE_HEIGHT;
  const shinRun = Math.sqrt(LEG.lowerLength ** 2 - ankleRise ** 2);
  const offset = createDirection(yaw, 0).multiplyScalar(ankleToBall.z - shinRun);
  return {
    target: { x: x + offset.x, y: ballHeight, z: z + offset.z },
    rotation: { pitch, yaw },
    jointTarget: { x, y: KNEE_HEIGHT, z },
  };
}

/** A hand flat on the floor, with the wrist at (x, z). */
export function plantHand({
  x,
  z,
  yaw = 0,
  swivel = 20,
}: FloorPoint & { swivel?: number }): TargetedLimb {
  return { target: { x, y: WRIST_HEIGHT, z }, rotation: { yaw }, swivel };
}

/** A forearm and hand flat on the floor, with the elbow at (x, z). */
export function plantForearm({ x, z, yaw = 0 }: FloorPoint): TargetedLimb {
  const slope = Math.asin((WRIST_HEIGHT - ELBOW_HEIGHT) / ARM.lowerLength) / RADIANS_PER_DEGREE;
  const offset = createDirection(yaw, slope).multiplyScalar(ARM.lowerLength);
  return {
    ...plantHand({ x: x + offset.x, z: z + offset.z, yaw }),
    jointTarget: { x, y: ELBOW_HEIGHT, z },
  };
}

/** A side wall is taken to be on the limb's own side. */
function projectOntoWall(
  wall: Wall,
  point: WallPoint,
  clearance: number,
): Record<'target' | 'facing', Required<WallPoint>> {
  const plane = createWallPlane(wall.side === 'right' ? { ...wall, side: 'left' } : wall);
  const { normal } = plane;
  const position = createVector(point);
  const { x, y, z } = position.addScaledVector(normal, clearance - plane.distanceToPoint(position));
  return { target: { x, y, z }, facing: { x: -normal.x, y: 0, z: -normal.z } };
}

/** A hand flat on the wall with its fingers up and its wrist at the given point. */
export function plantHandOnWall(
  wall: Wall,
  { swivel = 20, ...point }: WallPoint & { swivel?: number },
): TargetedLimb {
  const { target, facing } = projectOntoWall(wall, point, WRIST_HEIGHT);
  return { target, rotation: orientHand({ fingers: { y: 1 }, palm: facing }), swivel };
}

/** A foot flat on the wall with its ball at the given point. */
export function plantFootOnWall(
  wall: Wall,
  { toes = 'up', ...point }: WallPoint & { toes?: 'up' | 'down' },
): TargetedLimb {
  const { target, facing } = projectOntoWall(wall, point, BALL_HEIGHT);
  return { target, rotation: orientFoot({ toes: { y: toes === 'up' ? 1 : -1 }, sole: facing }) };
}
