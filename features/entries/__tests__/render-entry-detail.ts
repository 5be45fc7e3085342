import { buildEntry } from '@/test/factories';
import { createSignedInPhone } from '@/test/fake-phone';
import { pressControl, renderApp } from '@/test/render-app';
import type { Account, Entry } from '@/types/api';

/** Opens Entry Detail. The returned `entry` is the fake server's row. */
export async function renderEntryDetail(
  fields: Partial<Entry> = {},
  account: Partial<Account> = {},
) {
  const phone = await createSignedInPhone(account);
  const entry = buildEntry(fields);
  phone.user.entries.push(entry);
  await renderApp(phone);
  await pressControl(new RegExp(entry.rawText));
  return { ...phone, entry };
}
