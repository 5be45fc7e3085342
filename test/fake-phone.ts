import { randomUUID } from 'node:crypto';

import { placeholderAdSlot } from '@/dev/placeholder-ad-slot';
import { createRecordingNotifier } from '@/dev/recording-notifier';
import type { Services } from '@/services/services';
import { createAuthStore } from '@/services/session/auth-store';
import { writeCredentials } from '@/services/session/stored-credentials';
import { createFakeClock } from '@/test/fake-clock';
import { createFakeNetwork } from '@/test/fake-network';
import { createFakePhotoSource } from '@/test/fake-photo-source';
import {
  createFakeHealthStore,
  createFakePedometer,
  createFakePermission,
} from '@/test/fake-sensors';
import { FakeServer } from '@/test/fake-server/fake-server';
import { createFakeStorage, createFakeTokenStore } from '@/test/fake-storage';
import { createSandboxBilling } from '@/test/sandbox-billing';
import type { Account } from '@/types/api';

/** A signed-out phone with a fake for every service. */
export function createPhone(clock = createFakeClock(), server = new FakeServer(clock)) {
  const network = createFakeNetwork(server);
  const notificationAccess = createFakePermission();
  const services = {
    apiUrl: 'http://api.test',
    fetch: network.fetch,
    openSocket: server.openSocket,
    generateId: () => randomUUID(),
    clock,
    storage: createFakeStorage(),
    tokenStore: createFakeTokenStore(),
    connectivity: network,
    photoSource: createFakePhotoSource(),
    pedometer: createFakePedometer(),
    healthStore: createFakeHealthStore(),
    notifier: { ...notificationAccess, ...createRecordingNotifier(notificationAccess) },
    fileSharer: { shareCsv: jest.fn(), deleteSharedFiles: jest.fn() },
    billing: createSandboxBilling({ storage: createFakeStorage(), generateId: randomUUID }),
    adSlot: placeholderAdSlot,
    openSystemSettings: jest.fn(),
  } satisfies Services;
  return { server, network, services };
}

export type Phone = ReturnType<typeof createPhone>;

/** A phone that holds the credentials of a new user. The app is not running yet. */
export async function createSignedInPhone(account: Partial<Account> = {}) {
  const phone = createPhone();
  const user = phone.server.addUser(account);
  await writeCredentials(phone.services, phone.server.createCredentials(user));
  return { ...phone, user };
}

/** Starts the app's stores and sync loop without rendering a screen. */
export async function launchHeadless({ services }: Phone) {
  const authStore = createAuthStore(services);
  await authStore.getState().restoreSession();

  function getSession() {
    const { phase } = authStore.getState();
    if (phase.name !== 'signedIn')
      throw new Error(`Expected phase signedIn, received ${phase.name}`);
    return phase.session;
  }

  return { authStore, getSession };
}
