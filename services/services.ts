import type { AdSlot } from '@/services/device/ad-slot';
import type { Billing } from '@/services/device/billing';
import type { Clock } from '@/services/device/clock';
import type { Connectivity } from '@/services/device/connectivity';
import type { FileSharer } from '@/services/device/file-sharer';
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
  fileSharer: FileSharer;
  billing: Billing;
  adSlot: AdSlot;
  /** Opens Dayleaf's page in the phone's Settings. */
  openSystemSettings: () => void;
};
