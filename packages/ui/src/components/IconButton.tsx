import type { ReactElement } from 'react';

import { mergeClasses } from '../theme/mergeClasses';
import type { ColorToken } from '../theme/tokens';
import { Icon, type IconComponent } from './Icon';
import { PressableScale } from './PressableScale';

type IconButtonVariant = 'surface' | 'inset' | 'ghost' | 'onMain';

const VARIANTS: Record<IconButtonVariant, { className: string; color: ColorToken }> = {
  surface: { className: 'border border-border bg-surface', color: 'foreground' },
  inset: { className: 'bg-inset', color: 'foreground' },
  ghost: { className: 'bg-transparent', color: 'muted' },
  onMain: { className: 'bg-main-foreground', color: 'main' },
};

const SIZES = {
  medium: { className: 'size-11', iconSize: 22 },
  large: { className: 'size-16', iconSize: 28 },
};

export type IconButtonProps = {
  icon: IconComponent;
  accessibilityLabel: string;
  onPress: () => void;
  variant?: IconButtonVariant;
  size?: keyof typeof SIZES;
  isDisabled?: boolean;
  className?: string;
};

export function IconButton({
  icon,
  accessibilityLabel,
  onPress,
  variant = 'surface',
  size = 'medium',
  isDisabled = false,
  className,
}: IconButtonProps): ReactElement {
  return (
    <PressableScale
      aria-label={accessibilityLabel}
      isDisabled={isDisabled}
      onPress={() => onPress()}
      className={mergeClasses(
        'items-center justify-center rounded-full',
        VARIANTS[variant].className,
        SIZES[size].className,
        isDisabled && 'opacity-45',
        className,
      )}
    >
      <Icon icon={icon} size={SIZES[size].iconSize} color={VARIANTS[variant].color} />
    </PressableScale>
  );
}
