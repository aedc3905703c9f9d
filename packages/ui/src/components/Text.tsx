import type { ReactElement } from 'react';
import { Text as NativeText, type TextProps as NativeTextProps } from 'react-native';

import { mergeClasses } from '../theme/mergeClasses';
import type { TextColorToken } from '../theme/tokens';

// Large styles are legible already, so they scale less with the system font size.
const VARIANTS = {
  amount: { className: 'type-amount', maxFontScale: 1.1 },
  display: { className: 'type-display', maxFontScale: 1.5 },
  figure: { className: 'type-figure', maxFontScale: 1.5 },
  title: { className: 'type-title', maxFontScale: 1.75 },
  heading: { className: 'type-heading', maxFontScale: 2 },
  body: { className: 'type-body', maxFontScale: 2 },
  label: { className: 'type-label', maxFontScale: 2 },
  control: { className: 'type-control', maxFontScale: 2 },
  caption: { className: 'type-caption', maxFontScale: 2 },
  captionStrong: { className: 'type-caption-strong', maxFontScale: 2 },
  overline: { className: 'type-overline', maxFontScale: 2 },
};

const COLOR_CLASSES: Record<TextColorToken, string> = {
  foreground: 'text-foreground',
  muted: 'text-muted',
  'inverse-foreground': 'text-inverse-foreground',
  'main-foreground': 'text-main-foreground',
  'main-muted': 'text-main-muted',
  'main-accent': 'text-main-accent',
  'clip-muted': 'text-clip-muted',
  'accent-foreground': 'text-accent-foreground',
  'accent-text': 'text-accent-text',
  'danger-foreground': 'text-danger-foreground',
  'danger-text': 'text-danger-text',
  'terracotta-text': 'text-terracotta-text',
  'ochre-text': 'text-ochre-text',
  'rose-text': 'text-rose-text',
  'sage-text': 'text-sage-text',
  'neutral-text': 'text-neutral-text',
};

export type TextVariant = keyof typeof VARIANTS;

type TextProps = NativeTextProps & {
  variant?: TextVariant;
  color?: TextColorToken;
  /** Gives all digits one width, so that a running clock does not shift. */
  isTabular?: boolean;
};

export function Text({
  variant = 'body',
  color = 'foreground',
  isTabular = false,
  className,
  ...textProps
}: TextProps): ReactElement {
  return (
    <NativeText
      maxFontSizeMultiplier={VARIANTS[variant].maxFontScale}
      className={mergeClasses(
        VARIANTS[variant].className,
        COLOR_CLASSES[color],
        isTabular && 'tabular-nums',
        className,
      )}
      {...textProps}
    />
  );
}
