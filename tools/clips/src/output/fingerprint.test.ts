import { HIGH_PLANK, STANDING } from '../authoring';
import { createAppearance } from '../body/appearance';
import { buildClip } from '../testing/buildClip';
import { calculateFingerprint } from './fingerprint';

describe('calculateFingerprint', () => {
  const appearance = createAppearance('squat', 'legsGlutes');
  const original = calculateFingerprint(buildClip([STANDING]), appearance);

  it('changes with the pose', () => {
    expect(calculateFingerprint(buildClip([HIGH_PLANK]), appearance)).not.toBe(original);
  });

  it('changes with the appearance', () => {
    expect(
      calculateFingerprint(buildClip([STANDING]), createAppearance('squat', 'cardioHiit')),
    ).not.toBe(original);
  });

  it('ignores the order of fields', () => {
    const { legs, arms, position } = STANDING;

    expect(calculateFingerprint(buildClip([{ legs, arms, position }]), appearance)).toBe(original);
  });

  it('ignores validation settings', () => {
    const clip = buildClip([STANDING], { airborneIntervals: [{ start: 0, end: 1 }] });

    expect(calculateFingerprint(clip, appearance)).toBe(original);
  });
});
