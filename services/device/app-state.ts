import { AppState, type AppStateStatus } from 'react-native';

function subscribeToAppState(expectedState: AppStateStatus, listener: () => void): () => void {
  const subscription = AppState.addEventListener('change', (state) => {
    if (state === expectedState) listener();
  });
  return () => subscription.remove();
}

export function subscribeToForeground(listener: () => void): () => void {
  return subscribeToAppState('active', listener);
}

export function subscribeToBackground(listener: () => void): () => void {
  return subscribeToAppState('background', listener);
}

/** Runs `task` now and on each return to the foreground. Returns the function that stops it. */
export function runWhenActive(task: () => void): () => void {
  task();
  return subscribeToForeground(task);
}
