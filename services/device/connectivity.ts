import { addEventListener, configure } from '@react-native-community/netinfo';

export type Connectivity = {
  /** Calls `listener` with the current state and after each change. Returns the unsubscribe function. */
  subscribe: (listener: (isOnline: boolean) => void) => () => void;
};

// By default NetInfo polls a Google address on iOS to test reachability, which the app does not use.
configure({ reachabilityShouldRun: () => false });

export const netInfoConnectivity: Connectivity = {
  // An unknown state counts as online: a failed request costs less than one that is never sent.
  subscribe: (listener) => addEventListener(({ isConnected }) => listener(isConnected !== false)),
};
