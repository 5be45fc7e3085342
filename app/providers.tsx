import { StatusBar } from 'expo-status-bar';
import { setBackgroundColorAsync } from 'expo-system-ui';
import { type PropsWithChildren, type ReactElement, useEffect } from 'react';
import { useColorScheme } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { KeyboardProvider } from 'react-native-keyboard-controller';
import { initialWindowMetrics, SafeAreaProvider } from 'react-native-safe-area-context';
import type { StoreApi } from 'zustand';

import { ToastProvider } from '@/components/toast-provider';
import { darkTheme, lightTheme } from '@/constants/theme';
import { AuthStoreContext } from '@/hooks/use-auth-state';
import { ServicesContext } from '@/hooks/use-services';
import { ThemeContext } from '@/hooks/use-theme';
import type { Services } from '@/services/services';
import type { AuthState } from '@/services/session/auth-store';

type Props = PropsWithChildren<{ services: Services; authStore: StoreApi<AuthState> }>;

export function Providers({ services, authStore, children }: Props): ReactElement {
  const theme = useColorScheme() === 'dark' ? darkTheme : lightTheme;

  useEffect(() => {
    void setBackgroundColorAsync(theme.colors.background);
  }, [theme]);

  return (
    <GestureHandlerRootView>
      <SafeAreaProvider initialMetrics={initialWindowMetrics}>
        <KeyboardProvider>
          <ThemeContext value={theme}>
            <ServicesContext value={services}>
              <AuthStoreContext value={authStore}>
                <ToastProvider>{children}</ToastProvider>
              </AuthStoreContext>
            </ServicesContext>
          </ThemeContext>
        </KeyboardProvider>
      </SafeAreaProvider>
      <StatusBar style="auto" />
    </GestureHandlerRootView>
  );
}
