import { IconTile, Text } from '@pipstep/ui';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import type { Appearance } from './appearance';

/** A longer title would wrap at the figure size. */
const MAX_FIGURE_TITLE_LENGTH = 16;

type DetailHeadingProps = Appearance & {
  title: string;
  subtitle: string;
};

export function DetailHeading({ icon, tone, title, subtitle }: DetailHeadingProps): ReactElement {
  return (
    <View className="flex-row items-center gap-3.5">
      <IconTile icon={icon} tone={tone} size="large" />
      <View className="flex-1">
        <Text role="heading" variant={title.length > MAX_FIGURE_TITLE_LENGTH ? 'title' : 'figure'}>
          {title}
        </Text>
        <Text color="muted">{subtitle}</Text>
      </View>
    </View>
  );
}
