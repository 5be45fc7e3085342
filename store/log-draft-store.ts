import type { LocalStoreDefinition } from '@/store/local-store';
import { rejectUnknownVersion } from '@/store/storage';

/** The log bar's unsent text. */
export type LogDraftState = { text: string };

export const LOG_DRAFT_STORE: LocalStoreDefinition<LogDraftState> = {
  name: 'log-draft',
  version: 1,
  migrate: rejectUnknownVersion,
  initialState: { text: '' },
};
