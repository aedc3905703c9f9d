import { Ray, Vector3 } from 'three';

import { lerp, smoothstep } from '../math/scalar';
import { Y_AXIS } from '../math/transform';
import { type Camera, setCameraRay } from './camera';
import type { Quality } from './quality';
import { convertToGridSpace, createReceiverGrid, type ReceiverGrid } from './shadowReceiver';
import type { Stage } from './stage';
import { FLOOR, measureMatDistance, traceStage } from './stageTracing';

/** The floor shadow fades out over this distance from the mat, and toward the image border. */
const SHADOW_FADE_DISTANCE = 0.5;
const BORDER_FADE_FRACTION = 0.06;
const WALL_SHADOW_OPACITY = 0.6;
/** Keeps the shadow away from the border of the wall's grid, where the blur wraps around. */
const WALL_GRID_MARGIN = 0.12;
const EDGE_SAMPLES_PER_AXIS = 4;

/** The stage as one camera sees it: everything about a pixel that is the same in all frames. */
export class Backdrop {
  /** The floor, then the wall if there is one. */
  readonly grids: ReceiverGrid[];
  private readonly imageSize: number;
  private readonly colors: Uint8ClampedArray;
  private readonly shadowOpacities: Float32Array;
  private readonly gridIndices: Uint8Array;
  private readonly gridCoordinates: Float32Array;

  constructor(
    private readonly stage: Stage,
    private readonly camera: Camera,
    { imageSize, shadowCellSize }: Quality,
  ) {
    const floorBox = stage.mat
      .clone()
      .expandByVector(new Vector3(SHADOW_FADE_DISTANCE, 0, SHADOW_FADE_DISTANCE));
    this.grids = [createReceiverGrid(floorBox, Y_AXIS, shadowCellSize)];
    if (stage.wall) {
      const { box, normal } = stage.wall;
      const margin = new Vector3().setScalar(WALL_GRID_MARGIN).projectOnPlane(normal);
      this.grids.push(
        createReceiverGrid(box.clone().expandByVector(margin), normal, shadowCellSize),
      );
    }
    const pixelCount = imageSize * imageSize;
    this.imageSize = imageSize;
    this.colors = new Uint8ClampedArray(3 * pixelCount);
    this.shadowOpacities = new Float32Array(pixelCount);
    this.gridIndices = new Uint8Array(pixelCount);
    this.gridCoordinates = new Float32Array(2 * pixelCount);
    this.tracePixels();
    for (const pixel of this.findEdgePixels()) {
      this.supersamplePixel(pixel);
    }
  }

  /** Returns an RGB image. `darkenings` holds the shadow on each of `grids`. */
  drawImage(darkenings: Float32Array[]): Uint8ClampedArray {
    const { shadowOpacities, gridIndices, gridCoordinates } = this;
    const image = this.colors.slice();
    for (let pixel = 0; pixel < shadowOpacities.length; pixel++) {
      if (shadowOpacities[pixel] === 0) {
        continue;
      }
      const cells = darkenings[gridIndices[pixel]];
      const { columnCount } = this.grids[gridIndices[pixel]];
      const x = gridCoordinates[2 * pixel];
      const y = gridCoordinates[2 * pixel + 1];
      const column = x | 0;
      const row = y | 0;
      const top = row * columnCount + column;
      const bottom = top + columnCount;
      const darkening = lerp(
        lerp(cells[top], cells[top + 1], x - column),
        lerp(cells[bottom], cells[bottom + 1], x - column),
        y - row,
      );
      const brightness = 1 - shadowOpacities[pixel] * darkening;
      image[3 * pixel] *= brightness;
      image[3 * pixel + 1] *= brightness;
      image[3 * pixel + 2] *= brightness;
    }
    return image;
  }

  private tracePixels(): void {
    const { stage, camera, imageSize } = this;
    const ray = new Ray();
    const hit = new Vector3();
    for (let pixel = 0; pixel < imageSize * imageSize; pixel++) {
      const x = ((pixel % imageSize) + 0.5) / imageSize;
      const y = (Math.floor(pixel / imageSize) + 0.5) / imageSize;
      const surface = traceStage(stage, setCameraRay(camera, x, y, ray), hit);
      for (let channel = 0; channel < 3; channel++) {
        this.colors[3 * pixel + channel] = getChannel(surface.color, channel);
      }
      if (surface.receiver === 'none') {
        continue;
      }

      const isWall = surface.receiver === 'wall';
      const borderFade =
        surface === FLOOR ? smoothstep(0, BORDER_FADE_FRACTION, Math.min(x, y, 1 - x, 1 - y)) : 1;
      this.shadowOpacities[pixel] = isWall
        ? WALL_SHADOW_OPACITY
        : borderFade * smoothstep(SHADOW_FADE_DISTANCE, 0, measureMatDistance(stage.mat, hit));
      this.gridIndices[pixel] = isWall ? 1 : 0;
      convertToGridSpace(this.grids[this.gridIndices[pixel]], hit);
      this.gridCoordinates[2 * pixel] = hit.x;
      this.gridCoordinates[2 * pixel + 1] = hit.y;
    }
  }

  private findEdgePixels(): Set<number> {
    const { colors, imageSize } = this;
    const edgePixels = new Set<number>();
    for (let pixel = 0; pixel < imageSize * (imageSize - 1); pixel++) {
      const right = pixel + 1;
      const below = pixel + imageSize;
      if (colors[3 * pixel] !== colors[3 * right]) {
        edgePixels.add(pixel).add(right);
      }
      if (colors[3 * pixel] !== colors[3 * below]) {
        edgePixels.add(pixel).add(below);
      }
    }
    return edgePixels;
  }

  private supersamplePixel(pixel: number): void {
    const { stage, camera, imageSize } = this;
    const sampleCount = EDGE_SAMPLES_PER_AXIS ** 2;
    const ray = new Ray();
    const hit = new Vector3();
    const mean = [0, 0, 0];
    for (let sample = 0; sample < sampleCount; sample++) {
      const x =
        (pixel % imageSize) + ((sample % EDGE_SAMPLES_PER_AXIS) + 0.5) / EDGE_SAMPLES_PER_AXIS;
      const y = Math.floor(pixel / imageSize) + (sample + 0.5) / sampleCount;
      const { color } = traceStage(
        stage,
        setCameraRay(camera, x / imageSize, y / imageSize, ray),
        hit,
      );
      for (let channel = 0; channel < 3; channel++) {
        mean[channel] += getChannel(color, channel) / sampleCount;
      }
    }
    this.colors.set(mean, 3 * pixel);
  }
}

/** Channel 0 (red), 1 or 2 of a 0xRRGGBB colour. */
function getChannel(color: number, channel: number): number {
  return (color >> (16 - 8 * channel)) & 0xff;
}
