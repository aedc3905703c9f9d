import { type ReactElement, type ReactNode, useState } from 'react';
import { TextInput, type TextInputProps, View } from 'react-native';

import { useInputText } from '../hooks/useInputText';
import { mergeClasses } from '../theme/mergeClasses';

export type ControlledInputProps = Omit<
  TextInputProps,
  'value' | 'defaultValue' | 'onChangeText' | 'className'
> & {
  value: string;
  onChangeText: (text: string) => void;
};

type InputBoxProps = ControlledInputProps & {
  leading?: ReactNode;
  trailing?: ReactNode;
  isInvalid?: boolean;
  className?: string;
};

/** The frame, focus ring and input of a TextField or SearchField. */
export function InputBox({
  value,
  onChangeText,
  onFocus,
  onBlur,
  leading,
  trailing,
  isInvalid = false,
  className,
  ...inputProps
}: InputBoxProps): ReactElement {
  const [text, setText] = useInputText(value);
  const [isFocused, setIsFocused] = useState(false);

  return (
    <View
      className={mergeClasses(
        'rounded-card border-2 border-outline/60 bg-surface px-4',
        !inputProps.multiline && 'flex-row items-center gap-2.5',
        className,
        isFocused && 'border-foreground',
        isInvalid && 'border-danger-text',
      )}
    >
      {leading}
      <TextInput
        value={text}
        onChangeText={nextText => {
          setText(nextText);
          onChangeText(nextText);
        }}
        onFocus={event => {
          setIsFocused(true);
          onFocus?.(event);
        }}
        onBlur={event => {
          setIsFocused(false);
          onBlur?.(event);
        }}
        maxFontSizeMultiplier={2}
        textAlignVertical={inputProps.multiline ? 'top' : 'center'}
        placeholderTextColorClassName="accent-muted"
        cursorColorClassName="accent-brand"
        selectionHandleColorClassName="accent-brand"
        // Android paints the selection opaque; iOS adds its own transparency.
        selectionColorClassName="accent-brand android:accent-brand/30"
        className={mergeClasses(
          'type-input px-0 text-foreground outline-0',
          inputProps.multiline ? 'max-h-56 min-h-32 py-3.5' : 'min-h-12.5 min-w-0 flex-1 py-2',
        )}
        {...inputProps}
      />
      {trailing}
    </View>
  );
}
