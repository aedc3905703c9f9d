import { type ReactNode, type Ref, useImperativeHandle, useState } from 'react';
import { View } from 'react-native';

type ReanimatedTrueSheetProps = {
  ref: Ref<unknown>;
  header?: ReactNode;
  footer?: ReactNode;
  children: ReactNode;
  onDidDismiss?: () => void;
};

/**
 * Renders its content only while presented, which the library's own mock does not.
 * `fireEvent(screen.getByTestId('sheet'), 'accessibilityEscape')` dismisses it as a user would.
 */
export function ReanimatedTrueSheet({
  ref,
  header,
  footer,
  children,
  onDidDismiss,
}: ReanimatedTrueSheetProps) {
  const [isPresented, setIsPresented] = useState(false);

  function dismissSheet() {
    setIsPresented(false);
    onDidDismiss?.();
  }

  useImperativeHandle(ref, () => ({ present: () => setIsPresented(true), dismiss: dismissSheet }));

  if (!isPresented) {
    return null;
  }
  return (
    <View testID="sheet" onAccessibilityEscape={dismissSheet}>
      {header}
      {children}
      {footer}
    </View>
  );
}
