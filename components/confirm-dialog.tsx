import { type ReactElement, useEffect } from 'react';
import { Keyboard, ScrollView, View } from 'react-native';

import { Button } from '@/components/button';
import { Card } from '@/components/card';
import { Overlay } from '@/components/overlay';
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

/** Visible while mounted. To show it over a sheet, render it inside the sheet. */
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
  useEffect(() => Keyboard.dismiss(), []);
  return (
    <Overlay label={title} animationType="fade" onRequestClose={() => !isLoading && onCancel()}>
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
    </Overlay>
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
