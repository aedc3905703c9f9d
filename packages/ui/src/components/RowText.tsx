import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';

import type { TextColorToken } from '../theme/tokens';
import { Text, type TextVariant } from './Text';

type RowTextProps = {
  title: string;
  overline?: string;
  subtitle?: string;
  titleVariant?: TextVariant;
  titleColor?: TextColorToken;
  children?: ReactNode;
};

/** The text column of a ListRow or SwitchRow. */
export function RowText({
  title,
  overline,
  subtitle,
  titleVariant = 'label',
  titleColor,
  children,
}: RowTextProps): ReactElement {
  return (
    <View className="flex-1 gap-px">
      {overline ? (
        <Text variant="overline" color="muted">
          {overline}
        </Text>
      ) : null}
      <Text variant={titleVariant} color={titleColor}>
        {title}
      </Text>
      {subtitle ? (
        <Text variant="caption" color="muted">
          {subtitle}
        </Text>
      ) : null}
      {children}
    </View>
  );
}
