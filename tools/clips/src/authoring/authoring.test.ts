import { PART_INDEX } from '../body/parts';
import type { HairStyle, Pose, Wall } from '../pose/types';
import { createAnimation } from '../rig/animation';
import { buildClip } from '../testing/buildClip';
import { createSnapshot } from '../validation/snapshot';
import { validateClip } from '../validation/validateClip';
import * as basePoses from './basePoses';
import { plantFootOnWall, plantHandOnWall, plantHeel, plantKnee } from './contacts';
import * as handPlacements from './handPlacements';
import { orientHand } from './orientation';

const { QUADRUPED, STANDING, SUPINE } = basePoses;
const HAIR_STYLES: HairStyle[] = ['short', 'bun', 'bob'];

function validatePose(pose: Pose) {
  return HAIR_STYLES.flatMap(hairStyle =>
    validateClip(buildClip([pose]), { hairStyle, keyPosesOnly: true }),
  );
}

function measureWallClearances(pose: Pose, wall: Wall) {
  const skeleton = createAnimation(buildClip([pose]))(0);
  return createSnapshot(skeleton, 'short', wall).supports[1].clearances;
}

it.each(Object.entries(basePoses))('base pose %s is valid with every hair style', (_name, pose) => {
  expect(validatePose(pose)).toEqual([]);
});

it.each(Object.entries(handPlacements))('hand placement %s is valid', (_name, placement) => {
  const arms = 'leftArm' in placement ? placement : { arms: placement };

  expect(validatePose({ ...STANDING, ...arms })).toEqual([]);
});

it.each([15, 30, 45])('plantHeel stays on the floor at toeLift %d', toeLift => {
  const legs = plantHeel({ x: 0.115, z: 0.25, toeLift });

  expect(validatePose({ ...STANDING, position: { y: 0.87 }, legs })).toEqual([]);
});

it('plantKnee is valid with tucked toes', () => {
  const legs = plantKnee({ x: 0.095, z: 0, toes: 'tucked' });

  expect(validatePose({ ...QUADRUPED, legs })).toEqual([]);
});

it('plantHandOnWall touches a wall on the right with the right hand', () => {
  const wall: Wall = { side: 'right', distance: 0.6 };
  const pose = { ...STANDING, rightArm: plantHandOnWall(wall, { y: 1.3 }) };
  const handIndex = PART_INDEX.rightArm + 2;

  expect(measureWallClearances(pose, wall)[handIndex]).toBeCloseTo(0, 2);
});

it('plantFootOnWall touches the wall with the foot', () => {
  const wall: Wall = { side: 'front', distance: 0.5 };
  const pose = { ...SUPINE, legs: plantFootOnWall(wall, { x: 0.11, y: 0.66 }) };
  const footIndex = PART_INDEX.leftLeg + 2;

  expect(measureWallClearances(pose, wall)[footIndex]).toBeCloseTo(0, 2);
});

it('orientHand rejects parallel directions', () => {
  expect(() => orientHand({ fingers: { y: 1 }, palm: { y: -2 } })).toThrow('must not be parallel');
});
