import { type PropsWithChildren, type ReactElement, useRef } from 'react';
import { type LayoutChangeEvent, ScrollView, StyleSheet, TextInput, View } from 'react-native';

import { spacing } from '@/constants/theme';

/** A sheet's scrolling area. When the keyboard shrinks it, it keeps the focused field in view. */
export function SheetContent({ children }: PropsWithChildren): ReactElement {
  const scrollRef = useRef<ScrollView>(null);
  const contentRef = useRef<View>(null);

  function revealFocusedField({ nativeEvent: { layout } }: LayoutChangeEvent): void {
    const field = TextInput.State.currentlyFocusedInput?.();
    if (!field || !contentRef.current) return;
    field.measureLayout(contentRef.current, (_left, top, _width, height) => {
      scrollRef.current?.scrollTo({
        y: Math.max(0, top + height + spacing.md - layout.height),
        animated: false,
      });
    });
  }

  return (
    <ScrollView ref={scrollRef} keyboardShouldPersistTaps="handled" onLayout={revealFocusedField}>
      <View ref={contentRef} collapsable={false} style={styles.content}>
        {children}
      </View>
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  content: { gap: spacing.md, paddingHorizontal: spacing.gutter, paddingBottom: spacing.md },
});
