import { HeroUINativeProvider } from 'heroui-native/provider';
import type { ReactElement, ReactNode } from 'react';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { SafeAreaProvider, useSafeAreaInsets } from 'react-native-safe-area-context';

// Toasts appear below the screen header, where they cover neither its buttons nor the footer's.
const TOAST_TOP_OFFSET = 62;

type UiProviderProps = {
  children: ReactNode;
};

/** Dialog content renders here, so any context that it reads must be provided above this. */
export function UiProvider({ children }: UiProviderProps): ReactElement {
  return (
    <GestureHandlerRootView>
      <SafeAreaProvider>
        <OverlayProvider>{children}</OverlayProvider>
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
}

function OverlayProvider({ children }: UiProviderProps): ReactElement {
  const insets = useSafeAreaInsets();

  return (
    <HeroUINativeProvider
      config={{
        devInfo: { stylingPrinciples: false },
        toast: { insets: { top: insets.top + TOAST_TOP_OFFSET } },
      }}
    >
      {children}
    </HeroUINativeProvider>
  );
}
