import Search from 'lucide-react-native/icons/search';
import X from 'lucide-react-native/icons/x';
import type { ReactElement } from 'react';

import { Icon } from './Icon';
import { IconButton } from './IconButton';
import { type ControlledInputProps, InputBox } from './InputBox';

type SearchFieldProps = ControlledInputProps & {
  accessibilityLabel: string;
  /** The accessibility label of the clear button. */
  clearLabel: string;
};

export function SearchField({
  accessibilityLabel,
  clearLabel,
  ...inputProps
}: SearchFieldProps): ReactElement {
  const clearButton = (
    <IconButton
      icon={X}
      variant="ghost"
      accessibilityLabel={clearLabel}
      onPress={() => inputProps.onChangeText('')}
    />
  );

  return (
    <InputBox
      role="searchbox"
      aria-label={accessibilityLabel}
      autoCapitalize="none"
      autoCorrect={false}
      enterKeyHint="search"
      // The placeholder cannot wrap.
      maxFontSizeMultiplier={1.6}
      leading={<Icon icon={Search} color="muted" />}
      trailing={inputProps.value === '' ? null : clearButton}
      className="rounded-full border-surface pr-1"
      {...inputProps}
    />
  );
}
