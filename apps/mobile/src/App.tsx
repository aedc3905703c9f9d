import '../global.css';

import { FONTS, UiProvider } from '@pipstep/ui';
import { useFonts } from 'expo-font';
import * as SplashScreen from 'expo-splash-screen';
import { StatusBar } from 'expo-status-bar';
import type { ReactElement } from 'react';
import { ErrorBoundary } from 'react-error-boundary';
import { I18nextProvider } from 'react-i18next';

import { i18n } from '@/i18n/i18n';
import { RootNavigator } from '@/navigation/RootNavigator';
import { FailureScreen } from '@/screens/launch/FailureScreen';
import { LaunchProvider } from '@/screens/launch/LaunchProvider';
import type { Services } from '@/services/services';

void SplashScreen.preventAutoHideAsync();

type AppProps = {
  services: Services;
};

export function App({ services }: AppProps): ReactElement | null {
  const [areFontsLoaded, fontError] = useFonts(FONTS);

  // After a font error the app continues with the system font.
  if (!areFontsLoaded && !fontError) {
    return null;
  }
  return (
    <I18nextProvider i18n={i18n}>
      <UiProvider>
        <StatusBar style="auto" />
        <ErrorBoundary
          onError={error => services.crashReporter.recordError(error)}
          fallbackRender={({ resetErrorBoundary }) => (
            <FailureScreen failure="renderFailure" onRetry={resetErrorBoundary} />
          )}
        >
          <LaunchProvider services={services}>
            <RootNavigator />
          </LaunchProvider>
        </ErrorBoundary>
      </UiProvider>
    </I18nextProvider>
  );
}
