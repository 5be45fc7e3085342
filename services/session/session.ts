import { type ApiClient, createApiClient } from '@/services/api/client';
import type { Services } from '@/services/services';
import { SyncLoop } from '@/services/sync/sync-loop';
import { startSyncTriggers } from '@/services/sync/sync-triggers';
import { openUserStores, type UserStores } from '@/store/user-stores';
import type { Schemas } from '@/types/api';

/** Everything that belongs to the signed-in user. */
export type Session = {
  userId: string;
  token: string;
  api: ApiClient;
  stores: UserStores;
  sync: SyncLoop;
  close: () => Promise<void>;
};

export async function openSession(
  services: Services,
  { token, user }: Schemas['SessionResponse'],
  onUnauthorized: () => void,
): Promise<Session> {
  const stores = await openUserStores(services.storage, user);
  const api = createApiClient(services, { token, onUnauthorized });
  const sync = new SyncLoop(stores, api, services);
  const stopTriggers = startSyncTriggers(services, { token, api, stores, sync, onUnauthorized });

  function close(): Promise<void> {
    stopTriggers();
    sync.stop();
    return stores.close();
  }

  return { userId: user.id, token, api, stores, sync, close };
}
