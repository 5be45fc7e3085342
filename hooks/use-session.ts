import { createContext } from 'react';
import { useStore } from 'zustand';

import { useRequiredContext } from '@/hooks/use-required-context';
import type { Session } from '@/services/session/session';
import type { Status } from '@/store/status-store';

export const SessionContext = createContext<Session | null>(null);

export function useSession(): Session {
  return useRequiredContext(SessionContext, 'SessionContext');
}

export function useStatus<Value>(select: (status: Status) => Value): Value {
  return useStore(useSession().stores.status, select);
}
