import { Box3, Triangle, Vector3 } from 'three';

import { extractSmoothMesh } from './smoothMesh';

const RADIUS = 0.1;

function meshSpheres(centers: Vector3[]) {
  const field = {
    bounds: new Box3().setFromPoints(centers).expandByScalar(2 * RADIUS),
    interiorPoints: centers,
    selectParts: () => 1,
    measureDistance: (point: Vector3) =>
      Math.min(...centers.map(center => point.distanceTo(center))) - RADIUS,
  };
  const { positions, normals, triangles, partMasks } = extractSmoothMesh(field, 0.012);
  const readVectors = (values: Float32Array) =>
    Array.from(partMasks, (_, vertex) => new Vector3().fromArray(values, 3 * vertex));
  const points = readVectors(positions);
  let signedVolume = 0;
  for (let offset = 0; offset < triangles.length; offset += 3) {
    const { a, b, c } = new Triangle().setFromPointsAndIndices(
      points,
      triangles[offset],
      triangles[offset + 1],
      triangles[offset + 2],
    );
    signedVolume += a.dot(b.cross(c)) / 6;
  }
  return {
    points,
    normals: readVectors(normals),
    sphereVolumes: signedVolume / ((4 / 3) * Math.PI * RADIUS ** 3),
  };
}

describe('extractSmoothMesh', () => {
  it('puts every vertex on the surface', () => {
    const errors = meshSpheres([new Vector3()]).points.map(point =>
      Math.abs(point.length() - RADIUS),
    );

    expect(Math.max(...errors)).toBeLessThan(1e-4);
  });

  it('points every normal outward', () => {
    const { points, normals } = meshSpheres([new Vector3()]);

    expect(Math.max(...normals.map((normal, index) => normal.angleTo(points[index])))).toBeLessThan(
      0.01,
    );
  });

  it('encloses the volume with counter-clockwise triangles', () => {
    expect(meshSpheres([new Vector3(0.3, 0.5, -0.2)]).sphereVolumes).toBeCloseTo(1, 1);
  });

  it('meshes disconnected components', () => {
    expect(meshSpheres([new Vector3(), new Vector3(0.5, 0, 0)]).sphereVolumes).toBeCloseTo(2, 1);
  });
});
