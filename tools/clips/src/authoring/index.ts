// Everything that a pose file needs.
export type { Clip, FreeLimb, Pose, TargetedLimb, Wall } from '../pose/types';
export * from './basePoses';
export * from './contacts';
export * from './handPlacements';
export * from './jumpPoses';
export * from './lyingPoses';
export * from './mirror';
export * from './orientation';
export * from './repeatCycle';
export * from './standingPoses';
export * from './supportPoses';
export * from './translate';
