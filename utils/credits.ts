import type { Account, Counter } from '@/types/api';

/** Cached usage counts only until its reset, so the result is right offline too. */
export function countCreditsLeft({ usage, limits }: Account, counter: Counter, now: Date): number {
  const usedCount = now < new Date(usage.resetsAt) ? usage[counter] : 0;
  return Math.max(0, limits[counter] - usedCount);
}

export const COUNTER_LABELS: Record<Counter, string> = {
  parses: 'Text estimates',
  photos: 'Photo estimates',
  chats: 'Chat messages',
  readings: 'Readings',
};
