import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Text } from './Text';

type SectionHeaderProps = {
  title: string;
  trailingText?: string;
};

export function SectionHeader({ title, trailingText }: SectionHeaderProps): ReactElement {
  return (
    <View className="flex-row flex-wrap items-center justify-between gap-x-3 pt-1">
      <Text role="heading" variant="overline" color="muted" className="shrink">
        {title}
      </Text>
      {trailingText ? (
        <Text variant="caption" color="muted">
          {trailingText}
        </Text>
      ) : null}
    </View>
  );
}
