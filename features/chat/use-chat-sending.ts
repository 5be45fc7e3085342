import { useEffect, useState } from 'react';
import { useStore } from 'zustand';

import { useJournal } from '@/hooks/use-journal';
import { useSession } from '@/hooks/use-session';
import { sendChatMessage } from '@/services/api/chat';
import { playLightHaptic } from '@/services/device/haptics';
import { waitForEmptyQueue } from '@/services/sync/wait-for-empty-queue';
import type { Journal } from '@/store/journal';
import type { OutgoingMessage } from '@/store/local-stores';
import type { ChatMessage } from '@/types/api';

export type ChatSending = {
  /** Messages without a reply: the one being sent, and those that failed. */
  outgoingMessages: OutgoingMessage[];
  sendingId: string | null;
  sendMessage: (message: OutgoingMessage) => Promise<void>;
  /** Moves a failed message back into the text field. */
  editMessage: (message: OutgoingMessage) => void;
};

function isInHistory(chat: Journal['chat'], message: OutgoingMessage): boolean {
  return chat?.messages.some(({ id }) => id === message.id) ?? false;
}

function appendExchange(snapshot: Journal, message: OutgoingMessage, reply: ChatMessage): Journal {
  const { chat } = snapshot;
  if (chat === null || isInHistory(chat, message)) return snapshot;
  const question: ChatMessage = {
    ...message,
    role: 'user',
    suggestions: [],
    createdAt: reply.createdAt,
  };
  return { ...snapshot, chat: { ...chat, messages: [...chat.messages, question, reply] } };
}

export function useChatSending(): ChatSending {
  const session = useSession();
  const { chatDraft, journal } = session.stores;
  const chat = useJournal((current) => current.chat);
  const storedMessages = useStore(chatDraft, (draft) => draft.outgoingMessages);
  const [sendingId, setSendingId] = useState<string | null>(null);

  // Also covers a message whose reply was lost on the way, and arrived with the history instead.
  useEffect(() => {
    chatDraft.setState((draft) => ({
      outgoingMessages: draft.outgoingMessages.filter((message) => !isInHistory(chat, message)),
    }));
  }, [chatDraft, chat]);

  function listOtherMessages(message: OutgoingMessage): OutgoingMessage[] {
    return storedMessages.filter(({ id }) => id !== message.id);
  }

  async function sendMessage(message: OutgoingMessage): Promise<void> {
    chatDraft.setState({ outgoingMessages: [...listOtherMessages(message), message] });
    setSendingId(message.id);
    playLightHaptic();
    await waitForEmptyQueue(session);
    // After a failure the message stays outgoing, which the list shows as not sent.
    const reply = await sendChatMessage(session.api, message).catch(() => null);
    if (reply)
      journal.getState().updateSnapshot((snapshot) => appendExchange(snapshot, message, reply));
    setSendingId(null);
    session.sync.markStale(({ type }) => type === 'account' || type === 'chat');
  }

  function editMessage(message: OutgoingMessage): void {
    chatDraft.setState(({ text }) => ({
      text: `${message.text} ${text}`.trim(),
      outgoingMessages: listOtherMessages(message),
    }));
  }

  const outgoingMessages = storedMessages.filter((message) => !isInHistory(chat, message));
  return { outgoingMessages, sendingId, sendMessage, editMessage };
}
