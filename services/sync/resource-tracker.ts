import type { Resource } from '@/services/sync/resources';

type TrackedResource = {
  resource: Resource;
  watcherCount: number;
  isStale: boolean;
  hasFailed: boolean;
};

/** Lower is sooner: what a screen draws, then what supports it, then what failed last time. */
function getPriority({ resource, hasFailed }: TrackedResource): number {
  if (hasFailed) return 2;
  return ['day', 'summary', 'reading'].includes(resource.type) ? 0 : 1;
}

/** Tracks which resources are on screen, and which of those need fetching. */
export class ResourceTracker {
  private readonly resourcesByKey = new Map<string, TrackedResource>();

  /** Returns the function that ends the watch. */
  watch(resource: Resource): () => void {
    const key = JSON.stringify(resource, Object.keys(resource).sort());
    const tracked = this.resourcesByKey.get(key) ?? {
      resource,
      watcherCount: 0,
      isStale: true,
      hasFailed: false,
    };
    this.resourcesByKey.set(key, tracked);
    tracked.watcherCount += 1;
    return () => {
      tracked.watcherCount -= 1;
    };
  }

  markStale(isMatch: (resource: Resource) => boolean): void {
    this.resourcesByKey.forEach((tracked) => {
      tracked.isStale ||= isMatch(tracked.resource);
    });
  }

  /** Returns a task that passes the most urgent stale resource to `load`, or null if there is none. */
  createLoadTask(load: (resource: Resource) => Promise<void>): (() => Promise<void>) | null {
    const [tracked] = [...this.resourcesByKey.values()]
      .filter(({ isStale, watcherCount }) => isStale && watcherCount > 0)
      .sort((first, second) => getPriority(first) - getPriority(second));
    if (!tracked) return null;

    return async () => {
      // Cleared first, so that a change during the request marks it stale again.
      Object.assign(tracked, { isStale: false, hasFailed: false });
      try {
        await load(tracked.resource);
      } catch (error) {
        Object.assign(tracked, { isStale: true, hasFailed: true });
        throw error;
      }
    };
  }
}
