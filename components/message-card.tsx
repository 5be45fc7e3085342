import type { PropsWithChildren, ReactElement, ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { Card } from '@/components/card';
import type { IconName } from '@/components/icon';
import { IconTile } from '@/components/icon-tile';
import { Row } from '@/components/row';
import { Text } from '@/components/text';
import { type AccentName, spacing } from '@/constants/theme';

/** The usual `illustration` of a `MessageCard`. */
export function MessageIcon(props: { icon: IconName; accent: AccentName }): ReactElement {
  return <IconTile {...props} size={60} />;
}

type Props = PropsWithChildren<{ illustration: ReactNode; title: string; message: string }>;

/** An empty, offline, error or limit state. `children` are the actions that it offers. */
export function MessageCard({ illustration, title, message, children }: Props): ReactElement {
  return (
    <Card variant="main" style={styles.card}>
      {illustration}
      <Text role="heading" variant="heading" centered style={styles.spaced}>
        {title}
      </Text>
      <Text color="textMuted" centered>
        {message}
      </Text>
      {children && (
        <Row justify="center" wrap style={styles.spaced}>
          {children}
        </Row>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { alignItems: 'center', gap: spacing.sm, paddingVertical: spacing.xl },
  spaced: { alignSelf: 'stretch', marginTop: spacing.xs },
});
