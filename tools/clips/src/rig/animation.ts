import { lerp, smoothstep } from '../math/scalar';
import type { Clip } from '../pose/types';
import { createReachResiduals, createResiduals, type Residual } from './constraints';
import { type LimbName, LIMBS, mapLimbs } from './dimensions';
import { interpolateConstraints, interpolateLimb, interpolateTrunk } from './interpolation';
import { calculateTipDistance } from './inverseKinematics';
import { blendLimbGoals, type LimbGoal, resolveLimbGoal } from './limbGoal';
import { createPoseState, type LimbState, type PoseState } from './poseState';
import { solveRoot } from './rootSolver';
import { type Skeleton, solveLimb } from './skeleton';
import { solveTrunk, type Trunk } from './trunk';

/** Solves the skeleton at `time` seconds. The function is periodic in the clip's duration. */
export type Animation = (time: number) => Skeleton;

/** The interval between two keys, with the key before and the key after it. */
interface Segment {
  keyTimes: number[];
  keys: PoseState[];
}

interface SegmentSample {
  limbs: Record<LimbName, LimbState | undefined>;
  residuals: Residual[];
}

function isPlanted({ keys }: Segment, name: LimbName): boolean {
  const [, start, end] = keys.map(key => key.limbs[name]);
  return start.space === 'world' && end.space === 'world' && start.target.equals(end.target);
}

function sampleSegment(segment: Segment, time: number): SegmentSample {
  const { keyTimes, keys } = segment;
  const limbs = mapLimbs(name => {
    const limbKeys = keys.map(key => key.limbs[name]);
    return interpolateLimb({ keyTimes, time }, limbKeys);
  });
  const constraintKeys = keys.map(key => key.constraints);
  const constraints = interpolateConstraints({ keyTimes, time }, constraintKeys);
  const plantedLimbs = mapLimbs(name => (isPlanted(segment, name) ? limbs[name] : undefined));
  return {
    limbs,
    residuals: [...createResiduals(constraints, limbs), ...createReachResiduals(plantedLimbs)],
  };
}

/**
 * A segment may constrain fewer limbs than its keys do, so its residuals need not be 0 at the
 * keys. Subtracting their values there keeps the motion continuous across keys.
 */
function offsetResiduals(segment: Segment, residuals: Residual[], weight: number): Residual[] {
  const [startErrors, endErrors] = [1, 2].map(index => {
    const trunk = solveTrunk(segment.keys[index].trunk);
    return sampleSegment(segment, segment.keyTimes[index]).residuals.map(residual =>
      residual(trunk),
    );
  });
  return residuals.map(
    (residual, index) => trunk =>
      residual(trunk) - lerp(startErrors[index], endErrors[index], weight),
  );
}

/** Keeps a hand or foot flat while it is near the world target that it leaves or approaches. */
function calculateOrientationWeight(start: LimbState, end: LimbState, weight: number): number {
  if (start.space === 'world') {
    return weight ** 2;
  }
  return end.space === 'world' ? 1 - (1 - weight) ** 2 : weight;
}

function resolveSegmentGoal(
  { keys }: Segment,
  name: LimbName,
  limb: LimbState | undefined,
  trunk: Trunk,
  weight: number,
): LimbGoal {
  const [, start, end] = keys.map(key => key.limbs[name]);
  const resolveGoal = (state: LimbState): LimbGoal => resolveLimbGoal(state, trunk, LIMBS[name]);
  if (!limb) {
    if (weight === 0) {
      return resolveGoal(start);
    }
    // Between the keys the limb is not at its target, so the target may be out of reach.
    const [startGoal, endGoal] = [start, end].map(resolveGoal).map(goal => ({
      ...goal,
      distance: Math.min(goal.distance, calculateTipDistance(LIMBS[name], 0)),
    }));
    return blendLimbGoals(
      startGoal,
      endGoal,
      weight,
      calculateOrientationWeight(start, end, weight),
    );
  }
  if (
    limb.space === 'joint' ||
    start.space === 'joint' ||
    end.space === 'joint' ||
    limb.jointTarget
  ) {
    return resolveGoal(limb);
  }
  const [startGoal, endGoal] = [start, end].map(({ swivel, pole, jointTarget }) =>
    resolveGoal({ ...limb, swivel, pole, jointTarget }),
  );
  return blendLimbGoals(startGoal, endGoal, weight, weight);
}

function solveSegment(segment: Segment, time: number): Skeleton {
  const { keyTimes, keys } = segment;
  const weight = smoothstep(keyTimes[1], keyTimes[2], time);
  const sample = sampleSegment(segment, time);
  const trunkKeys = keys.map(key => key.trunk);
  const { trunk, error } = solveRoot(
    interpolateTrunk({ keyTimes, time }, trunkKeys),
    keys[1].tiltAxis,
    offsetResiduals(segment, sample.residuals, weight),
  );
  const limbs = mapLimbs(name => {
    const limb = sample.limbs[name];
    const goal = resolveSegmentGoal(segment, name, limb, trunk, weight);
    const worldTarget = limb?.space === 'world' ? limb.target : undefined;
    return { ...solveLimb(goal, trunk, LIMBS[name]), worldTarget };
  });
  return { trunk, limbs, constraintError: error };
}

export function createAnimation({ keyframes, duration }: Clip): Animation {
  const solvedKeys = keyframes.map(({ pose }) => {
    const state = createPoseState(pose);
    const residuals = createResiduals(state.constraints, state.limbs);
    const { trunk, error } = solveRoot(state.trunk, state.tiltAxis, residuals);
    return { state: { ...state, trunk: trunk.state }, error };
  });
  const segments = keyframes.map((_, startIndex): Segment => {
    const neighbors = [-1, 0, 1, 2].map(offset => {
      const cycle = Math.floor((startIndex + offset) / keyframes.length);
      return { cycle, index: startIndex + offset - cycle * keyframes.length };
    });
    return {
      keyTimes: neighbors.map(({ cycle, index }) => keyframes[index].time + cycle * duration),
      keys: neighbors.map(({ index }) => solvedKeys[index].state),
    };
  });
  return time => {
    const clipTime = time - duration * Math.floor(time / duration);
    const index = keyframes.findLastIndex(keyframe => keyframe.time <= clipTime);
    const skeleton = solveSegment(segments[index], clipTime);
    return {
      ...skeleton,
      constraintError: Math.max(skeleton.constraintError, solvedKeys[index].error),
    };
  };
}
