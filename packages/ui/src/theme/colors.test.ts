import { calculateContrastRatio, readColor } from '../../test/contrast';
import type { ColorToken, TextColorToken } from './tokens';

const PAGE_BACKGROUNDS: ColorToken[] = ['background', 'sheet', 'surface'];

const BACKGROUNDS_BY_TEXT_COLOR: Record<TextColorToken, ColorToken[]> = {
  foreground: [...PAGE_BACKGROUNDS, 'inset', 'segment'],
  muted: [...PAGE_BACKGROUNDS, 'inset'],
  'inverse-foreground': ['inverse'],
  'main-foreground': ['main', 'main-control'],
  'main-muted': ['main', 'main-control'],
  'main-accent': ['main'],
  'clip-muted': ['clip'],
  'accent-foreground': ['accent'],
  'accent-text': PAGE_BACKGROUNDS,
  'danger-foreground': ['danger'],
  'danger-text': [...PAGE_BACKGROUNDS, 'danger-tint'],
  'terracotta-text': [...PAGE_BACKGROUNDS, 'terracotta-tint'],
  'ochre-text': [...PAGE_BACKGROUNDS, 'ochre-tint'],
  'rose-text': [...PAGE_BACKGROUNDS, 'rose-tint'],
  'sage-text': [...PAGE_BACKGROUNDS, 'sage-tint'],
  'neutral-text': [...PAGE_BACKGROUNDS, 'neutral-tint'],
};

const TOKEN_PAIRS = Object.entries(BACKGROUNDS_BY_TEXT_COLOR).flatMap(([text, backgrounds]) =>
  backgrounds.map(background => ({ text, background })),
);

describe('calculateContrastRatio', () => {
  it('returns 4.48 for #777777 on white', () => {
    expect(calculateContrastRatio('#777777', '#ffffff')).toBeCloseTo(4.48);
  });
});

describe.each(['light', 'dark'])('%s theme', theme => {
  it.each(TOKEN_PAIRS)(
    '$text on $background has a contrast of at least 4.5',
    ({ text, background }) => {
      const ratio = calculateContrastRatio(readColor(theme, text), readColor(theme, background));

      expect(ratio).toBeGreaterThanOrEqual(4.5);
    },
  );
});
