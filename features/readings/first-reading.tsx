import { type ReactElement, useEffect, useRef } from 'react';
import { StyleSheet } from 'react-native';

import { Card } from '@/components/card';
import { Chip } from '@/components/chip';
import { MessageCard, MessageIcon } from '@/components/message-card';
import { Skeleton } from '@/components/skeleton';
import { Text } from '@/components/text';
import { spacing } from '@/constants/theme';
import type { ReadingGeneration } from '@/features/readings/use-reading-generation';
import { useCreditsLeft, useLimitMessage } from '@/hooks/use-credits';
import { usePremiumAction } from '@/hooks/use-premium-action';
import { useStatus } from '@/hooks/use-session';
import { describeError, getErrorCode } from '@/services/api/api-error';

const LINE_WIDTHS = ['100%', '92%', '96%', '58%', '98%', '74%'] as const;

/** Writes a period's first reading as soon as it can, or says why it cannot. */
export function FirstReading({
  generation: { isWriting, error, generateReading },
}: {
  generation: ReadingGeneration;
}): ReactElement {
  const isOnline = useStatus((status) => status.isOnline);
  const hasCredit = useCreditsLeft('readings') > 0;
  const limitMessage = useLimitMessage('readings');
  const premiumAction = usePremiumAction();
  const hasStarted = useRef(false);

  useEffect(() => {
    if (hasStarted.current || !isOnline || !hasCredit) return;
    hasStarted.current = true;
    void generateReading({ regenerate: false });
  }, [isOnline, hasCredit, generateReading]);

  if (!isOnline) {
    return (
      <MessageCard
        illustration={<MessageIcon icon="cloud-offline" accent="blue" />}
        title="Readings need a connection"
        message="This one will be written when you're back online."
      />
    );
  }
  if (!hasCredit && !isWriting) {
    return (
      <MessageCard
        illustration={<MessageIcon icon="moon" accent="indigo" />}
        title="All for today"
        message={limitMessage}
      >
        {premiumAction && <Chip variant="tinted" {...premiumAction} />}
      </MessageCard>
    );
  }
  if (getErrorCode(error) === 'empty_period') {
    return (
      <MessageCard
        illustration={<MessageIcon icon="leaf" accent="green" />}
        title="Nothing to read yet"
        message="A reading needs at least one entry. This one cost you nothing."
      />
    );
  }
  if (error !== null) {
    return (
      <MessageCard
        illustration={<MessageIcon icon="cloudy" accent="amber" />}
        title="No reading this time"
        message={describeError(error)}
      >
        <Chip
          label="Try again"
          icon="refresh"
          variant="tinted"
          onPress={() => generateReading({ regenerate: false })}
        />
      </MessageCard>
    );
  }
  return (
    <Card variant="main" style={styles.writing}>
      <Text accessibilityLiveRegion="polite" variant="label" color="textMuted">
        Reading your entries…
      </Text>
      {LINE_WIDTHS.map((width) => (
        <Skeleton key={width} width={width} height={12} />
      ))}
    </Card>
  );
}

const styles = StyleSheet.create({ writing: { gap: spacing.lg } });
