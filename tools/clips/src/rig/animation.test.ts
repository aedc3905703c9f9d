import {
  HIGH_PLANK,
  mirrorPose,
  plantFoot,
  type Pose,
  QUADRUPED,
  SIDE_PLANK,
  STANDING,
  SUPINE,
  translatePose,
} from '../authoring';
import { transformPoint } from '../math/transform';
import { buildClip } from '../testing/buildClip';
import { createSnapshot } from '../validation/snapshot';
import { createAnimation } from './animation';
import { BALL_OFFSET } from './dimensions';
import { areSkeletonsEqual } from './skeleton';

const LOW_PLANK = { ...HIGH_PLANK, constraints: { ...HIGH_PLANK.constraints, elbow: 120 } };

function animatePoses(...poses: Pose[]) {
  return createAnimation(buildClip(poses));
}

describe('root solver', () => {
  it('meets the elbow constraint of a key', () => {
    expect(animatePoses(LOW_PLANK)(0).limbs.leftArm.bend).toBeCloseTo(120, 1);
  });

  it('keeps a constraint between two keys that share it', () => {
    expect(animatePoses(HIGH_PLANK, LOW_PLANK)(0.4).limbs.leftLeg.bend).toBeCloseTo(4, 0);
  });

  it('moves the pelvis so that a knee reaches its jointTarget', () => {
    const { limbs } = animatePoses({ ...QUADRUPED, position: { y: 0.6 } })(0);

    expect(limbs.leftLeg.lower.position.y).toBeCloseTo(0.05, 3);
  });

  it('rests the torso on the floor when torsoClearance is 0', () => {
    const pose = { ...SUPINE, position: { y: 0.2 }, constraints: { torsoClearance: 0 } };

    const [torsoClearance] = createSnapshot(animatePoses(pose)(0), 'short').supports[0].clearances;

    expect(torsoClearance).toBeCloseTo(0, 4);
  });
});

describe('interpolation', () => {
  it('is continuous at the loop seam', () => {
    const animation = animatePoses(HIGH_PLANK, LOW_PLANK);

    expect(areSkeletonsEqual(animation(1.9999), animation(0))).toBe(true);
  });

  it('is continuous at a key where a limb changes from a target to joint angles', () => {
    const animation = animatePoses(STANDING, { ...STANDING, leftLeg: { flexion: 90, bend: 90 } });

    expect(areSkeletonsEqual(animation(0.9999), animation(1))).toBe(true);
  });

  it('keeps the ball of the foot fixed while the heel lifts', () => {
    const raised = { position: { y: 0.95 }, legs: plantFoot({ x: 0.115, z: 0.115, heelLift: 35 }) };

    const { end } = animatePoses(STANDING, raised)(0.5).limbs.leftLeg;

    expect(
      transformPoint(end, BALL_OFFSET).distanceTo({ x: 0.115, y: 0.025, z: 0.115 }),
    ).toBeCloseTo(0, 4);
  });

  it('continues an arm circle from 270 to 0 degrees behind the body', () => {
    const poses = [0, 90, 180, 270].map(flexion => ({ ...STANDING, arms: { flexion } }));

    const { upper, tip } = animatePoses(...poses)(3.5).limbs.leftArm;

    expect(tip.z - upper.position.z).toBeCloseTo(-0.54 * Math.SQRT1_2, 3);
  });
});

describe('pose transforms', () => {
  it('mirrorPose reflects the limbs in the plane x = 0', () => {
    const { x, y, z } = animatePoses(SIDE_PLANK)(0).limbs.leftArm.tip;

    const mirrored = animatePoses(mirrorPose(SIDE_PLANK))(0).limbs.rightArm.tip;

    expect(mirrored.distanceTo({ x: -x, y, z })).toBeCloseTo(0, 3);
  });

  it('translatePose moves a right limb along world x', () => {
    const original = animatePoses(STANDING)(0).limbs.rightLeg.tip;

    const moved = animatePoses(translatePose(STANDING, { x: 0.4 }))(0).limbs.rightLeg.tip;

    expect(moved.x - original.x).toBeCloseTo(0.4, 6);
  });
});
