import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { Chip } from '@/components/chip';
import { IconTile } from '@/components/icon-tile';
import { Logo } from '@/components/logo';
import { MessageCard } from '@/components/message-card';
import { Row } from '@/components/row';
import { useToday } from '@/hooks/use-clock';
import { useJournal } from '@/hooks/use-journal';
import { useSession } from '@/hooks/use-session';

const EXAMPLES = ['two eggs and toast', 'walked 20 minutes', 'read for an hour'];

export function EmptyDayCard({ date }: { date: string }): ReactElement {
  const { stores } = useSession();
  const displayName = useJournal(({ account }) => account.displayName);
  const illustration = (
    <Row gap="xs">
      <IconTile icon="restaurant" accent="amber" style={styles.leftTile} />
      <Logo size={64} />
      <IconTile icon="walk" accent="coral" style={styles.rightTile} />
    </Row>
  );

  if (date !== useToday()) {
    return (
      <MessageCard
        illustration={illustration}
        title="A quiet page"
        message="Nothing was written on this day. You can still add to it below."
      />
    );
  }
  return (
    <MessageCard
      illustration={illustration}
      title={`A fresh page, ${displayName}`}
      message="Write what you ate or did, the way you would tell a friend. No weighing, no lists."
    >
      {EXAMPLES.map((text) => (
        <Chip
          key={text}
          label={text}
          variant="tinted"
          onPress={() => stores.logDraft.setState({ text })}
        />
      ))}
    </MessageCard>
  );
}

const styles = StyleSheet.create({
  leftTile: { transform: [{ rotate: '-10deg' }] },
  rightTile: { transform: [{ rotate: '10deg' }] },
});
