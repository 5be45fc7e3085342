import { ApiError } from '@/services/api/api-error';
import type { ApiClient } from '@/services/api/client';
import type { Services } from '@/services/services';
import { isAffected, listChanges } from '@/services/sync/changes';
import { getRefusalCode, handleRefusal } from '@/services/sync/refusals';
import { ResourceTracker } from '@/services/sync/resource-tracker';
import { fetchResource, hasResource, type Resource } from '@/services/sync/resources';
import { sendMutation } from '@/services/sync/send-mutation';
import type { JournalState } from '@/store/journal-store';
import type { Mutation, QueuedMutation } from '@/store/mutations';
import type { UserStores } from '@/store/user-stores';
import type { Change } from '@/types/api';
import { getBackoffDelayMs } from '@/utils/backoff';

type Timer = ReturnType<typeof setTimeout>;

/**
 * Sends the queue and fetches snapshots, with one request in flight. A snapshot is fetched only
 * while nothing waits to be sent, so it never contains a mutation that is still queued.
 */
export class SyncLoop {
  private readonly tracker = new ResourceTracker();
  /** Mutations that wait for their Undo to expire, by id. They have never been sent. */
  private readonly undoTimers = new Map<string, Timer>();
  private retryTimer: Timer | undefined;
  private isRunning = false;
  private isStopped = false;

  constructor(
    private readonly stores: UserStores,
    private readonly api: ApiClient,
    private readonly services: Pick<Services, 'generateId' | 'photoSource'>,
  ) {}

  /** Shows `mutation` at once, stores it, and sends it after all earlier ones. */
  enqueue(mutation: Mutation, id = this.services.generateId()): void {
    this.cancelFetchBackoff();
    this.getState().enqueueMutation({ id, mutation });
    void this.run();
  }

  /**
   * Enqueues a deletion, and lets later mutations pass it for `delayMs`.
   * Returns the function that undoes it during that time.
   */
  enqueueUndoable(mutation: Mutation, delayMs: number): () => void {
    const id = this.services.generateId();
    const timer = setTimeout(() => {
      this.undoTimers.delete(id);
      void this.run();
    }, delayMs);
    this.undoTimers.set(id, timer);
    this.enqueue(mutation, id);
    return () => {
      clearTimeout(timer);
      if (this.undoTimers.delete(id)) this.getState().discardMutation(id);
    };
  }

  /** Moves the mutation that keeps failing to `rejected`, so that later ones are sent. */
  setAsideHead(): void {
    const head = this.findHead();
    if (head) this.getState().rejectMutation(head.id, 'set_aside');
    this.stores.status.setState({ failureCount: 0 });
    this.refresh();
  }

  discardRejected({ id, mutation }: QueuedMutation): void {
    this.getState().discardMutation(id);
    void this.deleteLocalPhoto(mutation);
  }

  /** Keeps `resource` fresh until the returned function is called. */
  watch(resource: Resource): () => void {
    const unwatch = this.tracker.watch(resource);
    this.cancelFetchBackoff();
    // A resource that the cache has evicted is stale again.
    this.markStale((tracked) => !hasResource(this.getState().snapshot, tracked));
    return unwatch;
  }

  handleChanges(changes: Change[]): void {
    this.markStale((resource) => changes.some((change) => isAffected(resource, change)));
  }

  markStale(isMatch: (resource: Resource) => boolean): void {
    this.tracker.markStale(isMatch);
    void this.run();
  }

  /** Ends any backoff and refetches everything on screen. */
  refresh(): void {
    this.cancelBackoff();
    this.markStale(() => true);
  }

  stop(): void {
    this.isStopped = true;
    this.cancelBackoff();
    this.undoTimers.forEach((timer) => clearTimeout(timer));
  }

  private getState(): JournalState {
    return this.stores.journal.getState();
  }

  private findHead(): QueuedMutation | undefined {
    return this.getState().queue.find(({ id }) => !this.undoTimers.has(id));
  }

  private findNextTask(): (() => Promise<void>) | null {
    const { isOnline } = this.stores.status.getState();
    if (this.isStopped || !isOnline || this.retryTimer !== undefined) return null;
    const head = this.findHead();
    return head
      ? () => this.sendHead(head)
      : this.tracker.createLoadTask((resource) => this.loadResource(resource));
  }

  private async run(): Promise<void> {
    if (this.isRunning) return;
    this.isRunning = true;
    for (let task = this.findNextTask(); task; task = this.findNextTask()) {
      try {
        await task();
        this.stores.status.setState({ failureCount: 0 });
      } catch (error) {
        if (!this.isStopped) this.startBackoff(error);
      }
    }
    this.isRunning = false;
  }

  private async sendHead(head: QueuedMutation): Promise<void> {
    try {
      await sendMutation(this.api, this.services.photoSource, head);
      // Once stopped, the stores no longer persist: the next sign-in replays the mutation.
      if (this.isStopped) return;
      this.getState().acknowledgeMutation(head);
      void this.deleteLocalPhoto(head.mutation);
    } catch (error) {
      const refusalCode = getRefusalCode(error);
      if (refusalCode === null) throw error;
      handleRefusal(this.stores, head, refusalCode);
    }
    this.handleChanges(listChanges(head.mutation));
  }

  private async loadResource(resource: Resource): Promise<void> {
    const update = await fetchResource(this.api, resource);
    this.getState().updateSnapshot(update);
  }

  private async deleteLocalPhoto(mutation: Mutation): Promise<void> {
    if (mutation.type !== 'createPhotoEntry') return;
    // The stored queue must stop naming the file before the file goes.
    await this.stores.saveChanges();
    if (this.stores.status.getState().hasStorageError) return;
    await this.services.photoSource.deletePhoto(mutation.photoId);
  }

  private startBackoff(error: unknown): void {
    const failureCount = this.stores.status.getState().failureCount + 1;
    const retryAfterMs = error instanceof ApiError ? error.retryAfterMs : null;
    this.retryTimer = setTimeout(
      () => {
        this.cancelBackoff();
        void this.run();
      },
      retryAfterMs ?? getBackoffDelayMs(failureCount),
    );
    this.stores.status.setState({ failureCount });
  }

  private cancelBackoff(): void {
    clearTimeout(this.retryTimer);
    this.retryTimer = undefined;
  }

  /** A failed fetch must not delay what the user does next. A failed mutation does, to keep the order. */
  private cancelFetchBackoff(): void {
    if (!this.findHead()) this.cancelBackoff();
  }
}
