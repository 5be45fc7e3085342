import type { PropsWithChildren, ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { FieldError } from '@/components/field-error';
import { Text } from '@/components/text';

type Props = PropsWithChildren<{ label?: string; error?: string }>;

/** A control between its visible label and its error. The control names itself to screen readers. */
export function Field({ label, error, children }: Props): ReactElement {
  return (
    <View style={styles.field}>
      {label !== undefined && (
        <Text aria-hidden variant="small" color="textMuted">
          {label}
        </Text>
      )}
      {children}
      <FieldError message={error} />
    </View>
  );
}

const styles = StyleSheet.create({ field: { gap: 6 } });
