import { Tabs } from 'heroui-native/tabs';
import type { ReactElement } from 'react';

import { Text } from './Text';

type SegmentedControlProps<Value> = {
  accessibilityLabel: string;
  options: readonly { value: Value; label: string }[];
  value: Value;
  onValueChange: (value: Value) => void;
};

/** A single choice. It looks like tabs and is a radio group to screen readers. */
export function SegmentedControl<Value extends string | number>({
  accessibilityLabel,
  options,
  value,
  onValueChange,
}: SegmentedControlProps<Value>): ReactElement {
  function handleTabChange(tabValue: string): void {
    const selectedOption = options.find(option => String(option.value) === tabValue);
    if (selectedOption) {
      onValueChange(selectedOption.value);
    }
  }

  return (
    <Tabs value={String(value)} onValueChange={handleTabChange}>
      <Tabs.List
        role="radiogroup"
        aria-label={accessibilityLabel}
        className="items-stretch gap-0 self-stretch rounded-main"
      >
        <Tabs.Indicator className="shadow-control" />
        {options.map(option => (
          <Tabs.Trigger
            key={option.value}
            value={String(option.value)}
            role="radio"
            aria-checked={option.value === value}
            className="min-h-11 flex-1 px-0.5 active:opacity-70"
          >
            <Text
              variant="control"
              color={option.value === value ? 'foreground' : 'muted'}
              maxFontSizeMultiplier={1.6}
              className="shrink text-center"
            >
              {option.label}
            </Text>
          </Tabs.Trigger>
        ))}
      </Tabs.List>
    </Tabs>
  );
}
