import type { Connectivity } from '@/services/device/connectivity';

import { getDevOption } from '@/dev/dev-options';

/**
 * Follows the browser's online and offline events. It starts online, since a computer without a
 * network still reaches its own server; `?network=offline` starts it offline.
 */
export const browserConnectivity: Connectivity = {
  subscribe(listener) {
    const controller = new AbortController();
    const { signal } = controller;
    globalThis.addEventListener?.('online', () => listener(true), { signal });
    globalThis.addEventListener?.('offline', () => listener(false), { signal });
    listener(getDevOption('network') !== 'offline');
    return () => controller.abort();
  },
};
