/** The colour family of a tile or tag: one per exercise category, plus `neutral`. */
export type Tone = 'terracotta' | 'ochre' | 'rose' | 'sage' | 'neutral';

export type DieColor = 'terracotta' | 'white';

/** The tokens that are legible as text. `colors.test.ts` lists the backgrounds of each. */
export type TextColorToken =
  | 'foreground'
  | 'muted'
  | 'inverse-foreground'
  | `main-${'foreground' | 'muted' | 'accent'}`
  | 'clip-muted'
  | `${'accent' | 'danger'}-${'foreground' | 'text'}`
  | `${Tone}-text`;

/** Every token in `colors.css`. */
export type ColorToken =
  | TextColorToken
  | 'background'
  | 'surface'
  | 'sheet'
  | 'inset'
  | 'segment'
  | 'border'
  | 'separator'
  | 'outline'
  | 'backdrop'
  | 'inverse'
  | 'main'
  | 'main-control'
  | 'main-track'
  | 'brand'
  | 'accent'
  | 'danger'
  | 'danger-tint'
  | 'clip'
  | Tone
  | `${Tone}-tint`
  | `die-${DieColor}-${'face' | 'edge' | 'pip'}`;
