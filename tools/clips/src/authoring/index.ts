// Everything that a pose file needs.
export type { Clip, FreeLimb, Keyframe, Pose, TargetedLimb, Wall } from '../pose/types';
export * from './basePoses';
export * from './contacts';
export * from './handPlacements';
export * from './mirror';
export * from './orientation';
export * from './translate';
