import { Vector3 } from 'three';

import { ALL_PARTS_MASK, type DistanceField } from './distanceField';

const BLOCK_SHIFT = 2;
const BLOCK_SIZE = 1 << BLOCK_SHIFT;
const BLOCK_MASK = BLOCK_SIZE - 1;
const NODES_PER_BLOCK = BLOCK_SIZE ** 3;
const INITIAL_BLOCK_CAPACITY = 256;
export const NO_VERTEX = -1;

/**
 * Lazily sampled, world-aligned grid over a distance field. Nodes are stored in blocks that are
 * allocated on first use and that share one part mask.
 */
export class SparseGrid {
  /** World position of node (0, 0, 0). */
  readonly origin: Vector3;
  /** Mesh vertex of the cell whose lowest corner is the node. */
  vertexIndices = new Int32Array(INITIAL_BLOCK_CAPACITY * NODES_PER_BLOCK).fill(NO_VERTEX);
  private distances = new Float32Array(INITIAL_BLOCK_CAPACITY * NODES_PER_BLOCK).fill(NaN);
  private readonly partMasks: number[] = [];
  private readonly blockSlots: Int32Array;
  private readonly blockCountX: number;
  private readonly blockCountY: number;
  private readonly point = new Vector3();

  constructor(
    private readonly field: DistanceField,
    readonly cellSize: number,
  ) {
    const blockLength = cellSize * BLOCK_SIZE;
    this.origin = field.bounds.min
      .clone()
      .divideScalar(blockLength)
      .floor()
      .multiplyScalar(blockLength);
    const counts = field.bounds.max.clone().sub(this.origin).divideScalar(blockLength).ceil();
    this.blockCountX = counts.x | 0;
    this.blockCountY = counts.y | 0;
    this.blockSlots = new Int32Array(counts.x * counts.y * counts.z).fill(-1);
  }

  getNodeIndex(x: number, y: number, z: number): number {
    const block =
      (x >> BLOCK_SHIFT) +
      this.blockCountX * ((y >> BLOCK_SHIFT) + this.blockCountY * (z >> BLOCK_SHIFT));
    if (this.blockSlots[block] < 0) {
      this.blockSlots[block] = this.allocateBlock(x, y, z);
    }
    const offset =
      (x & BLOCK_MASK) + BLOCK_SIZE * ((y & BLOCK_MASK) + BLOCK_SIZE * (z & BLOCK_MASK));
    return this.blockSlots[block] * NODES_PER_BLOCK + offset;
  }

  getPartMask(nodeIndex: number): number {
    return this.partMasks[nodeIndex >> (3 * BLOCK_SHIFT)];
  }

  /** Writes the distances at the corners of a cell. Bits 0, 1 and 2 of an index add 1 to x, y and z. */
  readCorners(cellX: number, cellY: number, cellZ: number, corners: Float32Array): void {
    for (let corner = 0; corner < 8; corner++) {
      const x = cellX + (corner & 1);
      const y = cellY + ((corner >> 1) & 1);
      const z = cellZ + (corner >> 2);
      const nodeIndex = this.getNodeIndex(x, y, z);
      if (Number.isNaN(this.distances[nodeIndex])) {
        this.point.set(x, y, z).multiplyScalar(this.cellSize).add(this.origin);
        this.distances[nodeIndex] = this.field.measureDistance(
          this.point,
          this.getPartMask(nodeIndex),
        );
      }
      corners[corner] = this.distances[nodeIndex];
    }
  }

  private allocateBlock(x: number, y: number, z: number): number {
    if (this.partMasks.length * NODES_PER_BLOCK === this.distances.length) {
      this.doubleCapacity();
    }
    const center = this.point
      .set(x & ~BLOCK_MASK, y & ~BLOCK_MASK, z & ~BLOCK_MASK)
      .addScalar(BLOCK_SIZE / 2)
      .multiplyScalar(this.cellSize)
      .add(this.origin);
    const halfDiagonal = (Math.sqrt(3) * BLOCK_SIZE * this.cellSize) / 2;
    return this.partMasks.push(this.field.selectParts(center, halfDiagonal, ALL_PARTS_MASK)) - 1;
  }

  private doubleCapacity(): void {
    const { distances, vertexIndices } = this;
    this.distances = new Float32Array(2 * distances.length).fill(NaN, distances.length);
    this.distances.set(distances);
    this.vertexIndices = new Int32Array(2 * distances.length).fill(NO_VERTEX, distances.length);
    this.vertexIndices.set(vertexIndices);
  }
}
