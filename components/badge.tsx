import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { Icon, type IconName } from '@/components/icon';
import { Row } from '@/components/row';
import { Text } from '@/components/text';
import { type AccentName, radii } from '@/constants/theme';
import { useTheme } from '@/hooks/use-theme';

type Props = { label: string; accent?: AccentName; icon?: IconName };

export function Badge({ label, accent = 'green', icon }: Props): ReactElement {
  const { accents } = useTheme();
  return (
    <Row gap="xs" style={[styles.badge, { backgroundColor: accents[accent].tint }]}>
      {icon && <Icon name={icon} size={14} color={accent} />}
      <Text variant="smallStrong" color={accent}>
        {label}
      </Text>
    </Row>
  );
}

const styles = StyleSheet.create({
  badge: { paddingHorizontal: 10, paddingVertical: 4, borderRadius: radii.pill },
});
