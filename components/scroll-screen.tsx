import { type PropsWithChildren, type ReactElement, type ReactNode, useState } from 'react';
import { View } from 'react-native';
import { KeyboardAwareScrollView, KeyboardStickyView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { EdgeFade } from '@/components/edge-fade';
import { Screen } from '@/components/screen';
import { spacing } from '@/constants/theme';
import { createStylesHook } from '@/hooks/use-theme';

type Props = PropsWithChildren<{ header?: ReactNode; footer?: ReactNode }>;

// Room below the focused field for its error message.
const FIELD_CLEARANCE = 48;

/** A scrolling screen whose focused field and `footer` stay above the keyboard. */
export function ScrollScreen({ header, footer, children }: Props): ReactElement {
  const styles = useStyles();
  const { bottom } = useSafeAreaInsets();
  const [footerHeight, setFooterHeight] = useState(0);
  return (
    <Screen>
      {header}
      <KeyboardAwareScrollView
        bottomOffset={footerHeight + FIELD_CLEARANCE}
        keyboardShouldPersistTaps="handled"
        showsVerticalScrollIndicator={false}
      >
        <View style={[styles.content, !footer && { marginBottom: bottom }]}>{children}</View>
      </KeyboardAwareScrollView>
      {footer && (
        <KeyboardStickyView offset={{ opened: bottom }} style={{ paddingBottom: bottom }}>
          <View
            onLayout={(event) => setFooterHeight(event.nativeEvent.layout.height)}
            style={styles.footer}
          >
            <EdgeFade />
            {footer}
          </View>
        </KeyboardStickyView>
      )}
    </Screen>
  );
}

const useStyles = createStylesHook(({ colors }) => ({
  content: { gap: spacing.md, padding: spacing.gutter, paddingTop: spacing.xs },
  footer: {
    gap: spacing.sm,
    paddingHorizontal: spacing.gutter,
    paddingTop: spacing.sm,
    paddingBottom: spacing.md,
    backgroundColor: colors.background,
  },
}));
