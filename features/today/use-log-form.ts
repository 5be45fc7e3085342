import { useState } from 'react';
import { useStore } from 'zustand';

import { useLogEntry } from '@/features/entries/use-log-entry';
import { useSession } from '@/hooks/use-session';
import type { EntryKind } from '@/types/api';
import { API_LIMITS } from '@/types/api-limits';
import { validateRequiredText } from '@/utils/validation';

export type KindChoice = EntryKind | 'auto';

type LogForm = {
  text: string;
  kind: KindChoice;
  error: string | undefined;
  setText: (text: string) => void;
  setKind: (kind: KindChoice) => void;
  /** Logs the text and clears the form. Returns false, and keeps the text, if it is invalid. */
  submitForm: () => boolean;
};

export function useLogForm(date: string): LogForm {
  const { logDraft } = useSession().stores;
  const logEntry = useLogEntry();
  const text = useStore(logDraft, (draft) => draft.text);
  const [kind, setKind] = useState<KindChoice>('auto');
  const [refusedText, setRefusedText] = useState<string | null>(null);
  const error = validateRequiredText(
    text,
    API_LIMITS.EntryCreate.rawText,
    'Write what you ate or did first.',
  );

  function setText(nextText: string): void {
    setRefusedText(null);
    logDraft.setState({ text: nextText });
  }

  function submitForm(): boolean {
    if (error !== undefined) {
      setRefusedText(text);
      return false;
    }
    logEntry({ rawText: text.trim(), kind, date });
    setText('');
    setKind('auto');
    return true;
  }

  return {
    text,
    kind,
    error: text === refusedText ? error : undefined,
    setText,
    setKind,
    submitForm,
  };
}
