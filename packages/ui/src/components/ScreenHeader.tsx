import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';

import { IconButton, type IconButtonProps } from './IconButton';
import { Text } from './Text';

type ScreenHeaderProps = {
  leadingButton?: IconButtonProps;
  /** A string renders as the screen's heading. */
  title?: ReactNode;
  trailing?: ReactNode;
};

export function ScreenHeader({ leadingButton, title, trailing }: ScreenHeaderProps): ReactElement {
  return (
    <View className="min-h-15 flex-row flex-wrap items-center gap-3 px-5 py-2">
      {leadingButton && <IconButton {...leadingButton} />}
      <View className="min-w-18 flex-1">
        {typeof title === 'string' ? (
          // The header does not scroll, so its title scales less than body text.
          <Text role="heading" variant="title" maxFontSizeMultiplier={1.3}>
            {title}
          </Text>
        ) : (
          title
        )}
      </View>
      {trailing ? <View className="ml-auto flex-row items-center gap-3">{trailing}</View> : null}
    </View>
  );
}
