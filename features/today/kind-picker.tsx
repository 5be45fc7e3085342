import { memo, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { Chip } from '@/components/chip';
import { SegmentedControl } from '@/components/segmented-control';
import { ENTRY_KINDS } from '@/features/entries/entry-kinds';
import type { KindChoice } from '@/features/today/use-log-form';

const AUTO_CHOICE = { value: 'auto', label: 'Auto' } as const;
const KIND_CHOICES = [AUTO_CHOICE, ...ENTRY_KINDS];

type ToggleProps = { kind: KindChoice; onChange: (kind: KindChoice) => void };

export const KindToggle = memo(function KindToggle({ kind, onChange }: ToggleProps): ReactElement {
  return (
    <SegmentedControl
      label="Type of entry"
      segments={KIND_CHOICES}
      value={kind}
      onChange={onChange}
    />
  );
});

/** The toggle's collapsed form. */
export function KindChip({
  kind,
  onPress,
}: {
  kind: KindChoice;
  onPress: () => void;
}): ReactElement {
  const { label } = KIND_CHOICES.find(({ value }) => value === kind) ?? AUTO_CHOICE;
  return (
    <Chip
      aria-label={`Type of entry: ${label}`}
      label={label}
      icon="chevron-down"
      variant="tinted"
      compact
      onPress={onPress}
      style={styles.chip}
    />
  );
}

const styles = StyleSheet.create({
  chip: { flexDirection: 'row-reverse', gap: 2, paddingRight: 7 },
});
