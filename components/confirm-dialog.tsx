import type { ReactElement } from 'react';
import { Modal, ScrollView, View } from 'react-native';

import { Button } from '@/components/button';
import { Card } from '@/components/card';
import { Text } from '@/components/text';
import { spacing } from '@/constants/theme';
import { createStylesHook } from '@/hooks/use-theme';

type Props = {
  title: string;
  message: string;
  confirmLabel: string;
  cancelLabel?: string;
  isDestructive?: boolean;
  isLoading?: boolean;
  onConfirm: () => void;
  onCancel: () => void;
};

/** Visible while mounted. Over a sheet, render it inside the sheet: iOS presents no sibling modals. */
export function ConfirmDialog({
  title,
  message,
  confirmLabel,
  cancelLabel = 'Cancel',
  isDestructive,
  isLoading,
  onConfirm,
  onCancel,
}: Props): ReactElement {
  const styles = useStyles();
  return (
    <Modal
      aria-label={title}
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      animationType="fade"
      onRequestClose={isLoading ? undefined : onCancel}
    >
      <ScrollView style={styles.backdrop} contentContainerStyle={styles.content}>
        <Card variant="main" style={styles.dialog}>
          <Text role="heading" variant="heading" centered>
            {title}
          </Text>
          <Text color="textMuted" centered>
            {message}
          </Text>
          <View style={styles.actions}>
            <Button
              label={confirmLabel}
              variant={isDestructive ? 'danger' : 'primary'}
              isLoading={isLoading}
              onPress={onConfirm}
            />
            <Button label={cancelLabel} variant="text" disabled={isLoading} onPress={onCancel} />
          </View>
        </Card>
      </ScrollView>
    </Modal>
  );
}

const useStyles = createStylesHook(({ colors }) => ({
  backdrop: { backgroundColor: colors.backdrop },
  content: {
    flexGrow: 1,
    justifyContent: 'center',
    paddingHorizontal: spacing.xl,
    paddingVertical: 2 * spacing.xl,
  },
  dialog: { gap: spacing.sm, paddingTop: spacing.xl, paddingBottom: spacing.md },
  actions: { gap: spacing.xs, marginTop: spacing.md },
}));
