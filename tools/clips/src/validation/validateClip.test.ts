import { ARMS_OVERHEAD, HIGH_PLANK, plantFoot, STANDING, translatePose } from '../authoring';
import type { CheckName, Clip } from '../pose/types';
import { buildClip } from '../testing/buildClip';
import { formatViolation } from './checks';
import { validateClip } from './validateClip';

const SOFT_KNEES = { ...STANDING, position: { y: 0.87 } };
const FLOATING = translatePose(STANDING, { y: 0.05 });

const SEEDED_FAULTS: Record<CheckName, Clip> = {
  floorPenetration: buildClip([translatePose(STANDING, { y: -0.02 })]),
  wallPenetration: buildClip([STANDING], { wall: { side: 'behind', distance: 0.09 } }),
  reach: buildClip([{ ...STANDING, leftArm: { target: { x: 0.2, y: 1.3, z: 0.7 } } }]),
  constraintError: buildClip([
    { ...STANDING, constraints: { knee: 60, pelvisY: 0.9, pelvisZ: 0 } },
  ]),
  selfIntersection: buildClip([{ ...STANDING, leftArm: { abduction: -10 } }]),
  hover: buildClip([FLOATING]),
  sliding: buildClip([SOFT_KNEES, { ...SOFT_KNEES, leftLeg: plantFoot({ x: 0.115, z: 0.25 }) }]),
  boneRotation: buildClip([], {
    duration: 1,
    keyframes: [
      { time: 0, pose: STANDING },
      { time: 0.1, pose: { ...STANDING, arms: ARMS_OVERHEAD } },
    ],
  }),
  elbowBend: buildClip([{ ...STANDING, leftArm: { abduction: 80, bend: 153 } }]),
  kneeBend: buildClip([{ ...STANDING, leftLeg: { bend: 153 } }]),
  wristBend: buildClip([{ ...STANDING, leftArm: { flexion: 90, rotation: { pitch: -110 } } }]),
  dorsiflexion: buildClip([{ ...STANDING, leftLeg: { flexion: 45, rotation: { pitch: -50 } } }]),
};

function listFailedChecks(clip: Clip, keyPosesOnly = false) {
  const violations = validateClip(clip, { hairStyle: 'short', keyPosesOnly });
  return [...new Set(violations.map(({ check }) => check))];
}

describe('validateClip', () => {
  it('accepts a push-up', () => {
    const bottom = { ...HIGH_PLANK, constraints: { ...HIGH_PLANK.constraints, elbow: 110 } };

    expect(listFailedChecks(buildClip([HIGH_PLANK, bottom]))).toEqual([]);
  });

  it.each(Object.entries(SEEDED_FAULTS))('reports only %s for its seeded fault', (check, clip) => {
    expect(listFailedChecks(clip)).toEqual([check]);
  });

  it('reports a jump at the loop seam', () => {
    const keyframes = [
      { time: 0, pose: STANDING },
      { time: 0.99, pose: { ...STANDING, arms: ARMS_OVERHEAD } },
    ];

    expect(listFailedChecks(buildClip([], { duration: 1, keyframes }))).toEqual(['boneRotation']);
  });

  it('allows hover in each airborne interval', () => {
    const airborneIntervals = [
      { start: 0, end: 2 },
      { start: 2, end: 4 },
    ];
    const clip = buildClip([STANDING, FLOATING, STANDING, FLOATING], { airborneIntervals });

    expect(listFailedChecks(clip, true)).toEqual([]);
  });

  it('reports a faulty key pose when keyPosesOnly is set', () => {
    expect(listFailedChecks(buildClip([STANDING, FLOATING]), true)).toEqual(['hover']);
  });

  it('applies a widened limit', () => {
    const limits = { kneeBend: { limit: 160, reason: 'The heel is pulled to the glute.' } };

    expect(listFailedChecks({ ...SEEDED_FAULTS.kneeBend, limits })).toEqual([]);
  });

  it('names the check, time, part, value and limit of a violation', () => {
    const [violation] = validateClip(SEEDED_FAULTS.kneeBend, { hairStyle: 'short' });

    expect(formatViolation(violation)).toBe('kneeBend at 0.00 s: leftLeg 153.0 deg, limit 150 deg');
  });
});
