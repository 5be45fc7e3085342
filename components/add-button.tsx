import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { Button } from '@/components/button';

type Props = { label: string; accessibilityLabel?: string; onPress: () => void };

/** The last row of an editable list. */
export function AddButton({ label, accessibilityLabel = label, onPress }: Props): ReactElement {
  return (
    <Button
      aria-label={accessibilityLabel}
      label={label}
      icon="add"
      variant="text"
      onPress={onPress}
      style={styles.button}
    />
  );
}

const styles = StyleSheet.create({
  button: { minHeight: 48, justifyContent: 'flex-start', paddingHorizontal: 0 },
});
