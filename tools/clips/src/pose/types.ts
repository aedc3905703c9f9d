// The format of the pose files. docs/content.md lists the sign conventions.
import type { Coordinates, Rotation } from '../math/transform';

/** A limb posed by joint angles in degrees, relative to the chest (arms) or pelvis (legs). */
export interface FreeLimb {
  /** Swings the upper bone forward. */
  flexion?: number;
  /** Swings the upper bone away from the midline. */
  abduction?: number;
  /** Swings a limb that is raised sideways toward the front, about the trunk's long axis. */
  horizontalFlexion?: number;
  /** Rotates the upper bone outward about its own axis. */
  twist?: number;
  /** Elbow or knee flexion; 0 is straight. */
  bend?: number;
  /** Hand or foot rotation relative to the lower bone. */
  rotation?: Rotation;
  /** Finger curl or upward toe bend. */
  curl?: number;
  target?: never;
}

/** A limb posed by inverse kinematics. */
export interface TargetedLimb {
  /** Position of the wrist or of the ball of the foot, in `space`. */
  target: Coordinates;
  space?: TargetSpace;
  /** Hand or foot rotation in `space`; zero is palm or sole down, pointing along +Z. */
  rotation?: Rotation;
  /** Degrees by which the foot pivots up about its heel, after `target` and `rotation`. */
  toeLift?: number;
  /** Degrees by which the elbow or knee turns outward from its default direction. */
  swivel?: number;
  /** Direction of the elbow or knee, in `space`. Overrides `swivel`. */
  pole?: Coordinates;
  /** World position of a planted elbow or knee. Overrides `pole` and constrains the pelvis. */
  jointTarget?: Coordinates;
  curl?: number;
  flexion?: never;
  abduction?: never;
  bend?: never;
}

export type TargetSpace = 'world' | 'pelvis' | 'chest' | 'head';

/** Written as for the left side; the right side negates x, yaw and roll. */
export type Limb = FreeLimb | TargetedLimb;

/** Goals that the root solver meets by adjusting the pelvis y, z and tilt. */
export interface Constraints {
  /** Bend of the straighter leg that has a world target. */
  knee?: number;
  /** Bend of the straighter arm that has a world target. */
  elbow?: number;
  /** Flexion of the less flexed leg that has a world target; 0 aligns it with the pelvis. */
  hip?: number;
  pelvisY?: number;
  pelvisZ?: number;
  /** World coordinates of the top of the chest, between the shoulders. */
  shoulderY?: number;
  shoulderZ?: number;
  /** Height of the torso's lowest point; 0 rests it on the floor. */
  torsoClearance?: number;
}

export type TiltAxis = 'pitch' | 'roll' | 'none';

export interface Pose {
  /** World position of the pelvis, midway between the hip joints. */
  position: Coordinates;
  rotation?: Rotation;
  spine?: Rotation;
  head?: Rotation;
  /** Offsets of both shoulder joints, in metres. */
  shoulders?: { elevation?: number; protraction?: number };
  arms?: Limb;
  legs?: Limb;
  leftArm?: Limb;
  rightArm?: Limb;
  leftLeg?: Limb;
  rightLeg?: Limb;
  constraints?: Constraints;
  /** The component of `rotation` that the root solver may change. Defaults to `pitch`. */
  tiltAxis?: TiltAxis;
}

export interface Keyframe {
  /** Seconds from the start of the clip. */
  time: number;
  pose: Pose;
}

export interface CameraAngles {
  /** Degrees from +Z toward +X: 0 faces the standing figure and 90 sees its left side. */
  azimuth: number;
  elevation: number;
}

export interface Wall {
  side: 'front' | 'behind' | 'left' | 'right';
  /** Metres from the world origin to the wall surface. */
  distance: number;
}

export type HairStyle = 'short' | 'bun' | 'bob';

export type CheckName =
  | 'floorPenetration'
  | 'wallPenetration'
  | 'reach'
  | 'constraintError'
  | 'selfIntersection'
  | 'hover'
  | 'sliding'
  | 'boneRotation'
  | 'elbowBend'
  | 'kneeBend'
  | 'wristBend'
  | 'dorsiflexion';

/** The default export of a pose file. */
export interface Clip {
  /** Seconds. The last keyframe moves into the first one at this time. */
  duration: number;
  thumbnailTime: number;
  camera: CameraAngles;
  keyframes: Keyframe[];
  wall?: Wall;
  /** Intervals, in seconds, in which nothing has to touch the floor. */
  airborneIntervals?: { start: number; end: number }[];
  /** Replaces the style derived from the exercise id, where that one would hit the floor. */
  hairStyle?: HairStyle;
  /** Widened validation limits, in millimetres or degrees. */
  limits?: Partial<Record<CheckName, { limit: number; reason: string }>>;
}
