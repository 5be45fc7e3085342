import { FlashList, type FlashListRef, type ListRenderItemInfo } from '@shopify/flash-list';
import { Fragment, type ReactElement, useEffect, useEffectEvent, useRef, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { Button } from '@/components/button';
import { Chip } from '@/components/chip';
import { Row } from '@/components/row';
import { Text } from '@/components/text';
import { spacing } from '@/constants/theme';
import { ReplyBubble, TypingBubble, UserBubble } from '@/features/chat/message-bubble';
import type { ChatHistory } from '@/features/chat/use-chat-history';
import type { ChatSending } from '@/features/chat/use-chat-sending';
import type { ChatMessage } from '@/types/api';

type Props = {
  history: ChatHistory;
  sending: ChatSending;
  canSend: boolean;
  onSuggestion: (text: string) => void;
};

function renderMessage({ item }: ListRenderItemInfo<ChatMessage>): ReactElement {
  return item.role === 'user' ? <UserBubble text={item.text} /> : <ReplyBubble message={item} />;
}

/** What follows the history: unanswered messages, or else the last reply's suggestions. */
function ConversationEnd({ history, sending, canSend, onSuggestion }: Props): ReactElement {
  if (sending.outgoingMessages.length === 0) {
    return (
      <Row role="group" aria-label="Suggestions" wrap style={styles.actions}>
        {history.messages.at(-1)?.suggestions.map((text) => (
          <Chip
            key={text}
            label={text}
            variant="tinted"
            disabled={!canSend}
            onPress={() => onSuggestion(text)}
          />
        ))}
      </Row>
    );
  }
  return (
    <>
      {sending.outgoingMessages.map((message) => (
        <Fragment key={message.id}>
          <UserBubble text={message.text} />
          {message.id === sending.sendingId ? (
            <TypingBubble />
          ) : (
            <Row justify="flex-end" wrap style={styles.actions}>
              <Text accessibilityLiveRegion="polite" variant="small" color="textMuted">
                Not sent
              </Text>
              <Chip
                label="Edit"
                variant="tinted"
                compact
                onPress={() => sending.editMessage(message)}
              />
              <Chip
                label="Send again"
                variant="tinted"
                compact
                disabled={!canSend}
                onPress={() => sending.sendMessage(message)}
              />
            </Row>
          )}
        </Fragment>
      ))}
    </>
  );
}

export function MessageList(props: Props): ReactElement {
  const { messages, hasMore, pagingState, loadEarlierPage } = props.history;
  const listRef = useRef<FlashListRef<ChatMessage>>(null);
  const [listHeight, setListHeight] = useState(0);
  const [endHeight, setEndHeight] = useState(0);
  const lastMessageId = messages.at(-1)?.id;

  const revealEnd = useEffectEvent(() => {
    const index = messages.length - 1;
    const replyHeight =
      props.sending.outgoingMessages.length > 0
        ? 0
        : (listRef.current?.getLayout(index)?.height ?? 0);
    // A reply that does not fit with its suggestions, such as a recipe, shows from its start.
    if (listHeight > 0 && replyHeight > 0 && replyHeight + endHeight > listHeight)
      void listRef.current?.scrollToIndex({ index, animated: false });
    else void listRef.current?.scrollToEnd({ animated: false });
  });

  // Follows the conversation, also when the keyboard shrinks the list.
  useEffect(() => revealEnd(), [lastMessageId, listHeight, endHeight]);

  return (
    <View onLayout={(event) => setListHeight(event.nativeEvent.layout.height)} style={styles.list}>
      <FlashList
        ref={listRef}
        data={messages}
        keyExtractor={({ id }) => id}
        getItemType={({ role }) => role}
        renderItem={renderMessage}
        onStartReached={pagingState === 'failed' ? undefined : loadEarlierPage}
        maintainVisibleContentPosition={{ startRenderingFromBottom: true }}
        ListHeaderComponent={
          hasMore ? (
            <Button
              label="Earlier messages"
              variant="text"
              isLoading={pagingState === 'loading'}
              onPress={loadEarlierPage}
            />
          ) : null
        }
        ListFooterComponent={
          <View onLayout={(event) => setEndHeight(event.nativeEvent.layout.height)}>
            <ConversationEnd {...props} />
          </View>
        }
        keyboardShouldPersistTaps="handled"
        showsVerticalScrollIndicator={false}
        contentContainerStyle={styles.content}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  list: { flex: 1 },
  content: { paddingHorizontal: spacing.gutter, paddingBottom: spacing.md },
  actions: { marginTop: spacing.md },
});
