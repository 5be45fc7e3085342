import AsyncStorage from '@react-native-async-storage/async-storage';
import { randomUUID } from 'expo-crypto';

import { createSystemClock } from '@/services/device/clock';
import type { Services } from '@/services/services';

/** The services that need no permission or hardware, and so no stand-in during development. */
export const runtimeServices = {
  fetch: (request, init) => fetch(request, init),
  openSocket: (url) => new WebSocket(url),
  generateId: randomUUID,
  clock: createSystemClock(),
  storage: AsyncStorage,
} satisfies Partial<Services>;
