import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { Card } from '@/components/card';
import { Chip } from '@/components/chip';
import { Row } from '@/components/row';
import { Sheet } from '@/components/sheet';
import { Text } from '@/components/text';
import { spacing } from '@/constants/theme';
import { describeMutation, describeRejection } from '@/features/sync/describe-mutation';
import { useOpenDay } from '@/hooks/use-open-day';
import { useSession } from '@/hooks/use-session';
import type { NewEntry, RejectedMutation } from '@/store/mutations';

type CardProps = { rejection: RejectedMutation; onEdit: () => void };

function RejectedChangeCard({ rejection, onEdit }: CardProps): ReactElement {
  const { stores, sync } = useSession();
  const openDay = useOpenDay();
  const { id, mutation, reason } = rejection;

  function moveToLogBar({ rawText, date }: NewEntry): void {
    stores.logDraft.setState(({ text }) => ({
      text: [text, rawText].filter(Boolean).join(', '),
    }));
    sync.discardRejected(rejection);
    openDay(date);
    onEdit();
  }

  return (
    <Card style={styles.card}>
      <Text variant="strong" numberOfLines={4}>
        {describeMutation(mutation)}
      </Text>
      <Text variant="small" color="textMuted">
        {describeRejection(reason)}
      </Text>
      <Row wrap style={styles.actions}>
        {mutation.type === 'createEntry' && (
          <Chip label="Edit" variant="tinted" onPress={() => moveToLogBar(mutation.entry)} />
        )}
        <Chip label="Try again" variant="tinted" onPress={() => sync.enqueue(mutation, id)} />
        <Chip label="Discard" onPress={() => sync.discardRejected(rejection)} />
      </Row>
    </Card>
  );
}

type Props = { rejections: RejectedMutation[]; onClose: () => void };

export function RejectedChangesSheet({ rejections, onClose }: Props): ReactElement {
  return (
    <Sheet title="Not saved yet" onClose={onClose}>
      {rejections.map((rejection) => (
        <RejectedChangeCard key={rejection.id} rejection={rejection} onEdit={onClose} />
      ))}
    </Sheet>
  );
}

const styles = StyleSheet.create({
  card: { padding: spacing.lg },
  actions: { marginTop: spacing.md },
});
