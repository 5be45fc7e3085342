import type { ApiClient } from '@/services/api/client';
import { subscribeToForeground } from '@/services/device/app-state';
import type { Services } from '@/services/services';
import { createEventSocket } from '@/services/sync/event-socket';
import type { Resource } from '@/services/sync/resources';
import type { SyncLoop } from '@/services/sync/sync-loop';
import { getDay } from '@/store/journal';
import type { UserStores } from '@/store/user-stores';

type Options = {
  token: string;
  api: ApiClient;
  stores: UserStores;
  sync: SyncLoop;
  onUnauthorized: () => void;
};

const PENDING_POLL_INTERVAL_MS = 3000;

/** A socket that is ready this soon after a refresh has missed too little to justify another. */
const REFRESH_REUSE_MS = 2000;

/** Connects `sync` to everything that can make a snapshot stale. Returns the function that disconnects it. */
export function startSyncTriggers(
  services: Services,
  { token, api, stores, sync, onUnauthorized }: Options,
): () => void {
  const { clock, connectivity } = services;
  let refreshedAtMs: number | null = null;
  let isStopped = false;

  const events = createEventSocket(services, token, {
    onReady() {
      if (refreshedAtMs === null || clock.getInstant().getTime() - refreshedAtMs > REFRESH_REUSE_MS)
        sync.refresh();
      else sync.markStale(hasPendingEntry);
      refreshedAtMs = null;
    },
    onChange: (change) => sync.handleChanges([change]),
    onUnauthorized,
  });

  function reportTimeZone(): void {
    const timeZone = clock.getTimeZone();
    const { journal, rejected } = stores.journal.getState();
    const wasRefused = rejected.some(
      ({ mutation }) => mutation.type === 'updateAccount' && mutation.changes.timeZone === timeZone,
    );
    if (timeZone !== journal.account.timeZone && !wasRefused)
      sync.enqueue({ type: 'updateAccount', changes: { timeZone } });
  }

  function resumeSync(): void {
    if (!stores.status.getState().isOnline) return events.disconnect();
    reportTimeZone();
    refreshedAtMs = clock.getInstant().getTime();
    sync.refresh();
    // Always a new socket: one that was open in the background can be dead without having closed.
    events.connect();
  }

  function hasPendingEntry(resource: Resource): boolean {
    if (resource.type !== 'day') return false;
    const { entries } = getDay(stores.journal.getState().snapshot, resource.date);
    return entries.some(({ status }) => status === 'pending');
  }

  let lastReportedOnline: boolean | undefined;
  function handleConnectivity(isOnline: boolean): void {
    // NetInfo also reports changes of signal strength.
    if (isOnline === lastReportedOnline) return;
    lastReportedOnline = isOnline;
    stores.status.setState({ isOnline, failureCount: 0 });
    resumeSync();
  }

  function handleForeground(): void {
    if (stores.status.getState().isOnline) return resumeSync();
    // iOS reports no network change that happens in the background, so "offline" may be outdated.
    api
      .request((http) => http.GET('/healthz'))
      .then(
        () => !isStopped && handleConnectivity(true),
        () => undefined,
      );
  }

  const pollTimer = setInterval(() => sync.markStale(hasPendingEntry), PENDING_POLL_INTERVAL_MS);
  const subscriptions = [
    connectivity.subscribe(handleConnectivity),
    subscribeToForeground(handleForeground),
    sync.watch({ type: 'account' }),
  ];

  return () => {
    isStopped = true;
    clearInterval(pollTimer);
    subscriptions.forEach((unsubscribe) => unsubscribe());
    events.disconnect();
  };
}
