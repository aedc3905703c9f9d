import { Vector3 } from 'three';

import { lerp } from '../math/scalar';
import { Y_AXIS } from '../math/transform';
import type { Mesh } from '../mesh/surfaceNets';
import { createRasterTarget, rasterizeTriangles } from './raster';

const TEXELS_PER_METRE = 85;
/** Covers 3 m, which is more than the figure's largest extent. */
const MAX_MAP_SIZE = 256;
const BORDER_TEXELS = 2;
const DEPTH_BIAS = 0.008;

/** An orthographic depth map of one directional light. Its buffers are reused for every light. */
export class ShadowMap {
  private readonly target = createRasterTarget(MAX_MAP_SIZE, MAX_MAP_SIZE);
  private readonly columnAxis = new Vector3();
  private readonly rowAxis = new Vector3();
  private readonly depthAxis = new Vector3();
  private readonly projected: Float32Array;
  private firstColumn = 0;
  private firstRow = 0;

  constructor(private readonly caster: Mesh) {
    this.projected = new Float32Array(caster.positions.length);
  }

  /** `direction` points toward the light. Texels are world-aligned, so shadows do not shimmer. */
  renderDepths(direction: Vector3): void {
    const { target, projected, columnAxis, rowAxis, depthAxis } = this;
    const { positions, triangles } = this.caster;
    depthAxis.copy(direction).negate();
    columnAxis.crossVectors(depthAxis, Y_AXIS).setLength(TEXELS_PER_METRE);
    rowAxis.crossVectors(depthAxis, columnAxis);

    let minColumn = Infinity;
    let maxColumn = -Infinity;
    let minRow = Infinity;
    let maxRow = -Infinity;
    const point = new Vector3();
    for (let offset = 0; offset < positions.length; offset += 3) {
      point.fromArray(positions, offset);
      const column = point.dot(columnAxis);
      const row = point.dot(rowAxis);
      projected[offset] = column;
      projected[offset + 1] = row;
      projected[offset + 2] = point.dot(depthAxis);
      if (column < minColumn) {
        minColumn = column;
      }
      if (column > maxColumn) {
        maxColumn = column;
      }
      if (row < minRow) {
        minRow = row;
      }
      if (row > maxRow) {
        maxRow = row;
      }
    }
    this.firstColumn = Math.floor(minColumn) - BORDER_TEXELS;
    this.firstRow = Math.floor(minRow) - BORDER_TEXELS;
    for (let offset = 0; offset < positions.length; offset += 3) {
      projected[offset] -= this.firstColumn;
      projected[offset + 1] -= this.firstRow;
    }
    target.width = (maxColumn - this.firstColumn + BORDER_TEXELS) | 0;
    target.height = (maxRow - this.firstRow + BORDER_TEXELS) | 0;
    target.depths.fill(Infinity, 0, target.width * target.height);
    rasterizeTriangles(projected, triangles, target);
  }

  /** Fraction of the light that is blocked at `point`, by bilinear percentage-closer filtering. */
  measureOcclusion(point: Vector3): number {
    const { width, height, depths } = this.target;
    const x = point.dot(this.columnAxis) - this.firstColumn;
    const y = point.dot(this.rowAxis) - this.firstRow;
    if (x < 0 || y < 0 || x >= width - 1 || y >= height - 1) {
      return 0;
    }
    const depth = point.dot(this.depthAxis) - DEPTH_BIAS;
    const column = x | 0;
    const row = y | 0;
    const top = row * width + column;
    const bottom = top + width;
    return lerp(
      lerp(depths[top] < depth ? 1 : 0, depths[top + 1] < depth ? 1 : 0, x - column),
      lerp(depths[bottom] < depth ? 1 : 0, depths[bottom + 1] < depth ? 1 : 0, x - column),
      y - row,
    );
  }
}
