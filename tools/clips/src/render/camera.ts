import { Box2, Box3, type Ray, Vector2, Vector3 } from 'three';

import { createDirection, Y_AXIS } from '../math/transform';
import type { CameraAngles } from '../pose/types';

const CAMERA_DISTANCE = 5.5;
/** Fraction of the image that the figure, with its margin, and the stage may fill. */
const FILL_FRACTION = 0.97;
/** Margin around the figure, as a fraction of its larger projected dimension. */
const FIGURE_MARGIN = 0.025;

export interface Camera {
  angles: CameraAngles;
  position: Vector3;
  right: Vector3;
  up: Vector3;
  forward: Vector3;
  /** The square that the image shows, on the plane one metre in front of the camera. */
  viewCenter: Vector2;
  viewSize: number;
}

/** Centres and zooms a perspective camera so that all the points are in the image. */
export function createCamera(
  angles: CameraAngles,
  figurePoints: Vector3[],
  stagePoints: Vector3[],
): Camera {
  const forward = createDirection(angles.azimuth, angles.elevation).negate();
  const right = forward.clone().cross(Y_AXIS).normalize();
  const up = right.clone().cross(forward);
  const center = new Box3().setFromPoints(figurePoints).getCenter(new Vector3());
  const position = center.addScaledVector(forward, -CAMERA_DISTANCE);

  const view = new Box2();
  const offset = new Vector3();
  const projection = new Vector2();
  const includePoint = (point: Vector3): void => {
    offset.subVectors(point, position);
    view.expandByPoint(
      projection.set(offset.dot(right), offset.dot(up)).divideScalar(offset.dot(forward)),
    );
  };
  const measureView = (): number => Math.max(...view.getSize(new Vector2()));
  figurePoints.forEach(includePoint);
  view.expandByScalar(FIGURE_MARGIN * measureView());
  stagePoints.forEach(includePoint);
  const viewCenter = view.getCenter(new Vector2());
  return {
    angles,
    position,
    right,
    up,
    forward,
    viewCenter,
    viewSize: measureView() / FILL_FRACTION,
  };
}

/** Returns the column, row and depth of each position in an image of `imageSize` pixels. */
export function projectPositions(
  camera: Camera,
  positions: Float32Array,
  imageSize: number,
): Float32Array {
  const projected = new Float32Array(positions.length);
  const scale = imageSize / camera.viewSize;
  const point = new Vector3();
  for (let offset = 0; offset < positions.length; offset += 3) {
    point.fromArray(positions, offset).sub(camera.position);
    const depth = point.dot(camera.forward);
    projected[offset] =
      imageSize / 2 + scale * (point.dot(camera.right) / depth - camera.viewCenter.x);
    projected[offset + 1] =
      imageSize / 2 - scale * (point.dot(camera.up) / depth - camera.viewCenter.y);
    projected[offset + 2] = depth;
  }
  return projected;
}

/** Sets `ray` through an image point, given as fractions of the image size from the top left. */
export function setCameraRay(camera: Camera, fractionX: number, fractionY: number, ray: Ray): Ray {
  ray.origin.copy(camera.position);
  ray.direction
    .copy(camera.forward)
    .addScaledVector(camera.right, camera.viewCenter.x + (fractionX - 0.5) * camera.viewSize)
    .addScaledVector(camera.up, camera.viewCenter.y - (fractionY - 0.5) * camera.viewSize);
  return ray;
}
