import { createHash } from 'node:crypto';

import type { Category } from '@pipstep/catalog';

import type { HairStyle } from '../pose/types';

export interface Appearance {
  topColor: string;
  /** `lineColor` draws the brows and the smile. */
  skinTone: { color: string; lineColor: string };
  hairColor: string;
  hairStyle: HairStyle;
}

/** The category fill colours of the app's theme. */
const TOP_COLORS: Record<Category, string> = {
  fullBodyCore: '#E2542C',
  legsGlutes: '#B5841F',
  cardioHiit: '#C9507A',
  mobilityYoga: '#6A8F55',
};

const HAIR = {
  black: '#25201D',
  brown: '#4A372C',
  auburn: '#7E4127',
  blond: '#B8935A',
  grey: '#A9A7A4',
};
const HAIR_STYLES: HairStyle[] = ['short', 'short', 'bun', 'bob'];
/** Each skin tone with the hair colours that contrast with it. */
const COMPLEXIONS = [
  {
    color: '#E8C4A8',
    lineColor: '#9A624C',
    hairColors: [HAIR.brown, HAIR.auburn, HAIR.blond, HAIR.grey],
  },
  {
    color: '#D6AE8E',
    lineColor: '#8F5A45',
    hairColors: [HAIR.black, HAIR.brown, HAIR.auburn, HAIR.grey],
  },
  {
    color: '#C0906B',
    lineColor: '#70412F',
    hairColors: [HAIR.black, HAIR.brown, HAIR.brown, HAIR.grey],
  },
  {
    color: '#A06E4C',
    lineColor: '#4F2B1E',
    hairColors: [HAIR.black, HAIR.black, HAIR.brown, HAIR.grey],
  },
  {
    color: '#7D5239',
    lineColor: '#2F1A12',
    hairColors: [HAIR.black, HAIR.black, HAIR.black, HAIR.grey],
  },
];

function selectByHash<Option>(options: Option[], key: string): Option {
  return options[createHash('sha256').update(key).digest().readUInt32BE() % options.length];
}

/** Depends only on its arguments, so adding an exercise never changes another one's figure. */
export function createAppearance(
  exerciseId: string,
  category: Category,
  hairStyle?: HairStyle,
): Appearance {
  const { hairColors, ...skinTone } = selectByHash(COMPLEXIONS, `skinTone:${exerciseId}`);
  return {
    topColor: TOP_COLORS[category],
    skinTone,
    hairColor: selectByHash(hairColors, `hairColor:${exerciseId}`),
    hairStyle: hairStyle ?? selectByHash(HAIR_STYLES, `hairStyle:${exerciseId}`),
  };
}
