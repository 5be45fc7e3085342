import type { Services } from '@/services/services';
import { readState, rejectUnknownVersion, type StorageFormat, writeState } from '@/store/storage';
import type { Account, Schemas } from '@/types/api';

export type Credentials = Schemas['SessionResponse'];

const KEY_PREFIX = 'dayleaf.';
const USER_FORMAT: StorageFormat<Account> = {
  name: 'signed-in-user',
  version: 1,
  migrate: rejectUnknownVersion,
};

/** A token without its user is ignored: the iOS keychain outlives a reinstall. */
export async function readCredentials({
  storage,
  tokenStore,
}: Services): Promise<Credentials | null> {
  const [token, user] = await Promise.all([
    tokenStore.readToken(),
    readState(storage, KEY_PREFIX, USER_FORMAT),
  ]);
  return token !== null && user !== null ? { token, user } : null;
}

export async function writeCredentials(
  services: Services,
  { token, user }: Credentials,
): Promise<void> {
  // Deleted first, so that a crash between the writes cannot pair one user's queue with another's token.
  await deleteCredentials(services);
  await services.tokenStore.writeToken(token);
  await writeState(services.storage, KEY_PREFIX, USER_FORMAT, user);
}

export async function deleteCredentials({ storage, tokenStore }: Services): Promise<void> {
  await Promise.all([
    tokenStore.deleteToken(),
    storage.multiRemove([KEY_PREFIX + USER_FORMAT.name]),
  ]);
}
