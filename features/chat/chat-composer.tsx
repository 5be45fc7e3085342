import type { ReactElement } from 'react';
import { useStore } from 'zustand';

import { Composer } from '@/components/composer';
import { useSession } from '@/hooks/use-session';
import { API_LIMITS } from '@/types/api-limits';
import { validateLength } from '@/utils/validation';

type Props = { canSend: boolean; onSend: (text: string) => void };

export function ChatComposer({ canSend, onSend }: Props): ReactElement {
  const { chatDraft } = useSession().stores;
  const text = useStore(chatDraft, (draft) => draft.text);
  const error = validateLength(text.trim(), { maxLength: API_LIMITS.ChatCreate.text.maxLength });

  function sendDraft(): void {
    if (text.trim() === '') return;
    onSend(text.trim());
    chatDraft.setState({ text: '' });
  }

  return (
    <Composer
      label="Message"
      placeholder="Ask about meals or your day"
      sendLabel="Send message"
      value={text}
      error={error}
      isSendDisabled={!canSend || error !== undefined}
      onChangeText={(nextText) => chatDraft.setState({ text: nextText })}
      onSend={sendDraft}
    />
  );
}
