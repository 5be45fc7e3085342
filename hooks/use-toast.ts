import { createContext } from 'react';

import { useRequiredContext } from '@/hooks/use-required-context';

export type Toast = { message: string; action?: { label: string; onPress: () => void } };

export const TOAST_DURATION_MS = 5000;

export const ToastContext = createContext<((toast: Toast) => void) | null>(null);

/** Returns the function that shows a toast. */
export function useToast(): (toast: Toast) => void {
  return useRequiredContext(ToastContext, 'ToastContext');
}
