import { HeroUINativeProvider } from 'heroui-native/provider';
import type { ReactElement, ReactNode } from 'react';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { SafeAreaProvider, useSafeAreaInsets } from 'react-native-safe-area-context';

import { DialogBackground } from './DialogBackground';

// A toast outlasts a change of screen, so it always clears the buttons of a header or a footer.
const TOAST_TOP_OFFSET = 62;
const TOAST_BOTTOM_OFFSET = 70;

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
        toast: {
          insets: {
            top: insets.top + TOAST_TOP_OFFSET,
            bottom: insets.bottom + TOAST_BOTTOM_OFFSET,
          },
        },
      }}
    >
      <DialogBackground>{children}</DialogBackground>
    </HeroUINativeProvider>
  );
}
