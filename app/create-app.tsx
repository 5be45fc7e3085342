import { preventAutoHideAsync } from 'expo-splash-screen';
import type { ComponentType, ReactElement } from 'react';

import { Providers } from '@/app/providers';
import { Root } from '@/app/root';
import { ErrorBoundary } from '@/features/recovery/error-boundary';
import type { Services } from '@/services/services';
import { createAuthStore } from '@/services/session/auth-store';

/** Builds the root component from the services that an entry point hands in. */
export function createApp(services: Services): ComponentType {
  void preventAutoHideAsync();
  const authStore = createAuthStore(services);
  // Starts before the first render, so that storage is read while the fonts load.
  void authStore.getState().restoreSession();

  return function App(): ReactElement {
    return (
      <Providers services={services} authStore={authStore}>
        <ErrorBoundary>
          <Root />
        </ErrorBoundary>
      </Providers>
    );
  };
}
