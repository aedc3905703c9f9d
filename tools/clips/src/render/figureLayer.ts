import { Box2, Color, Vector2, Vector3 } from 'three';

import type { Body } from '../body/body';
import { Material } from '../body/materials';
import type { SmoothMesh } from '../mesh/smoothMesh';
import { type Camera, projectPositions } from './camera';
import { createRasterTarget, NO_TRIANGLE, rasterizeTriangles, type RasterTarget } from './raster';
import type { VertexShading } from './shading';

/** Samples per pixel along each axis. They are averaged in sRGB, which keeps dark edges smooth. */
const SUPERSAMPLING = 2;
const SAMPLES_PER_PIXEL = SUPERSAMPLING ** 2;
const SPECULAR_TINT = { green: 0.92, blue: 0.82 };
/** Shaded skin turns redder, which imitates subsurface scattering. */
const SKIN_WARMTH = { red: 0.2, blue: -0.12 };
const SRGB_TABLE_MAX_INDEX = 4095;
const SRGB_TABLE = Float32Array.from(
  { length: SRGB_TABLE_MAX_INDEX + 1 },
  (_, index) => 255 * new Color().setScalar(index / SRGB_TABLE_MAX_INDEX).convertLinearToSRGB().r,
);

export interface FigureShading extends VertexShading {
  palette: Record<Material, Color>;
}

function encodeSrgb(linear: number): number {
  return SRGB_TABLE[Math.min(SRGB_TABLE_MAX_INDEX, (linear * SRGB_TABLE_MAX_INDEX + 0.5) | 0)];
}

/** The rasterized figure, cropped to the pixels that it can cover. */
export class FigureLayer {
  /** Vertices of the triangles that cover a sample; only these need light. */
  readonly visibleVertices: Int32Array;
  private readonly projected: Float32Array;
  private readonly target: RasterTarget;
  private readonly firstPixel: number;
  private readonly materials: Material[];
  private readonly weights = new Vector3();
  private readonly point = new Vector3();

  constructor(
    private readonly body: Body,
    private readonly mesh: SmoothMesh,
    camera: Camera,
    private readonly imageSize: number,
  ) {
    const projected = projectPositions(camera, mesh.positions, imageSize);
    const crop = new Box2();
    const point = new Vector2();
    for (let offset = 0; offset < projected.length; offset += 3) {
      crop.expandByPoint(point.fromArray(projected, offset));
    }
    const { x: left, y: top } = crop.min.floor().clampScalar(0, imageSize);
    const { x: right, y: bottom } = crop.max.ceil().clampScalar(0, imageSize);
    for (let offset = 0; offset < projected.length; offset += 3) {
      projected[offset] = (projected[offset] - left) * SUPERSAMPLING - 0.5;
      projected[offset + 1] = (projected[offset + 1] - top) * SUPERSAMPLING - 0.5;
    }
    this.projected = projected;
    this.firstPixel = (top * imageSize + left) | 0;
    this.target = createRasterTarget(
      ((right - left) * SUPERSAMPLING) | 0,
      ((bottom - top) * SUPERSAMPLING) | 0,
    );
    rasterizeTriangles(projected, mesh.triangles, this.target);
    this.visibleVertices = this.findVisibleVertices();
    this.materials = new Array<Material>(mesh.partMasks.length).fill(Material.Skin);
    for (const vertex of this.visibleVertices) {
      this.point.fromArray(mesh.positions, 3 * vertex);
      this.materials[vertex] = body.getMaterial(this.point, mesh.partMasks[vertex]);
    }
  }

  /** Blends the figure over the RGB `image` in place. */
  drawFigure(image: Uint8ClampedArray, shading: FigureShading): void {
    const { width, height, triangleOffsets } = this.target;
    const colorSum = new Vector3();
    for (let top = 0; top < height; top += SUPERSAMPLING) {
      for (let left = 0; left < width; left += SUPERSAMPLING) {
        let backgroundCount = 0;
        for (let row = top; row < top + SUPERSAMPLING; row++) {
          for (let column = left; column < left + SUPERSAMPLING; column++) {
            const triangleOffset = triangleOffsets[row * width + column];
            if (triangleOffset === NO_TRIANGLE) {
              backgroundCount++;
            } else {
              this.updateWeights(triangleOffset, column, row);
              this.addSampleColor(triangleOffset, shading, colorSum);
            }
          }
        }
        if (backgroundCount === SAMPLES_PER_PIXEL) {
          continue;
        }
        const offset = 3 * (this.firstPixel + (top * this.imageSize + left) / SUPERSAMPLING);
        image[offset] = (colorSum.x + backgroundCount * image[offset]) / SAMPLES_PER_PIXEL;
        image[offset + 1] = (colorSum.y + backgroundCount * image[offset + 1]) / SAMPLES_PER_PIXEL;
        image[offset + 2] = (colorSum.z + backgroundCount * image[offset + 2]) / SAMPLES_PER_PIXEL;
        colorSum.set(0, 0, 0);
      }
    }
  }

  private findVisibleVertices(): Int32Array {
    const { triangles, partMasks } = this.mesh;
    const { width, height, triangleOffsets } = this.target;
    const isVisible = new Uint8Array(partMasks.length);
    for (let sample = 0; sample < width * height; sample++) {
      const offset = triangleOffsets[sample];
      if (offset === NO_TRIANGLE) {
        continue;
      }
      for (let corner = 0; corner < 3; corner++) {
        isVisible[triangles[offset + corner]] = 1;
      }
    }
    const vertices: number[] = [];
    for (let vertex = 0; vertex < isVisible.length; vertex++) {
      if (isVisible[vertex]) {
        vertices.push(vertex);
      }
    }
    return new Int32Array(vertices);
  }

  /** Sets `weights` to the barycentric coordinates of a sample. */
  private updateWeights(triangleOffset: number, column: number, row: number): void {
    const { projected } = this;
    const { triangles } = this.mesh;
    const firstX = projected[3 * triangles[triangleOffset]] - column;
    const firstY = projected[3 * triangles[triangleOffset] + 1] - row;
    const secondX = projected[3 * triangles[triangleOffset + 1]] - column;
    const secondY = projected[3 * triangles[triangleOffset + 1] + 1] - row;
    const thirdX = projected[3 * triangles[triangleOffset + 2]] - column;
    const thirdY = projected[3 * triangles[triangleOffset + 2] + 1] - row;
    const { x, y, z } = this.weights.set(
      secondX * thirdY - secondY * thirdX,
      thirdX * firstY - thirdY * firstX,
      firstX * secondY - firstY * secondX,
    );
    this.weights.divideScalar(x + y + z);
  }

  /** Evaluates the body only on the face and where a material boundary crosses the triangle. */
  private getSampleMaterial(first: number, second: number, third: number): Material {
    const { materials, weights, point } = this;
    const material = materials[first];
    if (
      material === materials[second] &&
      material === materials[third] &&
      material < Material.Face
    ) {
      return material;
    }
    const { positions, partMasks } = this.mesh;
    for (let axis = 0; axis < 3; axis++) {
      point.setComponent(
        axis,
        weights.x * positions[3 * first + axis] +
          weights.y * positions[3 * second + axis] +
          weights.z * positions[3 * third + axis],
      );
    }
    return this.body.getMaterial(point, partMasks[first]);
  }

  private addSampleColor(triangleOffset: number, shading: FigureShading, colorSum: Vector3): void {
    const { x, y, z } = this.weights;
    const first = this.mesh.triangles[triangleOffset];
    const second = this.mesh.triangles[triangleOffset + 1];
    const third = this.mesh.triangles[triangleOffset + 2];
    const diffuse =
      x * shading.diffuse[first] + y * shading.diffuse[second] + z * shading.diffuse[third];
    const specular =
      x * shading.specular[first] + y * shading.specular[second] + z * shading.specular[third];
    const material = this.getSampleMaterial(first, second, third);
    const albedo = shading.palette[material];
    const isSkin = material === Material.Skin || material === Material.Face;
    const shade = isSkin && diffuse < 1 ? 1 - diffuse : 0;
    colorSum.x += encodeSrgb(albedo.r * (1 + SKIN_WARMTH.red * shade) * diffuse + specular);
    colorSum.y += encodeSrgb(albedo.g * diffuse + SPECULAR_TINT.green * specular);
    colorSum.z += encodeSrgb(
      albedo.b * (1 + SKIN_WARMTH.blue * shade) * diffuse + SPECULAR_TINT.blue * specular,
    );
  }
}
