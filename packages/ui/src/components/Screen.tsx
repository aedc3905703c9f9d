import type { ReactElement, ReactNode } from 'react';
import { KeyboardAvoidingView, ScrollView, View, type ViewStyle } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

const SCREEN_PADDING = 20;
const SCREEN_GAP = 12;

export type ScrollProps = {
  contentContainerStyle: ViewStyle;
  keyboardShouldPersistTaps: 'handled';
};

type ScreenBodyProps =
  | { mode?: 'scroll'; children: ReactNode }
  /** The body is edge to edge, and `children` spreads `scrollProps` onto its own FlatList. */
  | { mode: 'list'; children: (scrollProps: ScrollProps) => ReactNode };

type ScreenProps = ScreenBodyProps & {
  /** Pinned above the body, without padding. */
  header?: ReactNode;
  /** Pinned below the body and above the keyboard. */
  footer?: ReactNode;
  /** Leaves the bottom safe-area inset to the tab bar below the screen. */
  hasTabBar?: boolean;
};

export function Screen({ header, footer, hasTabBar = false, ...body }: ScreenProps): ReactElement {
  const insets = useSafeAreaInsets();
  const bottomPadding = hasTabBar ? SCREEN_PADDING : Math.max(insets.bottom + 4, SCREEN_PADDING);
  const scrollProps: ScrollProps = {
    keyboardShouldPersistTaps: 'handled',
    contentContainerStyle: {
      flexGrow: 1,
      gap: SCREEN_GAP,
      paddingHorizontal: SCREEN_PADDING,
      paddingTop: 8,
      paddingBottom: footer ? 4 : bottomPadding,
    },
  };

  return (
    <KeyboardAvoidingView
      behavior="padding"
      // The keyboard covers the bottom inset, so only SCREEN_GAP of the padding stays above it.
      keyboardVerticalOffset={SCREEN_GAP - bottomPadding}
      className="flex-1 bg-background"
      style={{ paddingTop: insets.top }}
    >
      {header}
      {body.mode === 'list' ? (
        <View className="flex-1">{body.children(scrollProps)}</View>
      ) : (
        <ScrollView className="flex-1" {...scrollProps}>
          {body.children}
        </ScrollView>
      )}
      {footer ? (
        <View className="gap-3 px-5 pt-2" style={{ paddingBottom: bottomPadding }}>
          {footer}
        </View>
      ) : null}
    </KeyboardAvoidingView>
  );
}
