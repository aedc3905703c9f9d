import { useState } from 'react';

/**
 * Returns local state that resets whenever `value` changes.
 *
 * Props reach the content of a Dialog one commit late, through a portal. A native TextInput bound
 * directly to such a `value` would revert each keystroke for that commit and move the cursor.
 */
export function useInputText(value: string): [string, (text: string) => void] {
  const [text, setText] = useState(value);
  const [previousValue, setPreviousValue] = useState(value);

  if (value !== previousValue) {
    setPreviousValue(value);
    setText(value);
  }

  return [text, setText];
}
