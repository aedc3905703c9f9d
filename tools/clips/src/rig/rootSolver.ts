import type { TiltAxis } from '../pose/types';
import type { Residual } from './constraints';
import type { TrunkState } from './poseState';
import { solveTrunk, type Trunk } from './trunk';

const MAX_ITERATION_COUNT = 120;
const TOLERANCE = 1e-5;
const GRADIENT_STEP = 1e-5;
const MIN_SQUARED_GRADIENT = 1e-6;
/** A tilt of this many degrees costs the solver as much as a translation of one metre. */
const TILT_DEGREES_PER_METRE = 150;

/** Applies `step`, which holds the changes of y, z and tilt in metres, to the pelvis. */
function moveRoot({ state }: Trunk, tiltAxis: TiltAxis, step: number[]): Trunk {
  const [y, z, tilt] = step;
  const rotation = { ...state.rotation };
  if (tiltAxis !== 'none') {
    rotation[tiltAxis] += tilt * TILT_DEGREES_PER_METRE;
  }
  return solveTrunk({ ...state, position: state.position.clone().add({ x: 0, y, z }), rotation });
}

/** One Newton step toward the nearest root at which `residual` is 0. */
function projectRoot(trunk: Trunk, tiltAxis: TiltAxis, residual: Residual): Trunk {
  const error = residual(trunk);
  if (Math.abs(error) < TOLERANCE) {
    return trunk;
  }
  const gradient = [
    [GRADIENT_STEP, 0, 0],
    [0, GRADIENT_STEP, 0],
    [0, 0, GRADIENT_STEP],
  ].map(step => (residual(moveRoot(trunk, tiltAxis, step)) - error) / GRADIENT_STEP);
  const squaredGradient = Math.hypot(...gradient) ** 2;
  if (squaredGradient < MIN_SQUARED_GRADIENT) {
    return trunk;
  }
  const step = gradient.map(slope => (-error * slope) / squaredGradient);
  return moveRoot(trunk, tiltAxis, step);
}

/** Gauss-Seidel projection of the pelvis onto `residuals`. `error` is the largest one left. */
export function solveRoot(
  state: TrunkState,
  tiltAxis: TiltAxis,
  residuals: Residual[],
): { trunk: Trunk; error: number } {
  let trunk = solveTrunk(state);
  for (let iteration = 0; iteration < MAX_ITERATION_COUNT; iteration++) {
    const previous = trunk;
    for (const residual of residuals) {
      trunk = projectRoot(trunk, tiltAxis, residual);
    }
    if (trunk === previous) {
      break;
    }
  }
  return { trunk, error: Math.max(0, ...residuals.map(residual => Math.abs(residual(trunk)))) };
}
