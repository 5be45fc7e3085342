import type { PropsWithChildren, ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Row } from '@/components/row';
import { Text } from '@/components/text';
import { COMPACT_FONT_SCALE, spacing } from '@/constants/theme';

type Props = PropsWithChildren<{ title: string; caption?: string }>;

/** The large header of a tab. `children` are its trailing controls. */
export function TabHeader({ title, caption, children }: Props): ReactElement {
  return (
    <Row style={styles.header}>
      <View style={styles.titles}>
        {caption !== undefined && (
          <Text variant="small" color="textMuted" maxFontSizeMultiplier={COMPACT_FONT_SCALE}>
            {caption}
          </Text>
        )}
        <Text
          role="heading"
          variant="title"
          numberOfLines={1}
          adjustsFontSizeToFit
          allowFontScaling={false}
        >
          {title}
        </Text>
      </View>
      {children}
    </Row>
  );
}

const styles = StyleSheet.create({
  header: { minHeight: 71, paddingHorizontal: spacing.gutter, paddingVertical: spacing.sm },
  titles: { flex: 1 },
});
