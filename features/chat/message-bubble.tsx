import { memo, type ReactElement } from 'react';
import { View } from 'react-native';

import { Card } from '@/components/card';
import { ReportButton } from '@/components/report-button';
import { RichText } from '@/components/rich-text';
import { Row } from '@/components/row';
import { Skeleton } from '@/components/skeleton';
import { Text } from '@/components/text';
import { radii, spacing } from '@/constants/theme';
import { useSession } from '@/hooks/use-session';
import { createStylesHook } from '@/hooks/use-theme';
import { reportChatMessage } from '@/services/api/chat';
import type { ChatMessage } from '@/types/api';

export function UserBubble({ text }: { text: string }): ReactElement {
  const styles = useStyles();
  return (
    <View style={styles.user}>
      <Text color="onPrimary" selectable>
        {text}
      </Text>
    </View>
  );
}

export const ReplyBubble = memo(function ReplyBubble({
  message,
}: {
  message: ChatMessage;
}): ReactElement {
  const styles = useStyles();
  const { api } = useSession();
  return (
    <View style={styles.replyRow}>
      <Card testID="chat-reply" style={styles.reply}>
        <RichText text={message.text} variant="body" />
      </Card>
      <ReportButton
        subject="reply"
        variant="plain"
        sendReport={() => reportChatMessage(api, message.id)}
      />
    </View>
  );
});

export function TypingBubble(): ReactElement {
  const styles = useStyles();
  return (
    <View accessible role="progressbar" aria-label="Dayleaf is writing" style={styles.replyRow}>
      <Card style={styles.reply}>
        <Row style={styles.dots}>
          <Skeleton width={8} height={8} count={3} color="borderStrong" />
        </Row>
      </Card>
    </View>
  );
}

const useStyles = createStylesHook(({ colors }) => ({
  user: {
    maxWidth: '85%',
    alignSelf: 'flex-end',
    marginTop: spacing.md,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.md,
    borderRadius: radii.card,
    borderBottomRightRadius: 8,
    backgroundColor: colors.primary,
  },
  replyRow: { flexDirection: 'row', alignItems: 'flex-end', marginTop: spacing.md },
  reply: { flexShrink: 1, paddingHorizontal: spacing.lg, borderBottomLeftRadius: 8 },
  dots: { height: 21 },
}));
