import type { ReactElement } from 'react';
import { View, type ViewProps } from 'react-native';

import { mergeClasses } from '../theme/mergeClasses';
import { PressableScale } from './PressableScale';

const VARIANT_CLASSES = {
  surface: 'rounded-card border border-border bg-surface',
  main: 'rounded-main bg-main shadow-card',
};

// `none` is not `p-0`: on a phone that sets each edge, which overrides a caller's `px-*` or `py-*`.
const PADDING_CLASSES = { default: 'p-4', wide: 'p-4.5', rows: 'py-1', none: '' };

type CardProps = ViewProps & {
  variant?: keyof typeof VARIANT_CLASSES;
  /** Use `rows` around medium ListRows and SwitchRows, and `none` around one large ListRow. */
  padding?: keyof typeof PADDING_CLASSES;
  /** Makes the card one button. Screen readers cannot reach a control nested in it. */
  onPress?: () => void;
};

export function Card({
  variant = 'surface',
  padding = variant === 'main' ? 'wide' : 'default',
  onPress,
  className,
  ...viewProps
}: CardProps): ReactElement {
  const cardClassName = mergeClasses(VARIANT_CLASSES[variant], PADDING_CLASSES[padding], className);

  if (onPress) {
    return <PressableScale className={cardClassName} onPress={() => onPress()} {...viewProps} />;
  }
  return <View className={cardClassName} {...viewProps} />;
}
