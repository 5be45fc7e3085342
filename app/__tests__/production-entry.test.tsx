import { render, screen } from '@testing-library/react-native';
import { registerRootComponent } from 'expo';

import { advanceTime } from '@/test/render-app';

jest.mock('expo', () => ({
  ...jest.requireActual('expo'),
  registerRootComponent: jest.fn(),
  isRunningInExpoGo: () => false,
}));

// jest-expo stands in for most native modules, but not for these.
jest.mock('expo-notifications/build/NotificationChannelManager', () => ({}));
jest.mock('expo-notifications/build/NotificationChannelGroupManager', () => ({}));
jest.mock('expo-sensors/build/ExpoLightSensor', () => ({}));
jest.mock('react-native-nitro-modules', () => ({
  NitroModules: { createHybridObject: () => new Proxy({}, { get: () => jest.fn() }) },
}));

test('the production entry point boots to Welcome', async () => {
  process.env.EXPO_PUBLIC_API_URL = 'https://api.example.com';
  jest.requireActual('@/index');
  const [App] = jest.mocked(registerRootComponent).mock.lastCall!;

  render(<App />);
  await advanceTime();

  expect(screen.getByRole('button', { name: 'Create account' })).toBeOnTheScreen();
});
