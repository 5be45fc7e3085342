import type { Clock } from '@/services/device/clock';
import type { Connectivity } from '@/services/device/connectivity';
import type { HealthStore } from '@/services/device/health-store';
import type { Notifier } from '@/services/device/notifier';
import type { Pedometer } from '@/services/device/pedometer';
import type { PhotoSource } from '@/services/device/photo-source';
import type { TokenStore } from '@/services/device/token-store';
import type { KeyValueStorage } from '@/store/storage';

export type Socket = Pick<WebSocket, 'send' | 'close' | 'onopen' | 'onmessage' | 'onclose'>;

/** Everything outside the app's own code. An entry point hands these to `createApp`. */
export type Services = {
  apiUrl: string;
  fetch: (request: Request, init: RequestInit) => Promise<Response>;
  openSocket: (url: string) => Socket;
  generateId: () => string;
  clock: Clock;
  storage: KeyValueStorage;
  tokenStore: TokenStore;
  connectivity: Connectivity;
  photoSource: PhotoSource;
  pedometer: Pedometer;
  healthStore: HealthStore;
  notifier: Notifier;
  /** Opens Dayleaf's page in the phone's Settings. */
  openSystemSettings: () => void;
};
