import {
  type PropsWithChildren,
  type ReactElement,
  type ReactNode,
  useEffect,
  useState,
} from 'react';
import { Pressable, StyleSheet, useWindowDimensions, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import { KeyboardAvoidingView } from 'react-native-keyboard-controller';
import Animated, {
  Easing,
  useAnimatedStyle,
  useSharedValue,
  withTiming,
} from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { scheduleOnRN } from 'react-native-worklets';

import { DiscardChangesDialog } from '@/components/discard-changes-dialog';
import { IconButton } from '@/components/icon-button';
import { Overlay } from '@/components/overlay';
import { Row } from '@/components/row';
import { SheetContent } from '@/components/sheet-content';
import { Text } from '@/components/text';
import { MOTION_DURATION_MS, radii, spacing } from '@/constants/theme';
import { createStylesHook } from '@/hooks/use-theme';

type Props = PropsWithChildren<{
  title: string;
  /** Stays below the scrolling content and above the keyboard. */
  footer?: ReactNode;
  /** Asks before the user dismisses the sheet. */
  hasUnsavedChanges?: boolean;
  onClose: () => void;
}>;

const DISMISS_DISTANCE = 100;
const SLIDE = { duration: MOTION_DURATION_MS, easing: Easing.out(Easing.cubic) };

/** A bottom sheet, visible while mounted. */
export function Sheet({
  title,
  footer,
  hasUnsavedChanges,
  onClose,
  children,
}: Props): ReactElement {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const { height: windowHeight } = useWindowDimensions();
  const [isConfirming, setIsConfirming] = useState(false);
  const offset = useSharedValue(windowHeight);
  const panelPosition = useAnimatedStyle(() => ({ transform: [{ translateY: offset.get() }] }));
  const backdropOpacity = useAnimatedStyle(() => ({ opacity: 1 - offset.get() / windowHeight }));

  useEffect(() => offset.set(withTiming(0, SLIDE)), [offset]);

  function requestClose(): void {
    if (hasUnsavedChanges) setIsConfirming(true);
    else offset.set(withTiming(windowHeight, SLIDE, () => scheduleOnRN(onClose)));
  }

  const drag = Gesture.Pan()
    .runOnJS(true)
    .activeOffsetY(spacing.sm)
    .onUpdate((event) => offset.set(Math.max(0, event.translationY)))
    .onEnd((event) => {
      offset.set(withTiming(0, SLIDE));
      if (event.translationY > DISMISS_DISTANCE) requestClose();
    });

  return (
    <Overlay label={title} onRequestClose={requestClose}>
      <Animated.View style={[StyleSheet.absoluteFill, styles.backdrop, backdropOpacity]} />
      <KeyboardAvoidingView
        behavior="padding"
        keyboardVerticalOffset={-insets.bottom}
        style={styles.fill}
      >
        <Pressable
          aria-hidden
          tabIndex={-1}
          onPress={requestClose}
          style={[styles.fill, { minHeight: insets.top + spacing.gutter }]}
        />
        <Animated.View
          style={[styles.panel, { paddingBottom: insets.bottom + spacing.md }, panelPosition]}
        >
          <GestureDetector gesture={drag}>
            <View collapsable={false}>
              <View style={styles.handle} />
              <Row style={styles.header}>
                <Text role="heading" variant="heading" style={styles.fill}>
                  {title}
                </Text>
                <IconButton icon="close" label="Close" variant="plain" onPress={requestClose} />
              </Row>
            </View>
          </GestureDetector>
          <SheetContent>{children}</SheetContent>
          {footer && <View style={styles.footer}>{footer}</View>}
        </Animated.View>
      </KeyboardAvoidingView>

      {isConfirming && (
        <DiscardChangesDialog onDiscard={onClose} onCancel={() => setIsConfirming(false)} />
      )}
    </Overlay>
  );
}

const useStyles = createStylesHook(({ colors }) => ({
  fill: { flex: 1 },
  backdrop: { backgroundColor: colors.backdrop },
  panel: {
    flexShrink: 1,
    borderTopLeftRadius: radii.mainCard,
    borderTopRightRadius: radii.mainCard,
    borderTopWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.background,
  },
  handle: {
    width: 40,
    height: 5,
    alignSelf: 'center',
    marginTop: spacing.sm,
    borderRadius: radii.pill,
    backgroundColor: colors.border,
  },
  header: { paddingLeft: spacing.gutter, paddingRight: spacing.sm },

  footer: { gap: spacing.xs, paddingHorizontal: spacing.gutter, paddingTop: spacing.xs },
}));
