import { useMemo, useState } from 'react';

import { useJournal } from '@/hooks/use-journal';
import { type ResourceStatus, useResource } from '@/hooks/use-resource';
import { useSession } from '@/hooks/use-session';
import { fetchChatPage } from '@/services/api/chat';
import type { ChatPage } from '@/types/api';

export type ChatHistory = ChatPage & {
  status: ResourceStatus;
  pagingState: 'idle' | 'loading' | 'failed';
  loadEarlierPage: () => Promise<void>;
};

const EMPTY_PAGE: ChatPage = { messages: [], hasMore: false };

/** Earlier messages count only while they reach the latest page, so the list never has a gap. */
function joinPages(earlier: ChatPage, latest: ChatPage): ChatPage {
  const overlapIndex = earlier.messages.findIndex(({ id }) => id === latest.messages[0]?.id);
  return overlapIndex < 0
    ? latest
    : {
        messages: [...earlier.messages.slice(0, overlapIndex), ...latest.messages],
        hasMore: earlier.hasMore,
      };
}

/** The latest page comes from the snapshot, so it opens offline. Earlier pages are not cached. */
export function useChatHistory(): ChatHistory {
  const { api } = useSession();
  const status = useResource({ type: 'chat' });
  const latestPage = useJournal(({ chat }) => chat ?? EMPTY_PAGE);
  const [earlierPages, setEarlierPages] = useState(EMPTY_PAGE);
  const [pagingState, setPagingState] = useState<ChatHistory['pagingState']>('idle');
  const { messages, hasMore } = useMemo(
    () => joinPages(earlierPages, latestPage),
    [earlierPages, latestPage],
  );

  async function loadEarlierPage(): Promise<void> {
    if (!hasMore || pagingState === 'loading') return;
    setPagingState('loading');
    try {
      const page = await fetchChatPage(api, messages[0]?.id);
      setEarlierPages({ messages: [...page.messages, ...messages], hasMore: page.hasMore });
      setPagingState('idle');
    } catch {
      setPagingState('failed');
    }
  }

  return { messages, hasMore, status, pagingState, loadEarlierPage };
}
