import { Vector3 } from 'three';

import { createLoft, measureLoft } from './loft';
import { createCapsule, createEllipsoid, measureCapsule, measureEllipsoid } from './primitives';

describe('measureEllipsoid', () => {
  const ellipsoid = createEllipsoid({ center: [1, 0, 0], radii: [1, 2, 3] });

  it('is exact along an axis', () => {
    expect(measureEllipsoid(new Vector3(1, 2.5, 0), ellipsoid)).toBeCloseTo(0.5, 6);
  });

  it('is negative at the centre', () => {
    expect(measureEllipsoid(new Vector3(1, 0, 0), ellipsoid)).toBeLessThan(0);
  });
});

describe('measureCapsule', () => {
  const capsule = createCapsule({ start: [0, 0, 0], end: [0, 2, 0], radii: [0.2, 0.4] });

  it('interpolates the radius along the axis', () => {
    expect(measureCapsule(new Vector3(1, 1, 0), capsule)).toBeCloseTo(0.7, 6);
  });

  it('ends in a sphere', () => {
    expect(measureCapsule(new Vector3(0, 3, 0), capsule)).toBeCloseTo(0.6, 6);
  });
});

describe('measureLoft', () => {
  const sections = [
    { y: 0, radiusX: 0.2, radiusZ: 0.1 },
    { y: 1, radiusX: 0.4, radiusZ: 0.1 },
  ];
  const loft = createLoft({ lowCap: 0.1, highCap: 0.3, sections });

  it.each([
    ['side', 0.3, 0.5],
    ['low cap', 0, -0.1],
    ['high cap', 0, 1.3],
  ])('is 0 on the %s', (_name, x, y) => {
    expect(measureLoft(new Vector3(x, y, 0), loft)).toBeCloseTo(0, 4);
  });
});
