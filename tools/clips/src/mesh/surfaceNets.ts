// Naive surface nets. A flood fill along the surface visits only the cells that it crosses.
import { Vector3 } from 'three';

import type { DistanceField } from './distanceField';
import { NO_VERTEX, SparseGrid } from './sparseGrid';

export interface Mesh {
  /** x, y and z of each vertex. */
  positions: Float32Array;
  /** Three vertex indices per triangle, counter-clockwise from outside. */
  triangles: Int32Array;
  /** The parts that can affect the surface near each vertex. */
  partMasks: Uint16Array;
}

const MAX_VERTEX_COUNT = 200_000;
/** Each face of a cell: the bit set of its corners, and the step to the cell behind it. */
const CELL_FACES = [
  { corners: 0b01010101, stepX: -1, stepY: 0, stepZ: 0 },
  { corners: 0b10101010, stepX: 1, stepY: 0, stepZ: 0 },
  { corners: 0b00110011, stepX: 0, stepY: -1, stepZ: 0 },
  { corners: 0b11001100, stepX: 0, stepY: 1, stepZ: 0 },
  { corners: 0b00001111, stepX: 0, stepY: 0, stepZ: -1 },
  { corners: 0b11110000, stepX: 0, stepY: 0, stepZ: 1 },
];
const ALL_CORNERS = 0b11111111;

// Work buffers, reused by every call. `cells` is also the queue of the flood fill.
const cells = new Int32Array(3 * MAX_VERTEX_COUNT);
const cellSigns = new Uint8Array(MAX_VERTEX_COUNT);
const positions = new Float32Array(3 * MAX_VERTEX_COUNT);
const partMasks = new Uint16Array(MAX_VERTEX_COUNT);
const triangles = new Int32Array(18 * MAX_VERTEX_COUNT);
const corners = new Float32Array(8);
const vertexPosition = new Vector3();

/** Loads `corners` and returns the bit set of those that are inside the surface. */
function readSigns(grid: SparseGrid, x: number, y: number, z: number): number {
  grid.readCorners(x, y, z, corners);
  let signs = 0;
  for (let corner = 0; corner < 8; corner++) {
    if (corners[corner] < 0) {
      signs |= 1 << corner;
    }
  }
  return signs;
}

/** Mean of the points where the surface crosses the edges of the loaded cell, in cell units. */
function averageCrossings(signs: number): Vector3 {
  let crossingCount = 0;
  vertexPosition.set(0, 0, 0);
  for (let start = 0; start < 7; start++) {
    for (let axisBit = 1; axisBit <= 4; axisBit <<= 1) {
      const end = start | axisBit;
      if ((((signs >> start) ^ (signs >> end)) & 1) === 0) {
        continue;
      }
      const fraction = corners[start] / (corners[start] - corners[end]);
      vertexPosition.x += axisBit === 1 ? fraction : start & 1;
      vertexPosition.y += axisBit === 2 ? fraction : (start >> 1) & 1;
      vertexPosition.z += axisBit === 4 ? fraction : start >> 2;
      crossingCount++;
    }
  }
  return vertexPosition.divideScalar(crossingCount);
}

/** Queues a cell unless it has a vertex, and returns the new vertex count. */
function enqueueCell(
  grid: SparseGrid,
  x: number,
  y: number,
  z: number,
  vertexCount: number,
): number {
  const nodeIndex = grid.getNodeIndex(x, y, z);
  if (grid.vertexIndices[nodeIndex] !== NO_VERTEX) {
    return vertexCount;
  }
  if (vertexCount === MAX_VERTEX_COUNT) {
    throw new RangeError(`mesh exceeds ${MAX_VERTEX_COUNT} vertices at cellSize ${grid.cellSize}`);
  }
  grid.vertexIndices[nodeIndex] = vertexCount;
  partMasks[vertexCount] = grid.getPartMask(nodeIndex);
  cells[3 * vertexCount] = x;
  cells[3 * vertexCount + 1] = y;
  cells[3 * vertexCount + 2] = z;
  return vertexCount + 1;
}

/** Creates one vertex in every surface cell and returns their count. */
function createVertices(grid: SparseGrid, interiorPoints: Vector3[]): number {
  let vertexCount = 0;
  for (const point of interiorPoints) {
    const [x, startY, z] = Int32Array.from(
      point.clone().sub(grid.origin).divideScalar(grid.cellSize),
    );
    let y = startY;
    while (readSigns(grid, x, y, z) === ALL_CORNERS) {
      y++;
    }
    if (readSigns(grid, x, y, z) !== 0) {
      vertexCount = enqueueCell(grid, x, y, z, vertexCount);
    }
  }
  const { origin, cellSize } = grid;
  for (let vertex = 0; vertex < vertexCount; vertex++) {
    const x = cells[3 * vertex];
    const y = cells[3 * vertex + 1];
    const z = cells[3 * vertex + 2];
    const signs = readSigns(grid, x, y, z);
    const offset = averageCrossings(signs);
    cellSigns[vertex] = signs;
    positions[3 * vertex] = origin.x + (x + offset.x) * cellSize;
    positions[3 * vertex + 1] = origin.y + (y + offset.y) * cellSize;
    positions[3 * vertex + 2] = origin.z + (z + offset.z) * cellSize;
    for (const face of CELL_FACES) {
      const faceSigns = signs & face.corners;
      if (faceSigns === 0 || faceSigns === face.corners) {
        continue;
      }
      vertexCount = enqueueCell(grid, x + face.stepX, y + face.stepY, z + face.stepZ, vertexCount);
    }
  }
  return vertexCount;
}

/** The vertex of the cell that is one step lower than `vertex` along each axis in `axisBits`. */
function getLowerNeighbor(grid: SparseGrid, vertex: number, axisBits: number): number {
  const x = cells[3 * vertex] - (axisBits & 1);
  const y = cells[3 * vertex + 1] - ((axisBits >> 1) & 1);
  const z = cells[3 * vertex + 2] - (axisBits >> 2);
  return grid.vertexIndices[grid.getNodeIndex(x, y, z)];
}

/** Joins the four cells around every crossed edge and returns the count of indices written. */
function createTriangles(grid: SparseGrid, vertexCount: number): number {
  let indexCount = 0;
  for (let vertex = 0; vertex < vertexCount; vertex++) {
    const originSign = cellSigns[vertex] & 1;
    for (let axis = 0; axis < 3; axis++) {
      if (((cellSigns[vertex] >> (1 << axis)) & 1) === originSign) {
        continue;
      }
      const firstBit = 1 << ((axis + 2 - originSign) % 3);
      const secondBit = 1 << ((axis + 1 + originSign) % 3);
      const diagonal = getLowerNeighbor(grid, vertex, firstBit | secondBit);
      triangles[indexCount++] = vertex;
      triangles[indexCount++] = getLowerNeighbor(grid, vertex, firstBit);
      triangles[indexCount++] = diagonal;
      triangles[indexCount++] = vertex;
      triangles[indexCount++] = diagonal;
      triangles[indexCount++] = getLowerNeighbor(grid, vertex, secondBit);
    }
  }
  return indexCount;
}

export function extractMesh(field: DistanceField, cellSize: number): Mesh {
  const grid = new SparseGrid(field, cellSize);
  const vertexCount = createVertices(grid, field.interiorPoints);
  return {
    positions: positions.slice(0, 3 * vertexCount),
    triangles: triangles.slice(0, createTriangles(grid, vertexCount)),
    partMasks: partMasks.slice(0, vertexCount),
  };
}
