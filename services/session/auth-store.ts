import { createStore, type StoreApi } from 'zustand';

import { deleteAccount } from '@/services/api/account';
import { revokeToken } from '@/services/api/auth';
import type { Services } from '@/services/services';
import { openSession, type Session } from '@/services/session/session';
import {
  type Credentials,
  deleteCredentials,
  readCredentials,
  writeCredentials,
} from '@/services/session/stored-credentials';
import { removeAllUserData, removeCachedUserData } from '@/store/user-stores';

export type SignOutReason = 'requested' | 'expired' | 'deleted';

export type AuthPhase =
  | { name: 'loading' }
  /** Stored data could not be read. `userId` is null when the credentials are what is unreadable. */
  | { name: 'unreadable'; userId: string | null }
  | { name: 'signedOut'; reason?: SignOutReason; email?: string }
  | { name: 'signedIn'; session: Session };

export type AuthState = {
  phase: AuthPhase;
  restoreSession: () => Promise<void>;
  startSession: (credentials: Credentials) => Promise<void>;
  /** Keeps unsent changes on the phone for this user's next sign-in. */
  signOut: () => Promise<void>;
  /** Deletes the account on the server, then everything that the phone holds of it. */
  deleteAccount: () => Promise<void>;
  discardUnreadableData: () => Promise<void>;
};

export function createAuthStore(services: Services): StoreApi<AuthState> {
  const { storage, photoSource, notifier, fileSharer } = services;
  // The server closes the socket as unauthorized before it answers the deletion request.
  let isDeletingAccount = false;

  return createStore<AuthState>((set, get) => {
    function getSession(): Session | null {
      const { phase } = get();
      return phase.name === 'signedIn' ? phase.session : null;
    }

    async function activateSession(credentials: Credentials): Promise<void> {
      function handleUnauthorized(): void {
        const session = getSession();
        if (session?.token === credentials.token && !isDeletingAccount) {
          void endSession(session, 'expired');
        }
      }
      try {
        set({
          phase: {
            name: 'signedIn',
            session: await openSession(services, credentials, handleUnauthorized),
          },
        });
      } catch {
        set({ phase: { name: 'unreadable', userId: credentials.user.id } });
      }
    }

    async function deleteQueuedPhotos({ stores }: Session): Promise<void> {
      const { queue, rejected } = stores.journal.getState();
      for (const { mutation } of [...queue, ...rejected]) {
        if (mutation.type === 'createPhotoEntry') await photoSource.deletePhoto(mutation.photoId);
      }
    }

    async function endSession(session: Session, reason: SignOutReason): Promise<void> {
      const { email } = session.stores.journal.getState().journal.account;
      const isDeleted = reason === 'deleted';
      set({ phase: { name: 'signedOut', reason, email: isDeleted ? undefined : email } });
      await session.close();
      const removeUserData = isDeleted ? removeAllUserData : removeCachedUserData;
      await Promise.all([
        deleteCredentials(services),
        removeUserData(storage, session.userId),
        photoSource.clearCaches(),
        notifier.replaceReminders([]),
        fileSharer.deleteSharedFiles(),
        isDeleted && deleteQueuedPhotos(session),
      ]);
    }

    return {
      phase: { name: 'loading' },

      async restoreSession() {
        try {
          const credentials = await readCredentials(services);
          if (credentials) await activateSession(credentials);
          else set({ phase: { name: 'signedOut' } });
        } catch {
          set({ phase: { name: 'unreadable', userId: null } });
        }
      },

      async startSession(credentials) {
        await writeCredentials(services, credentials);
        await activateSession(credentials);
      },

      async signOut() {
        const session = getSession();
        if (!session) return;
        await endSession(session, 'requested');
        // Offline, the token cannot be revoked. The phone has forgotten it, and it expires unused.
        await revokeToken(session.api).catch(() => undefined);
      },

      async deleteAccount() {
        const session = getSession();
        if (!session) return;
        isDeletingAccount = true;
        try {
          await deleteAccount(session.api);
        } catch (error) {
          // If the token had expired, the next request leads to sign-in.
          session.sync.refresh();
          throw error;
        } finally {
          isDeletingAccount = false;
        }
        await endSession(session, 'deleted');
      },

      async discardUnreadableData() {
        const { phase, restoreSession } = get();
        if (phase.name !== 'unreadable') return;
        await (phase.userId === null
          ? deleteCredentials(services)
          : removeAllUserData(storage, phase.userId));
        await restoreSession();
      },
    };
  });
}
