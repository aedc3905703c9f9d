import type { Vector3 } from 'three';

import { smoothstep } from '../math/scalar';
import {
  calculateHemWeight,
  SHORTS_HEM_Y,
  SHORTS_THICKNESS,
  SLEEVE_HEM_Y,
  TOP_THICKNESS,
} from './clothing';
import { createLoft, measureLoft } from './loft';

// The sections on both sides of the elbow and knee are equal, so a straight joint has no seam.
const UPPER_ARM = createLoft({
  lowCap: 0.035,
  highCap: 0.045,
  sections: [
    { y: -0.29, radiusX: 0.036, radiusZ: 0.036 },
    { y: -0.265, radiusX: 0.036, radiusZ: 0.036 },
    { y: -0.15, radiusX: 0.042, radiusZ: 0.046 },
    { y: -0.06, radiusX: 0.047, radiusZ: 0.05 },
    { y: -0.008, radiusX: 0.045, radiusZ: 0.048 },
  ],
});
const FOREARM = createLoft({
  lowCap: 0.022,
  highCap: 0.034,
  sections: [
    { y: -0.25, radiusX: 0.023, radiusZ: 0.023 },
    { y: -0.21, radiusX: 0.024, radiusZ: 0.025 },
    { y: -0.13, radiusX: 0.032, radiusZ: 0.034 },
    { y: -0.07, radiusX: 0.038, radiusZ: 0.038 },
    { y: -0.025, radiusX: 0.036, radiusZ: 0.036 },
    { y: 0, radiusX: 0.036, radiusZ: 0.036 },
  ],
});
const THIGH = createLoft({
  lowCap: 0.048,
  highCap: 0.085,
  sections: [
    { y: -0.42, radiusX: 0.048, radiusZ: 0.049 },
    { y: -0.385, radiusX: 0.048, radiusZ: 0.049 },
    { y: -0.335, radiusX: 0.057, radiusZ: 0.06, centerZ: 0.002 },
    { y: -0.22, radiusX: 0.071, radiusZ: 0.076, centerZ: 0.007 },
    { y: -0.09, radiusX: 0.081, radiusZ: 0.087, centerZ: 0.003 },
    { y: 0, radiusX: 0.078, radiusZ: 0.085 },
  ],
});
const SHIN = createLoft({
  lowCap: 0.03,
  highCap: 0.046,
  sections: [
    { y: -0.41, radiusX: 0.028, radiusZ: 0.031 },
    { y: -0.35, radiusX: 0.028, radiusZ: 0.031 },
    { y: -0.25, radiusX: 0.04, radiusZ: 0.043, centerZ: -0.006 },
    { y: -0.135, radiusX: 0.052, radiusZ: 0.057, centerZ: -0.014 },
    { y: -0.04, radiusX: 0.048, radiusZ: 0.049 },
    { y: 0, radiusX: 0.048, radiusZ: 0.049 },
  ],
});
/** The sleeve thins toward the shoulder, where it blends into the torso. */
const SLEEVE_FADE = { startY: 0.04, endY: -0.1 };

export function measureUpperArm(point: Vector3): number {
  const fade = smoothstep(SLEEVE_FADE.startY, SLEEVE_FADE.endY, point.y);
  const sleeve = TOP_THICKNESS * fade * calculateHemWeight(point.y - SLEEVE_HEM_Y);
  return measureLoft(point, UPPER_ARM) - sleeve;
}

export function measureForearm(point: Vector3): number {
  return measureLoft(point, FOREARM);
}

export function measureThigh(point: Vector3): number {
  return measureLoft(point, THIGH) - SHORTS_THICKNESS * calculateHemWeight(point.y - SHORTS_HEM_Y);
}

export function measureShin(point: Vector3): number {
  return measureLoft(point, SHIN);
}
