import type { ReactElement } from 'react';

import { mergeClasses } from '../theme/mergeClasses';
import type { TextColorToken } from '../theme/tokens';
import { Icon, type IconComponent } from './Icon';
import { PressableScale } from './PressableScale';
import { Spinner } from './Spinner';
import { Text, type TextVariant } from './Text';

type ButtonVariant = 'primary' | 'secondary' | 'inset' | 'dark' | 'danger' | 'onMain';
type ButtonSize = 'small' | 'medium' | 'large';

const VARIANTS: Record<ButtonVariant, { className: string; color: TextColorToken }> = {
  primary: { className: 'bg-accent', color: 'accent-foreground' },
  secondary: { className: 'border border-border bg-surface', color: 'foreground' },
  inset: { className: 'bg-inset', color: 'foreground' },
  dark: { className: 'bg-inverse', color: 'inverse-foreground' },
  danger: { className: 'bg-danger', color: 'danger-foreground' },
  onMain: { className: 'bg-main-control', color: 'main-foreground' },
};

const SIZES: Record<ButtonSize, { className: string; textVariant: TextVariant; iconSize: number }> =
  {
    small: { className: 'min-h-11 gap-1.5', textVariant: 'control', iconSize: 16 },
    medium: { className: 'min-h-13.5 gap-2', textVariant: 'heading', iconSize: 20 },
    large: { className: 'min-h-17 gap-2', textVariant: 'title', iconSize: 22 },
  };

/** A button that another component renders. */
export type Action = {
  label: string;
  onPress: () => void;
};

export type ButtonProps = Action & {
  /** Use `secondary` on the page, `inset` on a surface card, and `onMain` on the main card. */
  variant?: ButtonVariant;
  size?: ButtonSize;
  icon?: IconComponent;
  isLoading?: boolean;
  isDisabled?: boolean;
  /** Replaces `label` for screen readers. */
  accessibilityLabel?: string;
  className?: string;
};

export function Button({
  label,
  onPress,
  variant = 'primary',
  size = 'medium',
  icon,
  isLoading = false,
  isDisabled = false,
  accessibilityLabel = label,
  className,
}: ButtonProps): ReactElement {
  const { color } = VARIANTS[variant];
  const hasGlow = variant === 'primary' && size === 'large' && !isDisabled;

  return (
    <PressableScale
      aria-label={accessibilityLabel}
      aria-busy={isLoading}
      isDisabled={isDisabled || isLoading}
      onPress={() => onPress()}
      className={mergeClasses(
        'flex-row items-center justify-center rounded-full px-4 py-2',
        VARIANTS[variant].className,
        SIZES[size].className,
        hasGlow && 'shadow-glow',
        isDisabled && 'opacity-45',
        className,
      )}
    >
      {isLoading && <Spinner color={color} />}
      {icon && !isLoading && <Icon icon={icon} size={SIZES[size].iconSize} color={color} />}
      <Text variant={getTextVariant(variant, size)} color={color} className="shrink text-center">
        {label}
      </Text>
    </PressableScale>
  );
}

/** Medium buttons of low emphasis have a smaller label, so that two fit in a row. */
function getTextVariant(variant: ButtonVariant, size: ButtonSize): TextVariant {
  const isEmphasized = variant === 'primary' || variant === 'danger' || variant === 'dark';

  return size === 'medium' && !isEmphasized ? 'label' : SIZES[size].textVariant;
}
