import type { ReactElement } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { KeyboardAvoidingView } from 'react-native-keyboard-controller';

import { Badge } from '@/components/badge';
import { Banner } from '@/components/banner';
import { Chip } from '@/components/chip';
import { LimitBanner } from '@/components/limit-banner';
import { MessageCard, MessageIcon } from '@/components/message-card';
import { ResourcePlaceholder } from '@/components/resource-placeholder';
import { Screen } from '@/components/screen';
import { TabHeader } from '@/components/tab-header';
import { spacing } from '@/constants/theme';
import { ChatComposer } from '@/features/chat/chat-composer';
import { MessageList } from '@/features/chat/message-list';
import { useChatHistory } from '@/features/chat/use-chat-history';
import { useChatSending } from '@/features/chat/use-chat-sending';
import { useCreditsLeft } from '@/hooks/use-credits';
import { useServices } from '@/hooks/use-services';
import { useStatus } from '@/hooks/use-session';

const STARTERS = [
  'What could I cook tonight?',
  'How has my day been?',
  'Give me a quick snack idea',
];

export function ChatScreen(): ReactElement {
  const { generateId } = useServices();
  const isOnline = useStatus((status) => status.isOnline);
  const creditsLeft = useCreditsLeft('chats');
  const history = useChatHistory();
  const sending = useChatSending();
  const canSend = isOnline && creditsLeft > 0 && sending.sendingId === null;
  const isEmpty = history.messages.length + sending.outgoingMessages.length === 0;
  const sendText = (text: string): Promise<void> => sending.sendMessage({ id: generateId(), text });

  return (
    <Screen>
      <KeyboardAvoidingView behavior="padding" style={styles.content}>
        <TabHeader title="Chat">
          <Badge icon="sparkles" label={`${creditsLeft} left today`} />
        </TabHeader>
        {isEmpty ? (
          <ScrollView
            keyboardShouldPersistTaps="handled"
            contentContainerStyle={styles.placeholder}
          >
            {history.status === 'ready' ? (
              <MessageCard
                illustration={<MessageIcon icon="chatbubbles" accent="green" />}
                title="Ideas that fit your day"
                message="Ask for a meal idea or a recipe, or talk through what you've logged."
              >
                {STARTERS.map((text) => (
                  <Chip
                    key={text}
                    label={text}
                    variant="tinted"
                    disabled={!canSend}
                    onPress={() => sendText(text)}
                  />
                ))}
              </MessageCard>
            ) : (
              <ResourcePlaceholder
                status={history.status}
                subject="your chat"
                skeletonHeights={[48, 96, 48, 96]}
              />
            )}
          </ScrollView>
        ) : (
          <MessageList
            history={history}
            sending={sending}
            canSend={canSend}
            onSuggestion={sendText}
          />
        )}
        {(!isOnline || creditsLeft === 0) && (
          <View style={styles.notice}>
            {isOnline ? (
              <LimitBanner counter="chats" />
            ) : (
              <Banner
                icon="cloud-offline-outline"
                message="You're offline. Chat needs a connection."
              />
            )}
          </View>
        )}
        <ChatComposer canSend={canSend} onSend={sendText} />
      </KeyboardAvoidingView>
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: { flex: 1 },
  placeholder: { flexGrow: 1, justifyContent: 'center', padding: spacing.gutter },
  notice: { marginHorizontal: spacing.md, marginBottom: spacing.sm },
});
