import { QueryClientProvider } from '@tanstack/react-query';
import * as SplashScreen from 'expo-splash-screen';
import { type ReactElement, type ReactNode, useEffect, useState } from 'react';

import type { AppContext } from '@/application/appContext';
import { launchApp } from '@/application/launchApp';
import { watchLifecycle } from '@/application/watchLifecycle';
import { AppContextProvider } from '@/hooks/useAppContext';
import type { Services } from '@/services/services';

import { FailureScreen } from './FailureScreen';

type LaunchState = { status: 'launching' | 'failed' } | { status: 'ready'; context: AppContext };

type LaunchProviderProps = {
  services: Services;
  children: ReactNode;
};

/** Opens local storage behind the splash screen, then provides the `AppContext` to `children`. */
export function LaunchProvider({ services, children }: LaunchProviderProps): ReactElement | null {
  const [state, setState] = useState<LaunchState>({ status: 'launching' });

  useEffect(() => {
    if (state.status !== 'launching') {
      return;
    }
    launchApp(services)
      .then(context => setState({ status: 'ready', context }))
      .catch((error: unknown) => {
        services.crashReporter.recordError(error);
        setState({ status: 'failed' });
      })
      .finally(() => SplashScreen.hide());
  }, [services, state]);

  useEffect(() => (state.status === 'ready' ? watchLifecycle(state.context) : undefined), [state]);

  switch (state.status) {
    case 'launching':
      return null;
    case 'failed':
      return (
        <FailureScreen
          failure="databaseFailure"
          onRetry={() => setState({ status: 'launching' })}
        />
      );
    case 'ready':
      return (
        <AppContextProvider value={state.context}>
          <QueryClientProvider client={state.context.queryClient}>{children}</QueryClientProvider>
        </AppContextProvider>
      );
  }
}
