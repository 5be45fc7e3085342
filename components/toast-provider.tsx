import { type PropsWithChildren, type ReactElement, useEffect, useState } from 'react';
import { KeyboardStickyView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { Row } from '@/components/row';
import { SlideIn } from '@/components/slide-in';
import { Text } from '@/components/text';
import { Touchable } from '@/components/touchable';
import { radii, sizes, spacing } from '@/constants/theme';
import { useAnnouncement } from '@/hooks/use-announcement';
import { createStylesHook } from '@/hooks/use-theme';
import { type Toast, TOAST_DURATION_MS, ToastContext } from '@/hooks/use-toast';

// Clears the tab bar and the log bar, or a screen's footer.
const BOTTOM_OFFSET = 144;

export function ToastProvider({ children }: PropsWithChildren): ReactElement {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const [toast, setToast] = useState<Toast | null>(null);
  useAnnouncement(toast?.message);

  useEffect(() => {
    if (toast === null) return;

    const timer = setTimeout(() => setToast(null), TOAST_DURATION_MS);
    return () => clearTimeout(timer);
  }, [toast]);

  function runAction(): void {
    setToast(null);
    toast?.action?.onPress();
  }

  return (
    <ToastContext value={setToast}>
      {children}
      {toast && (
        <KeyboardStickyView style={[styles.position, { bottom: insets.bottom + BOTTOM_OFFSET }]}>
          <SlideIn>
            <Row gap="md" style={styles.toast}>
              <Text variant="label" color="background" style={styles.message}>
                {toast.message}
              </Text>
              {toast.action && (
                <Touchable onPress={runAction} style={styles.action}>
                  <Text variant="button" color="primarySoft">
                    {toast.action.label}
                  </Text>
                </Touchable>
              )}
            </Row>
          </SlideIn>
        </KeyboardStickyView>
      )}
    </ToastContext>
  );
}

const useStyles = createStylesHook(({ colors, shadows }) => ({
  position: { position: 'absolute', left: spacing.gutter, right: spacing.gutter },
  toast: {
    paddingHorizontal: spacing.lg,
    borderRadius: radii.field,
    backgroundColor: colors.text,
    boxShadow: shadows.raised,
  },
  message: { flex: 1, paddingVertical: spacing.lg },
  action: { minHeight: sizes.touchTarget, minWidth: sizes.touchTarget, justifyContent: 'center' },
}));
