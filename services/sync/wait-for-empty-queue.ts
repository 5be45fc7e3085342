import type { Session } from '@/services/session/session';

/**
 * Sends the queue now, for a request that must see every entry. Resolves to true once the queue is
 * empty, and to false as soon as the phone is offline or a request fails.
 */
export function waitForEmptyQueue({ stores, sync }: Session): Promise<boolean> {
  return new Promise((resolve) => {
    function checkProgress(): void {
      const isEmpty = stores.journal.getState().queue.length === 0;
      const { isOnline, failureCount } = stores.status.getState();
      if (!isEmpty && isOnline && failureCount === 0) return;
      subscriptions.forEach((unsubscribe) => unsubscribe());
      resolve(isEmpty);
    }

    if (stores.status.getState().failureCount > 0) {
      stores.status.setState({ failureCount: 0 });
      sync.refresh();
    }
    const subscriptions = [
      stores.journal.subscribe(checkProgress),
      stores.status.subscribe(checkProgress),
    ];
    checkProgress();
  });
}
