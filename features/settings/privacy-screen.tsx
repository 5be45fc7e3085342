import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { Card } from '@/components/card';
import { ListRow } from '@/components/list-row';
import { ScreenHeader } from '@/components/screen-header';
import { ScrollScreen } from '@/components/scroll-screen';
import { Text } from '@/components/text';
import { spacing } from '@/constants/theme';

const SECTIONS = [
  {
    icon: 'server',
    accent: 'green',
    title: 'What Dayleaf stores',
    text: 'Your e-mail, name and settings, and what you log: entries, photos, water, sleep, steps, habits, gym sessions, readings and chat. Photos are stored without their location. Recent days are also kept on this phone, so that they open offline.',
  },
  {
    icon: 'sparkles',
    accent: 'amber',
    title: 'What goes to the AI model',
    text: 'The text or photo to estimate. For a reading or a chat reply, the entries and figures it is about, Health data included, and your recent messages. The model may be run by another company. It is never given your e-mail.',
  },
  {
    icon: 'heart',
    accent: 'coral',
    title: 'Health and ads',
    text: 'If you connect Health, Dayleaf reads workouts, sleep and steps, and writes nothing. Ads are given nothing from your journal or from Health. There are no trackers.',
  },
  {
    icon: 'trash',
    accent: 'indigo',
    title: 'Leaving',
    text: 'Deleting your account in Settings removes all of it at once, from Dayleaf and from this phone.',
  },
] as const;

export function PrivacyScreen(): ReactElement {
  return (
    <ScrollScreen header={<ScreenHeader title="Privacy" />}>
      {SECTIONS.map(({ text, ...heading }) => (
        <Card key={heading.title} style={styles.card}>
          <ListRow {...heading} />
          <Text color="textMuted">{text}</Text>
        </Card>
      ))}
    </ScrollScreen>
  );
}

const styles = StyleSheet.create({ card: { padding: spacing.lg, paddingTop: spacing.xs } });
