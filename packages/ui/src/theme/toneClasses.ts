import type { Tone } from './tokens';

// Tailwind generates only the class names that appear whole in the source.

export const TONE_FILL_CLASSES: Record<Tone, string> = {
  terracotta: 'bg-terracotta',
  ochre: 'bg-ochre',
  rose: 'bg-rose',
  sage: 'bg-sage',
  neutral: 'bg-neutral',
};

export const TONE_TINT_CLASSES: Record<Tone, string> = {
  terracotta: 'bg-terracotta-tint',
  ochre: 'bg-ochre-tint',
  rose: 'bg-rose-tint',
  sage: 'bg-sage-tint',
  neutral: 'bg-neutral-tint',
};
