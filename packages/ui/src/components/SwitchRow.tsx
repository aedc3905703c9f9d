import { Switch } from 'heroui-native/switch';
import type { ReactElement, ReactNode } from 'react';
import { Pressable, useWindowDimensions, View } from 'react-native';

import { useColor } from '../theme/useColor';
import { RowText } from './RowText';

// At a font scale of 1. With less room than this, `accessory` wraps onto its own line.
const MIN_LABEL_WIDTH = 150;

type SwitchRowProps = {
  title: string;
  subtitle?: string;
  leading?: ReactNode;
  /** A separate control between the title and the switch. */
  accessory?: ReactNode;
  isSelected: boolean;
  onSelectedChange: (isSelected: boolean) => void;
};

export function SwitchRow({
  title,
  subtitle,
  leading,
  accessory,
  isSelected,
  onSelectedChange,
}: SwitchRowProps): ReactElement {
  const offColor = useColor('outline');
  const onColor = useColor('accent');
  const { fontScale } = useWindowDimensions();

  // The row has the switch role, so the indicator is hidden from screen readers.
  const indicator = (
    <View aria-hidden>
      <Switch
        tabIndex={-1}
        hitSlop={8}
        isSelected={isSelected}
        onSelectedChange={onSelectedChange}
        animation={{ backgroundColor: { value: [offColor, onColor] } }}
        className="h-7.5 w-12.5"
      >
        <Switch.Thumb animation={{ left: { value: 3 } }} className="h-6 w-6 shadow-control" />
      </Switch>
    </View>
  );

  // Screen readers cannot reach a control nested in another, so `accessory` is a sibling.
  return (
    <View className="flex-row flex-wrap justify-end">
      <Pressable
        role="switch"
        aria-label={title}
        aria-checked={isSelected}
        accessibilityHint={subtitle}
        onPress={() => onSelectedChange(!isSelected)}
        className="min-h-12.5 flex-1 flex-row items-center gap-3 px-4 py-2 active:opacity-70"
        style={{ minWidth: MIN_LABEL_WIDTH * Math.min(fontScale, 2) }}
      >
        {leading}
        <RowText title={title} subtitle={subtitle} />
        {accessory ? null : indicator}
      </Pressable>
      {accessory ? (
        <View className="-ml-2 flex-row items-center gap-2 py-0.5 pr-4">
          {accessory}
          {indicator}
        </View>
      ) : null}
    </View>
  );
}
