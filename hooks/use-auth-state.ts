import { createContext } from 'react';
import { type StoreApi, useStore } from 'zustand';

import { useRequiredContext } from '@/hooks/use-required-context';
import type { AuthState } from '@/services/session/auth-store';

export const AuthStoreContext = createContext<StoreApi<AuthState> | null>(null);

export function useAuthState(): AuthState {
  return useStore(useRequiredContext(AuthStoreContext, 'AuthStoreContext'));
}
