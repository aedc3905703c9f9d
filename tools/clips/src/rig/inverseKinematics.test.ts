import { Vector3 } from 'three';

import { transformPoint } from '../math/transform';
import { LIMBS } from './dimensions';
import { calculateTipDistance, solveTwoBones } from './inverseKinematics';

const { leftLeg } = LIMBS;

function solveLeg(distance: number) {
  const goal = { axis: new Vector3(0, -1, 0), pole: new Vector3(0, 0, 1), distance };
  return solveTwoBones(new Vector3(), goal, leftLeg);
}

describe('solveTwoBones', () => {
  it.each([0, 0.3, 0.8, 2])('keeps the bone lengths at distance %d', distance => {
    const { lower, tip } = solveLeg(distance);

    expect(lower.position.length()).toBeCloseTo(leftLeg.upperLength, 6);
    expect(lower.position.distanceTo(tip)).toBeCloseTo(leftLeg.lowerLength, 6);
  });

  it('points the lower bone at the goal', () => {
    const tip = transformPoint(solveLeg(0.5).lower, { y: -leftLeg.lowerLength });

    expect(tip.distanceTo(new Vector3(0, -0.5, 0))).toBeCloseTo(0, 6);
  });

  it('bends the joint toward the pole', () => {
    expect(solveLeg(0.5).lower.position.z).toBeGreaterThan(0.3);
  });

  it('reports the distance to an unreachable goal', () => {
    expect(solveLeg(0.93).reachError).toBeCloseTo(0.1, 4);
  });

  it('inverts calculateTipDistance', () => {
    expect(solveLeg(calculateTipDistance(leftLeg, 70)).bend).toBeCloseTo(70, 6);
  });
});
