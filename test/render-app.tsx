import { act, cleanupAsync, fireEvent, render, screen } from '@testing-library/react-native';
import { AppState, type AppStateStatus } from 'react-native';

import { createApp } from '@/app/create-app';
import type { Phone } from '@/test/fake-phone';

const appStateListeners = new Set<(state: AppStateStatus) => void>();

afterEach(() => {
  jest.clearAllTimers();
  appStateListeners.clear();
});

/** Runs the timers that are due within `durationMs`, and every request and render that they cause. */
export function advanceTime(durationMs = 50) {
  return act(() => jest.advanceTimersByTimeAsync(durationMs));
}

/** Runs `action` inside React's `act`, then lets the app react to it. */
export async function performAction(action: () => unknown) {
  await act(async () => action());
  await advanceTime();
}

/** Renders the whole app on `phone`. Calling it again on the same phone is a restart. */
export async function renderApp(phone: Phone) {
  await cleanupAsync();
  jest.clearAllTimers();
  appStateListeners.clear();
  phone.network.listeners.clear();
  phone.server.sockets.clear();
  jest.mocked(AppState.addEventListener).mockImplementation((_type, listener) => {
    appStateListeners.add(listener);
    return { remove: () => appStateListeners.delete(listener) };
  });
  const App = createApp(phone.services);
  render(<App />);
  // One pass opens the stores, and the next runs the requests of the first screen.
  await advanceTime();
  await advanceTime();
}

export function setAppState(state: AppStateStatus) {
  return performAction(() => [...appStateListeners].forEach((listener) => listener(state)));
}

export async function pressControl(name: string | RegExp, role = 'button') {
  fireEvent.press(screen.getByRole(role, { name }));
  await advanceTime();
  await advanceTime();
}

export async function typeText(label: string | RegExp, text: string) {
  fireEvent.changeText(screen.getByLabelText(label), text);
  await advanceTime();
}
