import type { ReactElement } from 'react';
import { View, type ViewProps } from 'react-native';

import { mergeClasses } from '../theme/mergeClasses';
import { PressableScale } from './PressableScale';

const VARIANT_CLASSES = {
  surface: 'rounded-card border border-border bg-surface p-4',
  main: 'rounded-main bg-main p-4.5 shadow-card',
};

const PADDING_CLASSES = { default: '', rows: 'px-0 py-1', none: 'p-0' };

type CardProps = ViewProps & {
  variant?: keyof typeof VARIANT_CLASSES;
  /** Use `rows` around medium ListRows and SwitchRows, and `none` around one large ListRow. */
  padding?: keyof typeof PADDING_CLASSES;
  /** Makes the card one button. Screen readers cannot reach a control nested in it. */
  onPress?: () => void;
};

export function Card({
  variant = 'surface',
  padding = 'default',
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
