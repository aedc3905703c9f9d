import { Vector3 } from 'three';

import { createDirection, Y_AXIS } from '../math/transform';
import type { CameraAngles } from '../pose/types';
import type { Quality } from './quality';

const GOLDEN_ANGLE = Math.PI * (3 - Math.sqrt(5));
// Azimuths are relative to the camera.
const KEY = { azimuth: -38, elevation: 52 };
const FILL = { azimuth: 25, elevation: 8 };
const RIM = { azimuth: 140, elevation: 30 };
const KEY_DISC_RADIUS = 0.36;

/** One shadow-casting sample of the soft key light or of the sky. */
export interface LightSample {
  source: 'key' | 'sky';
  /** Points toward the light. */
  direction: Vector3;
  /** Scaled so that a surface facing an unblocked source receives a total of about 1. */
  weight: number;
}

export interface Lights {
  samples: LightSample[];
  view: Vector3;
  fill: Vector3;
  rim: Vector3;
  /** The half vector between the key light and `view`. */
  half: Vector3;
}

function createKeySamples(center: Vector3, count: number): LightSample[] {
  const tangent = center.clone().cross(Y_AXIS).normalize();
  return Array.from({ length: count }, (_, index) => {
    const radius = KEY_DISC_RADIUS * Math.sqrt((index + 0.5) / count);
    const offset = tangent.clone().applyAxisAngle(center, index * GOLDEN_ANGLE);
    const direction = center.clone().addScaledVector(offset, radius).normalize();
    return { source: 'key', direction, weight: 1 / count };
  });
}

function createSkySamples(count: number): LightSample[] {
  return Array.from({ length: count }, (_, index) => {
    const polarAngle = Math.acos((index + 0.5) / count);
    const direction = new Vector3().setFromSphericalCoords(1, polarAngle, index * GOLDEN_ANGLE);
    return { source: 'sky', direction, weight: 2 / count };
  });
}

/** With `wallNormal`, the lights are mirrored about the camera if that lights the wall better. */
export function createLights(camera: CameraAngles, quality: Quality, wallNormal?: Vector3): Lights {
  const view = createDirection(camera.azimuth, camera.elevation);
  const sideSign = wallNormal && view.clone().cross(wallNormal).y > 0 ? -1 : 1;
  const [key, fill, rim] = [KEY, FILL, RIM].map(({ azimuth, elevation }) =>
    createDirection(camera.azimuth + sideSign * azimuth, elevation),
  );
  return {
    samples: [
      ...createKeySamples(key, quality.keyLightCount),
      ...createSkySamples(quality.skyLightCount),
    ],
    view,
    fill,
    rim,
    half: key.clone().add(view).normalize(),
  };
}
