import { createRasterTarget, NO_TRIANGLE, rasterizeTriangles } from './raster';

const SIZE = 8;
const FAR_VERTICES = [0, 0, 2, 0, 6, 2, 6, 0, 8];
const NEAR_VERTICES = [0, 0, 1, 0, 6, 1, 6, 0, 1];

function readSample(triangles: number[], column: number, row: number) {
  const target = createRasterTarget(SIZE, SIZE);
  rasterizeTriangles(
    new Float32Array([...FAR_VERTICES, ...NEAR_VERTICES]),
    new Int32Array(triangles),
    target,
  );
  const sample = row * SIZE + column;
  return { depth: target.depths[sample], triangleOffset: target.triangleOffsets[sample] };
}

describe('rasterizeTriangles', () => {
  it('interpolates the depth', () => {
    expect(readSample([0, 1, 2], 3, 1).depth).toBeCloseTo(5);
  });

  it('leaves a sample outside the triangle empty', () => {
    expect(readSample([0, 1, 2], 5, 5).triangleOffset).toBe(NO_TRIANGLE);
  });

  it('culls a back face', () => {
    expect(readSample([0, 2, 1], 1, 1).triangleOffset).toBe(NO_TRIANGLE);
  });

  it('keeps the nearer triangle when a farther one follows', () => {
    expect(readSample([3, 4, 5, 0, 1, 2], 1, 1).triangleOffset).toBe(0);
  });
});
