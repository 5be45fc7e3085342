import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { Row } from '@/components/row';
import { Text } from '@/components/text';
import { TextLink, type TextLinkProps } from '@/components/text-link';
import { spacing } from '@/constants/theme';

type Props = {
  title: string;
  action?: TextLinkProps;
};

export function SectionHeader({ title, action }: Props): ReactElement {
  return (
    <Row style={styles.header}>
      <Text role="heading" variant="heading" style={styles.title}>
        {title}
      </Text>
      {action && <TextLink {...action} />}
    </Row>
  );
}

const styles = StyleSheet.create({ header: { marginTop: spacing.xs }, title: { flex: 1 } });
