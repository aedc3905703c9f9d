import { Vector3 } from 'three';

import { clamp, lerp, smoothstep } from '../math/scalar';
import type { DistanceField } from '../mesh/distanceField';
import type { SmoothMesh } from '../mesh/smoothMesh';
import type { Lights, LightSample } from './lights';
import type { ShadowMap } from './shadowMap';

const SHADOW_NORMAL_OFFSET = 0.012;
const AMBIENT_OCCLUSION = { probeDistance: 0.016, openDistance: 0.015, minVisibility: 0.45 };
const DIFFUSE = { key: 0.58, sky: 0.46, bounce: 0.15, fill: 0.14, ambient: 0.05 };
/** Light that bounces off the floor is weaker near it, where the figure shades the floor. */
const BOUNCE = { floorFraction: 0.35, fullHeight: 0.35 };
const SPECULAR = { key: 0.04, exponent: 12, fresnel: 0.05, rim: 0.14 };

/** Linear light at each mesh vertex. */
export interface VertexShading {
  diffuse: Float32Array;
  specular: Float32Array;
}

/** Accumulates the light that reaches the visible vertices of a mesh. */
export class VertexLighting {
  private readonly irradiance: Record<LightSample['source'], Float32Array>;

  constructor(
    private readonly mesh: SmoothMesh,
    private readonly visibleVertices: Int32Array,
  ) {
    const vertexCount = mesh.partMasks.length;
    this.irradiance = { key: new Float32Array(vertexCount), sky: new Float32Array(vertexCount) };
  }

  addLight({ source, direction, weight }: LightSample, shadowMap: ShadowMap): void {
    const { positions, normals } = this.mesh;
    const irradiance = this.irradiance[source];
    const point = new Vector3();
    const normal = new Vector3();
    for (const vertex of this.visibleVertices) {
      const cosine = normal.fromArray(normals, 3 * vertex).dot(direction);
      if (cosine <= 0) {
        continue;
      }
      point.fromArray(positions, 3 * vertex).addScaledVector(normal, SHADOW_NORMAL_OFFSET);
      irradiance[vertex] += weight * cosine * (1 - shadowMap.measureOcclusion(point));
    }
  }

  shadeVertices(field: DistanceField, lights: Lights): VertexShading {
    const { positions, normals, partMasks } = this.mesh;
    const diffuse = new Float32Array(partMasks.length);
    const specular = new Float32Array(partMasks.length);
    const probe = new Vector3();
    const normal = new Vector3();
    for (const vertex of this.visibleVertices) {
      const key = this.irradiance.key[vertex];
      const sky = this.irradiance.sky[vertex];
      normal.fromArray(normals, 3 * vertex);
      probe
        .fromArray(positions, 3 * vertex)
        .addScaledVector(normal, AMBIENT_OCCLUSION.probeDistance);
      const openness =
        field.measureDistance(probe, partMasks[vertex]) / AMBIENT_OCCLUSION.openDistance;
      const visibility = lerp(AMBIENT_OCCLUSION.minVisibility, 1, clamp(openness, 0, 1));
      const bounce =
        (1 - normal.y) * lerp(BOUNCE.floorFraction, 1, smoothstep(0, BOUNCE.fullHeight, probe.y));
      const fill = Math.max(0, normal.dot(lights.fill));
      const indirect =
        DIFFUSE.sky * sky + DIFFUSE.bounce * bounce + DIFFUSE.fill * fill + DIFFUSE.ambient;
      diffuse[vertex] = DIFFUSE.key * key + visibility * indirect;

      const highlight = Math.max(0, normal.dot(lights.half)) ** SPECULAR.exponent;
      const grazing = (1 - Math.abs(normal.dot(lights.view))) ** 2;
      const rim = Math.max(0, normal.dot(lights.rim));
      specular[vertex] =
        SPECULAR.key * highlight * key + grazing * sky * (SPECULAR.fresnel + SPECULAR.rim * rim);
    }
    return { diffuse, specular };
  }
}
