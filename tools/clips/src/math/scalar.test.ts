import { smoothMax, smoothMin, smoothstep } from './scalar';

describe('smoothstep', () => {
  it.each([
    [0, 0],
    [1.5, 0.15625],
    [2, 0.5],
    [9, 1],
  ])('maps %d in the range 1 to 3 to %d', (value, expected) => {
    expect(smoothstep(1, 3, value)).toBeCloseTo(expected, 9);
  });

  it('descends when start is greater than end', () => {
    expect(smoothstep(3, 1, 1)).toBe(1);
  });
});

describe('smoothMin', () => {
  it('equals the minimum when the operands differ by more than radius', () => {
    expect(smoothMin(1, 3, 1)).toBe(1);
  });

  it('subtracts a quarter of radius from equal operands', () => {
    expect(smoothMin(1, 1, 0.4)).toBeCloseTo(0.9);
  });

  it('accepts a radius of 0', () => {
    expect(smoothMin(1, 1, 0)).toBe(1);
  });
});

describe('smoothMax', () => {
  it('adds a quarter of radius to equal operands', () => {
    expect(smoothMax(1, 1, 0.4)).toBeCloseTo(1.1);
  });
});
