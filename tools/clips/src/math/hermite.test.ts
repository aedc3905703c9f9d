import { interpolateMonotone } from './hermite';

const KNOTS = [0, 1, 3, 4];

describe('interpolateMonotone', () => {
  it.each([
    [1, 2],
    [3, 7],
  ])('passes through the key at %d', (position, expected) => {
    expect(interpolateMonotone(KNOTS, [0, 2, 7, 3], position)).toBeCloseTo(expected, 9);
  });

  it('reproduces a straight line', () => {
    expect(interpolateMonotone(KNOTS, [0, 2, 6, 8], 1.4)).toBeCloseTo(2.8, 9);
  });

  it('holds equal values exactly', () => {
    expect(interpolateMonotone(KNOTS, [-5, 0.1, 0.1, 9], 1.7)).toBe(0.1);
  });

  it('does not overshoot between steep neighbours', () => {
    const values = [1, 1.2, 1.6, 2.4, 2.8, 3].map(position =>
      interpolateMonotone(KNOTS, [-100, 0, 1, 100], position),
    );

    expect(values).toEqual(values.toSorted((first, second) => first - second));
  });

  it('has slope 0 at an extremum', () => {
    expect(interpolateMonotone(KNOTS, [5, 0, 1, 2], 1.001)).toBeCloseTo(0, 5);
  });
});
