import { NavigationContainer } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import type { ReactElement } from 'react';

import { useNavigationTheme } from '@/app/use-navigation-theme';
import type { AuthRoutes } from '@/features/auth/auth-routes';
import { CodeScreen } from '@/features/auth/code-screen';
import { NewPasswordScreen } from '@/features/auth/new-password-screen';
import { WelcomeScreen } from '@/features/auth/welcome-screen';

const Stack = createNativeStackNavigator<AuthRoutes>();

export function SignedOutNavigation(welcomeParams: AuthRoutes['Welcome']): ReactElement {
  return (
    <NavigationContainer theme={useNavigationTheme()}>
      <Stack.Navigator screenOptions={{ headerShown: false }}>
        <Stack.Screen name="Welcome" component={WelcomeScreen} initialParams={welcomeParams} />
        <Stack.Screen name="Code" component={CodeScreen} />
        <Stack.Screen name="NewPassword" component={NewPasswordScreen} />
      </Stack.Navigator>
    </NavigationContainer>
  );
}
