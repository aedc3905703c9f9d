import { Vector3 } from 'three';

import { smoothMin } from '../math/scalar';
import { Material } from './materials';
import { createCapsule, createEllipsoid, measureCapsule, measureEllipsoid } from './primitives';

/** The head and hair are modelled at life size and enlarged, so that the face reads on a phone. */
export const HEAD_SCALE = 1.07;

const NECK = createCapsule({
  start: [0, -0.01, 0.002],
  end: [0, 0.11, 0.014],
  radii: [0.047, 0.042],
});
const CRANIUM = createEllipsoid({ center: [0, 0.082, 0.008], radii: [0.077, 0.087, 0.092] });
const JAW = createEllipsoid({ center: [0, 0.026, 0.034], radii: [0.059, 0.067, 0.06] });
const NOSE = createCapsule({
  start: [0, 0.056, 0.094],
  end: [0, 0.037, 0.103],
  radii: [0.004, 0.0095],
});
const EAR = createEllipsoid({ center: [0.077, 0.05, 0.004], radii: [0.011, 0.023, 0.015] });
const JAW_SHEAR = 0.2;
const BLEND_RADII = { jaw: 0.03, nose: 0.012, ear: 0.007 };

const FACE_MIN_Z = 0.06;
const EYE = { x: 0.03, y: 0.064, radiusX: 0.0058, radiusY: 0.0075 };
const BROW = { x: 0.032, y: 0.087, curvature: -20, halfWidth: 0.014, halfThickness: 0.0018 };
const SMILE = { x: 0, y: 0.006, curvature: 17, halfWidth: 0.023, halfThickness: 0.0024 };

const modelPoint = new Vector3();

export function measureNeck(point: Vector3): number {
  return measureCapsule(point, NECK);
}

export function measureHead(point: Vector3): number {
  modelPoint.set(Math.abs(point.x), point.y, point.z).multiplyScalar(1 / HEAD_SCALE);
  const cranium = measureEllipsoid(modelPoint, CRANIUM);
  const nose = measureCapsule(modelPoint, NOSE);
  const ear = measureEllipsoid(modelPoint, EAR);
  modelPoint.z += JAW_SHEAR * (modelPoint.y - JAW.center.y);
  const skull = smoothMin(cranium, measureEllipsoid(modelPoint, JAW), BLEND_RADII.jaw);
  return HEAD_SCALE * smoothMin(smoothMin(skull, nose, BLEND_RADII.nose), ear, BLEND_RADII.ear);
}

function isOnParabola({ x, y }: Vector3, curve: typeof BROW): boolean {
  const offset = x - curve.x;
  const curveY = curve.y + curve.curvature * offset * offset;
  return Math.abs(offset) < curve.halfWidth && Math.abs(y - curveY) < curve.halfThickness;
}

export function getHeadMaterial(point: Vector3): Material {
  modelPoint.set(Math.abs(point.x), point.y, point.z).multiplyScalar(1 / HEAD_SCALE);
  if (modelPoint.z < FACE_MIN_Z) {
    return Material.Skin;
  }
  const eyeX = (modelPoint.x - EYE.x) / EYE.radiusX;
  const eyeY = (modelPoint.y - EYE.y) / EYE.radiusY;
  if (eyeX * eyeX + eyeY * eyeY < 1) {
    return Material.Eye;
  }
  const isLine = isOnParabola(modelPoint, BROW) || isOnParabola(modelPoint, SMILE);
  return isLine ? Material.FaceLine : Material.Face;
}
