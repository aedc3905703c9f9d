import type { ReactElement } from 'react';
import { View } from 'react-native';

import { mergeClasses } from '../theme/mergeClasses';
import type { Tone } from '../theme/tokens';
import { TONE_TINT_CLASSES } from '../theme/toneClasses';
import { Icon, type IconComponent } from './Icon';
import { Text } from './Text';

type TagProps = {
  label: string;
  tone?: Tone;
  icon?: IconComponent;
  /** In a column, pass `self-start` to keep the tag as wide as its label. */
  className?: string;
};

export function Tag({ label, tone = 'neutral', icon, className }: TagProps): ReactElement {
  return (
    <View
      className={mergeClasses(
        'min-h-7 max-w-full flex-row items-center gap-1.5 rounded-full px-2.5 py-1',
        TONE_TINT_CLASSES[tone],
        className,
      )}
    >
      {icon && <Icon icon={icon} size={14} color={`${tone}-text`} />}
      <Text variant="captionStrong" color={`${tone}-text`} className="shrink">
        {label}
      </Text>
    </View>
  );
}
