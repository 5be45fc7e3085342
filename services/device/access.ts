import type { Access } from '@/store/status-store';

/** A device service that needs the user's permission. */
export type AccessControl = {
  getAccess: () => Promise<Access>;
  /** Shows the system's prompt, if the system still allows one. */
  requestAccess: () => Promise<Access>;
};
