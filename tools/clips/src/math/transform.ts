import { Euler, Matrix4, Quaternion, Vector3 } from 'three';

import { RADIANS_PER_DEGREE } from './scalar';

/** Metres. Omitted components are 0. */
export interface Coordinates {
  x?: number;
  y?: number;
  z?: number;
}

/** Degrees about X, Y and Z, in Euler order YXZ. Omitted components are 0. */
export interface Rotation {
  pitch?: number;
  yaw?: number;
  roll?: number;
}

/** A rigid transform from a local space to world space. */
export interface Transform {
  position: Vector3;
  orientation: Quaternion;
}

export const X_AXIS = new Vector3(1, 0, 0);
export const Y_AXIS = new Vector3(0, 1, 0);
export const Z_AXIS = new Vector3(0, 0, 1);

export function createVector({ x = 0, y = 0, z = 0 }: Coordinates): Vector3 {
  return new Vector3(x, y, z);
}

export function createQuaternion({ pitch = 0, yaw = 0, roll = 0 }: Rotation = {}): Quaternion {
  return new Quaternion().setFromEuler(
    new Euler(
      pitch * RADIANS_PER_DEGREE,
      yaw * RADIANS_PER_DEGREE,
      roll * RADIANS_PER_DEGREE,
      'YXZ',
    ),
  );
}

/** The orientation whose local X and Y are the given orthogonal unit vectors. */
export function createOrientation(xAxis: Vector3, yAxis: Vector3): Quaternion {
  const basis = new Matrix4().makeBasis(xAxis, yAxis, xAxis.clone().cross(yAxis));
  return new Quaternion().setFromRotationMatrix(basis);
}

/** Unit vector at `azimuth` degrees from +Z toward +X and `elevation` degrees above the floor. */
export function createDirection(azimuth: number, elevation: number): Vector3 {
  return Z_AXIS.clone().applyQuaternion(createQuaternion({ yaw: azimuth, pitch: -elevation }));
}

export function transformDirection(transform: Transform, direction: Coordinates): Vector3 {
  return createVector(direction).applyQuaternion(transform.orientation);
}

export function transformPoint(transform: Transform, point: Coordinates): Vector3 {
  return transformDirection(transform, point).add(transform.position);
}

export function createChildTransform(
  parent: Transform,
  offset: Coordinates,
  rotation: Quaternion,
): Transform {
  return {
    position: transformPoint(parent, offset),
    orientation: parent.orientation.clone().multiply(rotation),
  };
}

export function createMatrix({ position, orientation }: Transform): Matrix4 {
  return new Matrix4().makeRotationFromQuaternion(orientation).setPosition(position);
}

/** Writes `matrix` × `point` to `result`, without the perspective division of `applyMatrix4`. */
export function applyAffineMatrix({ elements }: Matrix4, point: Vector3, result: Vector3): Vector3 {
  const { x, y, z } = point;
  result.x = elements[0] * x + elements[4] * y + elements[8] * z + elements[12];
  result.y = elements[1] * x + elements[5] * y + elements[9] * z + elements[13];
  result.z = elements[2] * x + elements[6] * y + elements[10] * z + elements[14];
  return result;
}
