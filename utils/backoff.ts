const FIRST_DELAY_MS = 500;
const MAX_DELAY_MS = 30_000;

/** Capped exponential backoff, with jitter so that phones do not all return at once. */
export function getBackoffDelayMs(failureCount: number): number {
  const delayMs = Math.min(MAX_DELAY_MS, FIRST_DELAY_MS * 2 ** (failureCount - 1));
  return delayMs * (0.75 + Math.random() / 4);
}
