import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { CheckMark } from '@/components/check-mark';
import { Text } from '@/components/text';
import { Touchable } from '@/components/touchable';
import { sizes, spacing } from '@/constants/theme';

type Props = { label: string; isChecked: boolean; onChange: (isChecked: boolean) => void };

export function Checkbox({ label, isChecked, onChange }: Props): ReactElement {
  return (
    <Touchable
      role="checkbox"
      aria-label={label}
      aria-checked={isChecked}
      onPress={() => onChange(!isChecked)}
      style={styles.row}
    >
      <CheckMark isChecked={isChecked} radius={9} />
      <Text variant="small" style={styles.label}>
        {label}
      </Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: {
    minHeight: sizes.touchTarget,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
  },
  label: { flex: 1 },
});
