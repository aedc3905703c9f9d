import type { ReactElement } from 'react';
import { View } from 'react-native';

import { useAnnouncement } from '../hooks/useAnnouncement';
import { type ControlledInputProps, InputBox } from './InputBox';
import { Text } from './Text';

type TextFieldProps = ControlledInputProps & {
  label: string;
  /** The formatted character count, such as "11/40". */
  counter?: string;
  error?: string;
};

export function TextField({ label, counter, error, ...inputProps }: TextFieldProps): ReactElement {
  useAnnouncement(error);

  const counterText = counter ? (
    <Text
      variant="caption"
      color="muted"
      isTabular
      className={inputProps.multiline ? 'self-end pb-3' : undefined}
    >
      {counter}
    </Text>
  ) : null;

  return (
    <View className="gap-2">
      <Text variant="overline" color="muted">
        {label}
      </Text>
      <InputBox
        aria-label={label}
        accessibilityHint={error}
        isInvalid={Boolean(error)}
        trailing={counterText}
        {...inputProps}
      />
      {error ? (
        <Text role="alert" variant="captionStrong" color="danger-text">
          {error}
        </Text>
      ) : null}
    </View>
  );
}
