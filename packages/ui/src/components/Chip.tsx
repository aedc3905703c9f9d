import Check from 'lucide-react-native/icons/check';
import type { ReactElement } from 'react';

import { mergeClasses } from '../theme/mergeClasses';
import { Icon } from './Icon';
import { PressableScale } from './PressableScale';
import { Text } from './Text';

type ChipProps = {
  label: string;
  isSelected: boolean;
  onSelectedChange: (isSelected: boolean) => void;
  className?: string;
};

export function Chip({ label, isSelected, onSelectedChange, className }: ChipProps): ReactElement {
  const color = isSelected ? 'inverse-foreground' : 'foreground';

  return (
    <PressableScale
      role="checkbox"
      aria-label={label}
      aria-checked={isSelected}
      onPress={() => onSelectedChange(!isSelected)}
      className={mergeClasses(
        'min-h-11 flex-row items-center gap-1.5 rounded-full border px-4 py-2',
        isSelected ? 'border-inverse bg-inverse' : 'border-border bg-surface',
        className,
      )}
    >
      {isSelected && <Icon icon={Check} size={16} color={color} />}
      <Text variant="control" color={color} className="shrink">
        {label}
      </Text>
    </PressableScale>
  );
}
