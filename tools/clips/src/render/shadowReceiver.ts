import { type Box3, Vector3 } from 'three';

import { clamp } from '../math/scalar';
import { X_AXIS, Y_AXIS, Z_AXIS } from '../math/transform';
import type { LightSample } from './lights';
import type { ShadowMap } from './shadowMap';

const SHADOW_STRENGTH = { key: 0.36, sky: 0.56, contact: 0.72 };
/** Standard deviations of the blur, in metres. */
const SOFT_BLUR_RADIUS = 0.038;
const CONTACT_BLUR_RADIUS = 0.018;
/** Distance over which the contact shadow decays by a factor of e. */
const CONTACT_FALLOFF = 0.04;
const MAX_CONTACT_DISTANCE = 6 * CONTACT_FALLOFF;
const DISPLAY_GAMMA = 2.2;

/** A grid on an axis-aligned plane: the floor or a wall. */
export interface ReceiverGrid {
  origin: Vector3;
  normal: Vector3;
  columnAxis: Vector3;
  rowAxis: Vector3;
  columnCount: number;
  rowCount: number;
  cellSize: number;
}

/** A grid on the face of `box` whose outward normal is `normal`. */
export function createReceiverGrid(box: Box3, normal: Vector3, cellSize: number): ReceiverGrid {
  const [columnAxis, rowAxis] = [X_AXIS, Y_AXIS, Z_AXIS].filter(axis => axis.dot(normal) === 0);
  const size = box.getSize(new Vector3());
  return {
    origin: box.min.clone().addScaledVector(normal, Math.max(0, size.dot(normal))),
    normal,
    columnAxis,
    rowAxis,
    columnCount: (size.dot(columnAxis) / cellSize + 2) | 0,
    rowCount: (size.dot(rowAxis) / cellSize + 2) | 0,
    cellSize,
  };
}

/** Replaces a world `point` by its column, its row (both clamped to the grid) and its height. */
export function convertToGridSpace(grid: ReceiverGrid, point: Vector3): Vector3 {
  point.sub(grid.origin);
  return point.set(
    clamp(point.dot(grid.columnAxis) / grid.cellSize, 0, grid.columnCount - 2),
    clamp(point.dot(grid.rowAxis) / grid.cellSize, 0, grid.rowCount - 2),
    point.dot(grid.normal),
  );
}

function applyBoxFilter(source: Float32Array, result: Float32Array, stride: number): void {
  for (let index = stride; index < source.length - stride; index++) {
    result[index] = (source[index - stride] + source[index] + source[index + stride]) * (1 / 3);
  }
}

/** Approximates a Gaussian blur in place. Each pass adds a variance of 2/3 cell². */
function blurGrid(values: Float32Array, grid: ReceiverGrid, radius: number): void {
  const buffer = values.slice();
  for (let pass = Math.round(1.5 * (radius / grid.cellSize) ** 2); pass > 0; pass--) {
    applyBoxFilter(values, buffer, 1);
    applyBoxFilter(buffer, values, grid.columnCount);
  }
}

/** Accumulates the figure's shadow on one grid for one frame. */
export class ShadowReceiver {
  private readonly softShadow: Float32Array;

  constructor(private readonly grid: ReceiverGrid) {
    this.softShadow = new Float32Array(grid.columnCount * grid.rowCount);
  }

  addLight({ source, direction, weight }: LightSample, shadowMap: ShadowMap): void {
    const { origin, normal, columnAxis, rowAxis, columnCount, rowCount, cellSize } = this.grid;
    const cosine = direction.dot(normal);
    if (cosine <= 0) {
      return;
    }
    const strength = SHADOW_STRENGTH[source] * weight * (source === 'sky' ? cosine : 1);
    const point = new Vector3();
    for (let row = 0; row < rowCount; row++) {
      point.copy(origin).addScaledVector(rowAxis, row * cellSize);
      for (let column = 0; column < columnCount; column++) {
        this.softShadow[row * columnCount + column] += strength * shadowMap.measureOcclusion(point);
        point.addScaledVector(columnAxis, cellSize);
      }
    }
  }

  /** The fraction by which the shadow darkens the sRGB value of each cell. */
  calculateDarkening(positions: Float32Array): Float32Array {
    const contactShadow = this.calculateContactShadow(positions);
    const darkening = this.softShadow.slice();
    blurGrid(darkening, this.grid, SOFT_BLUR_RADIUS);
    for (let cell = 0; cell < darkening.length; cell++) {
      const light = (1 - darkening[cell]) * (1 - SHADOW_STRENGTH.contact * contactShadow[cell]);
      darkening[cell] = 1 - light ** (1 / DISPLAY_GAMMA);
    }
    return darkening;
  }

  /** Without this term the figure appears to float. */
  private calculateContactShadow(positions: Float32Array): Float32Array {
    const shadow = new Float32Array(this.softShadow.length);
    const point = new Vector3();
    for (let offset = 0; offset < positions.length; offset += 3) {
      const {
        x: column,
        y: row,
        z: height,
      } = convertToGridSpace(this.grid, point.fromArray(positions, offset));
      if (height > MAX_CONTACT_DISTANCE) {
        continue;
      }
      const cell = Math.round(row) * this.grid.columnCount + Math.round(column);
      shadow[cell] = Math.max(shadow[cell], Math.exp(-Math.max(0, height) / CONTACT_FALLOFF));
    }
    blurGrid(shadow, this.grid, CONTACT_BLUR_RADIUS);
    return shadow;
  }
}
