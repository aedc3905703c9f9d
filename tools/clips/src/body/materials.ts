import { Color } from 'three';

import type { Appearance } from './appearance';

/** Indices into a palette. `Face` is skin near features that are smaller than a mesh cell. */
export const Material = {
  Top: 0,
  Shorts: 1,
  Skin: 2,
  Hair: 3,
  Shoe: 4,
  Sole: 5,
  Face: 6,
  Eye: 7,
  FaceLine: 8,
} as const;
export type Material = (typeof Material)[keyof typeof Material];

const CHARCOAL = '#26241F';
const SHOE_COLOR = '#FAF8F4';
const EYE_COLOR = '#211813';

/** Linear-light albedo of each material. */
export function createPalette({
  topColor,
  skinTone,
  hairColor,
}: Appearance): Record<Material, Color> {
  return {
    [Material.Top]: new Color(topColor),
    [Material.Shorts]: new Color(CHARCOAL),
    [Material.Skin]: new Color(skinTone.color),
    [Material.Hair]: new Color(hairColor),
    [Material.Shoe]: new Color(SHOE_COLOR),
    [Material.Sole]: new Color(CHARCOAL),
    [Material.Face]: new Color(skinTone.color),
    [Material.Eye]: new Color(EYE_COLOR),
    [Material.FaceLine]: new Color(skinTone.lineColor),
  };
}
