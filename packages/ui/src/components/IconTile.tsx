import type { ReactElement } from 'react';
import { View } from 'react-native';

import { mergeClasses } from '../theme/mergeClasses';
import type { Tone } from '../theme/tokens';
import { TONE_TINT_CLASSES } from '../theme/toneClasses';
import { Icon, type IconComponent } from './Icon';

const SIZES = {
  small: { className: 'size-8 rounded-tile', iconSize: 17 },
  medium: { className: 'size-11 rounded-thumbnail', iconSize: 22 },
  large: { className: 'size-14 rounded-notice', iconSize: 28 },
};

type IconTileProps = {
  icon: IconComponent;
  tone: Tone;
  size?: keyof typeof SIZES;
};

export function IconTile({ icon, tone, size = 'medium' }: IconTileProps): ReactElement {
  return (
    <View
      className={mergeClasses(
        'items-center justify-center',
        SIZES[size].className,
        TONE_TINT_CLASSES[tone],
      )}
    >
      <Icon icon={icon} size={SIZES[size].iconSize} color={`${tone}-text`} />
    </View>
  );
}
