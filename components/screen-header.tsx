import { useNavigation } from '@react-navigation/native';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import type { IconName } from '@/components/icon';
import { IconButton } from '@/components/icon-button';
import { Row } from '@/components/row';
import { Text } from '@/components/text';
import { sizes, spacing } from '@/constants/theme';

type Props = { title?: string; backIcon?: IconName; backLabel?: string; action?: ReactNode };

/** The header of a screen that is pushed over the tabs. */
export function ScreenHeader({
  title,
  backIcon = 'chevron-back',
  backLabel = 'Back',
  action,
}: Props): ReactElement {
  const navigation = useNavigation();
  return (
    <Row justify="space-between" style={styles.header}>
      <IconButton icon={backIcon} label={backLabel} onPress={() => navigation.goBack()} />
      {title !== undefined && (
        <Text role="heading" variant="heading" numberOfLines={2} centered style={styles.title}>
          {title}
        </Text>
      )}
      <View style={styles.action}>{action}</View>
    </Row>
  );
}

const styles = StyleSheet.create({
  header: { paddingHorizontal: spacing.gutter, paddingVertical: spacing.sm },
  title: { flex: 1 },
  action: { minWidth: sizes.touchTarget },
});
