export const NO_TRIANGLE = -1;

export interface RasterTarget {
  width: number;
  height: number;
  depths: Float32Array;
  /** For each sample, the offset in `triangles` of the nearest triangle. */
  triangleOffsets: Int32Array;
}

export function createRasterTarget(width: number, height: number): RasterTarget {
  return {
    width,
    height,
    depths: new Float32Array(width * height).fill(Infinity),
    triangleOffsets: new Int32Array(width * height).fill(NO_TRIANGLE),
  };
}

/**
 * Z-buffers the front-facing triangles. `projected` holds the column, row and depth of each
 * vertex. Samples lie at integer coordinates and rows run downward.
 */
export function rasterizeTriangles(
  projected: Float32Array,
  triangles: Int32Array,
  target: RasterTarget,
): void {
  const { width, height, depths, triangleOffsets } = target;
  for (let offset = 0; offset < triangles.length; offset += 3) {
    const first = 3 * triangles[offset];
    const second = 3 * triangles[offset + 1];
    const third = 3 * triangles[offset + 2];
    const originX = projected[first];
    const originY = projected[first + 1];
    const secondX = projected[second] - originX;
    const secondY = projected[second + 1] - originY;
    const thirdX = projected[third] - originX;
    const thirdY = projected[third + 1] - originY;
    const area = secondX * thirdY - secondY * thirdX;
    if (area >= 0) {
      continue;
    }

    const minColumn = Math.max(0, Math.ceil(originX + Math.min(0, secondX, thirdX)) | 0);
    const maxColumn = Math.min(width - 1, (originX + Math.max(0, secondX, thirdX)) | 0);
    const minRow = Math.max(0, Math.ceil(originY + Math.min(0, secondY, thirdY)) | 0);
    const maxRow = Math.min(height - 1, (originY + Math.max(0, secondY, thirdY)) | 0);
    const inverseArea = 1 / area;
    for (let row = minRow; row <= maxRow; row++) {
      const y = row - originY;
      for (let column = minColumn; column <= maxColumn; column++) {
        const x = column - originX;
        const secondWeight = (x * thirdY - y * thirdX) * inverseArea;
        const thirdWeight = (secondX * y - secondY * x) * inverseArea;
        const firstWeight = 1 - secondWeight - thirdWeight;
        if (firstWeight < 0 || secondWeight < 0 || thirdWeight < 0) {
          continue;
        }
        const depth =
          firstWeight * projected[first + 2] +
          secondWeight * projected[second + 2] +
          thirdWeight * projected[third + 2];
        const sample = row * width + column;
        if (depth < depths[sample]) {
          depths[sample] = depth;
          triangleOffsets[sample] = offset;
        }
      }
    }
  }
}
