import { type Matrix4, Vector3 } from 'three';

import { applyAffineMatrix, createMatrix, type Transform } from '../math/transform';
import type { HairStyle } from '../pose/types';
import type { Skeleton } from '../rig/skeleton';
import { measureNeckline, SHORTS_HEM_Y, SLEEVE_HEM_Y, WAIST_Y } from './clothing';
import { createHairShape } from './hair';
import { createHandShape } from './hand';
import { getHeadMaterial, measureHead, measureNeck } from './head';
import { measureForearm, measureShin, measureThigh, measureUpperArm } from './limbs';
import { Material } from './materials';
import type { Shape } from './primitives';
import { createShoe } from './shoe';
import { createSpineWarps, measureTorso, type SpineWarp, unbendPoint } from './torso';

export type PartKind =
  'torso' | 'neck' | 'head' | 'hair' | 'upper arm' | 'forearm' | 'hand' | 'thigh' | 'shin' | 'foot';
type Side = 'left' | 'right';

/** Indices into the result of `createParts`. A limb is three consecutive parts, root first. */
export const PART_INDEX = {
  torso: 0,
  neck: 1,
  head: 2,
  hair: 3,
  leftArm: 4,
  rightArm: 7,
  leftLeg: 10,
  rightLeg: 13,
};
export const PARTS_PER_LIMB = 3;

export interface Part {
  kind: PartKind;
  name: string;
  localToWorld: Matrix4;
  worldToLocal: Matrix4;
  shape: Shape;
  getMaterial: (localPoint: Vector3) => Material;
  /** Equal for parts whose local shapes agree to within a degree of curl. */
  shapeKey: string;
  /** Set on the torso, the only part that is not rigid. */
  warps: SpineWarp[] | undefined;
}

interface PartOptions
  extends Pick<Part, 'kind' | 'shape'>, Partial<Pick<Part, 'getMaterial' | 'warps'>> {
  transform: Transform;
  variant?: string;
}

function createPart(options: PartOptions, side?: Side): Part {
  const {
    kind,
    shape,
    transform,
    warps,
    variant = '',
    getMaterial = (): Material => Material.Skin,
  } = options;
  const localToWorld = createMatrix(transform).scale(new Vector3(side === 'right' ? -1 : 1, 1, 1));
  const worldToLocal = localToWorld.clone().invert();
  const name = side ? `${side} ${kind}` : kind;
  return {
    kind,
    name,
    localToWorld,
    worldToLocal,
    shape,
    getMaterial,
    shapeKey: kind + variant,
    warps,
  };
}

function getTorsoMaterial(point: Vector3): Material {
  if (point.y < WAIST_Y) {
    return Material.Shorts;
  }
  return measureNeckline(point) > 0 ? Material.Top : Material.Skin;
}

function createArmParts({ limbs }: Skeleton, side: Side): Part[] {
  const { upper, lower, end, curl } = limbs[`${side}Arm`];
  const parts: PartOptions[] = [
    {
      kind: 'upper arm',
      transform: upper,
      shape: measureUpperArm,
      getMaterial: ({ y }) => (y > SLEEVE_HEM_Y ? Material.Top : Material.Skin),
    },
    { kind: 'forearm', transform: lower, shape: measureForearm },
    { kind: 'hand', transform: end, shape: createHandShape(curl), variant: curl.toFixed(0) },
  ];
  return parts.map(part => createPart(part, side));
}

function createLegParts({ limbs }: Skeleton, side: Side): Part[] {
  const { upper, lower, end, curl } = limbs[`${side}Leg`];
  const { shape, isSole } = createShoe(curl);
  const parts: PartOptions[] = [
    {
      kind: 'thigh',
      transform: upper,
      shape: measureThigh,
      getMaterial: ({ y }) => (y > SHORTS_HEM_Y ? Material.Shorts : Material.Skin),
    },
    { kind: 'shin', transform: lower, shape: measureShin },
    {
      kind: 'foot',
      transform: end,
      shape,
      variant: curl.toFixed(0),
      getMaterial: point => (isSole(point) ? Material.Sole : Material.Shoe),
    },
  ];
  return parts.map(part => createPart(part, side));
}

export function createParts(skeleton: Skeleton, hairStyle: HairStyle): Part[] {
  const { pelvis, neck, head, spineRotations } = skeleton.trunk;
  const warps = createSpineWarps(spineRotations);
  return [
    createPart({
      kind: 'torso',
      transform: pelvis,
      shape: measureTorso,
      getMaterial: getTorsoMaterial,
      warps,
    }),
    createPart({ kind: 'neck', transform: neck, shape: measureNeck }),
    createPart({ kind: 'head', transform: head, shape: measureHead, getMaterial: getHeadMaterial }),
    createPart({
      kind: 'hair',
      transform: head,
      shape: createHairShape(hairStyle),
      variant: hairStyle,
      getMaterial: () => Material.Hair,
    }),
    ...createArmParts(skeleton, 'left'),
    ...createArmParts(skeleton, 'right'),
    ...createLegParts(skeleton, 'left'),
    ...createLegParts(skeleton, 'right'),
  ];
}

const localPoint = new Vector3();

/** Converts a world point to the part's local space. The next call overwrites the result. */
export function getLocalPoint(part: Part, point: Vector3): Vector3 {
  applyAffineMatrix(part.worldToLocal, point, localPoint);
  if (part.warps) {
    unbendPoint(localPoint, part.warps);
  }
  return localPoint;
}

/** Signed distance from a world point to one part. */
export function measurePart(part: Part, point: Vector3): number {
  return part.shape(getLocalPoint(part, point));
}
