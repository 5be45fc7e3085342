import { useCallback, useRef, useState } from 'react';

import { useServices } from '@/hooks/use-services';
import { useSession } from '@/hooks/use-session';
import { createReading } from '@/services/api/readings';
import { waitForEmptyQueue } from '@/services/sync/wait-for-empty-queue';
import { cacheReading } from '@/store/snapshot-cache';
import type { Period } from '@/types/api';

export type ReadingGeneration = {
  isWriting: boolean;
  error: unknown;
  generateReading: (options: { regenerate: boolean }) => Promise<void>;
};

export function useReadingGeneration(period: Period, startDate: string): ReadingGeneration {
  const { generateId } = useServices();
  const session = useSession();
  const [state, setState] = useState<Omit<ReadingGeneration, 'generateReading'>>({
    isWriting: false,
    error: null,
  });
  // Kept until a request succeeds, so that retrying after a lost response costs no second credit.
  const idempotencyKey = useRef<string | null>(null);

  const generateReading = useCallback(
    async ({ regenerate }: { regenerate: boolean }) => {
      setState({ isWriting: true, error: null });
      const key = (idempotencyKey.current ??= generateId());
      try {
        await waitForEmptyQueue(session);
        const reading = await createReading(session.api, { period, startDate, regenerate }, key);
        session.stores.journal
          .getState()
          .updateSnapshot((snapshot) => cacheReading(snapshot, { period, startDate }, reading));
        idempotencyKey.current = null;
        setState({ isWriting: false, error: null });
      } catch (error) {
        setState({ isWriting: false, error });
      }
      session.sync.markStale(({ type }) => type === 'account' || type === 'reading');
    },
    [session, generateId, period, startDate],
  );

  return { ...state, generateReading };
}
