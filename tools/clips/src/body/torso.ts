import { Matrix4, type Quaternion, Vector3 } from 'three';

import { smoothMin, smoothstep } from '../math/scalar';
import { applyAffineMatrix, createVector } from '../math/transform';
import { SPINE_JOINTS } from '../rig/dimensions';
import { calculateHemWeight, measureNeckline, TOP_THICKNESS, WAIST_Y } from './clothing';
import { createLoft, measureLoft } from './loft';
import { createCapsule, createEllipsoid, measureCapsule, measureEllipsoid } from './primitives';
import { sampleSurface } from './surfacePoints';

const TORSO = createLoft({
  lowCap: 0.095,
  highCap: 0.112,
  sections: [
    { y: 0.01, radiusX: 0.148, radiusZ: 0.1, centerZ: -0.008 },
    { y: 0.09, radiusX: 0.142, radiusZ: 0.096, centerZ: -0.002 },
    { y: 0.19, radiusX: 0.126, radiusZ: 0.087, centerZ: 0.006 },
    { y: 0.29, radiusX: 0.134, radiusZ: 0.099, centerZ: 0.007 },
    { y: 0.37, radiusX: 0.145, radiusZ: 0.104, centerZ: 0.003 },
    { y: 0.43, radiusX: 0.148, radiusZ: 0.103, centerZ: 0.001 },
  ],
});
const TRAPEZIUS = createCapsule({
  start: [0, 0.512, -0.026],
  end: [0.135, 0.468, -0.014],
  radii: [0.038, 0.036],
});
const GLUTE = createEllipsoid({ center: [0.062, -0.006, -0.038], radii: [0.084, 0.09, 0.078] });
const TRAPEZIUS_BLEND_RADIUS = 0.04;
const GLUTE_BLEND_RADIUS = 0.025;
/** Squared radii that round the crease where a mirrored shape meets the midline. */
const TRAPEZIUS_MIRROR_ROUNDING = 0.0004;
const GLUTE_MIRROR_ROUNDING = 0.0016;
/** Neither the trapezius nor the glutes reach this height, so each half measures only one. */
const MIDRIFF_Y = 0.25;
/** Half the length over which the rotation of a spine joint is spread. */
const BEND_HALF_LENGTH = 0.11;

const SURFACE_SAMPLING = { cellSize: 0.028, interiorY: 0, extent: 0.7 };

export interface SpineWarp {
  jointY: number;
  /** Undoes the joint's rotation about its rest position. */
  inverseRotation: Matrix4;
}

export function createSpineWarps(spineRotations: Quaternion[]): SpineWarp[] {
  const joint = new Vector3();
  return SPINE_JOINTS.map(({ offset }, index) => {
    joint.add(createVector(offset));
    const inverseRotation = new Matrix4()
      .makeRotationFromQuaternion(spineRotations[index].clone().invert())
      .setPosition(joint)
      .multiply(new Matrix4().makeTranslation(joint.clone().negate()));
    return { jointY: joint.y, inverseRotation };
  });
}

const rotatedPoint = new Vector3();
const mirroredPoint = new Vector3();

/** Moves `point`, in place, from pelvis space to the space of the unbent torso. */
export function unbendPoint(point: Vector3, warps: SpineWarp[]): void {
  for (const { jointY, inverseRotation } of warps) {
    applyAffineMatrix(inverseRotation, point, rotatedPoint);
    const height = (point.y + rotatedPoint.y) / 2 - jointY;
    point.lerp(rotatedPoint, smoothstep(-BEND_HALF_LENGTH, BEND_HALF_LENGTH, height));
  }
}

export function measureTorso(point: Vector3): number {
  const trunk = measureLoft(point, TORSO);
  mirroredPoint.copy(point);
  if (point.y < MIDRIFF_Y) {
    mirroredPoint.x = Math.sqrt(point.x * point.x + GLUTE_MIRROR_ROUNDING);
    const hips = smoothMin(trunk, measureEllipsoid(mirroredPoint, GLUTE), GLUTE_BLEND_RADIUS);
    return hips - TOP_THICKNESS * calculateHemWeight(point.y - WAIST_Y);
  }
  mirroredPoint.x = Math.sqrt(point.x * point.x + TRAPEZIUS_MIRROR_ROUNDING);
  const chest = smoothMin(trunk, measureCapsule(mirroredPoint, TRAPEZIUS), TRAPEZIUS_BLEND_RADIUS);
  return chest - TOP_THICKNESS * calculateHemWeight(measureNeckline(point));
}

/** Surface points of the bent torso, in pelvis space. */
export function sampleTorsoSurface(warps: SpineWarp[]): Float32Array {
  const restPoint = new Vector3();
  return sampleSurface(point => {
    unbendPoint(restPoint.copy(point), warps);
    return measureTorso(restPoint);
  }, SURFACE_SAMPLING);
}
