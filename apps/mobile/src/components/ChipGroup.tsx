import { Chip } from '@pipstep/ui';
import type { ReactElement } from 'react';

import { toggleItem } from '@/domain/toggleItem';

type ChipGroupProps<Value> = {
  values: readonly Value[];
  selectedValues: Value[];
  getLabel: (value: Value) => string;
  onChange: (selectedValues: Value[]) => void;
  chipClassName?: string;
};

/** One chip for each value of a multiple choice. The parent lays them out. */
export function ChipGroup<Value extends string | number>({
  values,
  selectedValues,
  getLabel,
  onChange,
  chipClassName,
}: ChipGroupProps<Value>): ReactElement[] {
  return values.map(value => (
    <Chip
      key={value}
      label={getLabel(value)}
      isSelected={selectedValues.includes(value)}
      onSelectedChange={() => onChange(toggleItem(selectedValues, value))}
      className={chipClassName}
    />
  ));
}
