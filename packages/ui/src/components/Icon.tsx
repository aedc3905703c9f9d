import type { ComponentType, ReactElement } from 'react';
import { View } from 'react-native';

import type { ColorToken } from '../theme/tokens';
import { useColor } from '../theme/useColor';

/** The default export of a `lucide-react-native/icons/*` module. */
export type IconComponent = ComponentType<{ size?: number; color?: string; strokeWidth?: number }>;

type IconProps = {
  icon: IconComponent;
  size?: number;
  color?: ColorToken;
  strokeWidth?: number;
};

/** A decorative icon, hidden from screen readers. */
export function Icon({
  icon: Glyph,
  size = 20,
  color = 'foreground',
  strokeWidth = 2,
}: IconProps): ReactElement {
  const colorValue = useColor(color);

  return (
    <View aria-hidden>
      <Glyph size={size} color={colorValue} strokeWidth={strokeWidth} />
    </View>
  );
}
