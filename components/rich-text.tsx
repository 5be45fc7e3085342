import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Text } from '@/components/text';
import { spacing, typography } from '@/constants/theme';
import { parseRichText } from '@/utils/rich-text';

type Props = { text: string; variant: 'body' | 'reading' };

const PARAGRAPH_GAPS = { body: spacing.sm, reading: spacing.lg };

export function RichText({ text, variant }: Props): ReactElement {
  return (
    <View>
      {parseRichText(text).map(({ marker, spans }, index) => (
        <View
          key={index}
          style={[
            styles.block,
            index > 0 && {
              marginTop: marker && marker !== '1.' ? spacing.xs : PARAGRAPH_GAPS[variant],
            },
          ]}
        >
          {marker && (
            <Text variant={variant} color="primary" style={[styles.bold, styles.marker]}>
              {marker}
            </Text>
          )}
          <Text variant={variant} selectable style={styles.text}>
            {spans.map((span, spanIndex) => (
              <Text key={spanIndex} variant={variant} style={span.isBold && styles.bold}>
                {span.text}
              </Text>
            ))}
          </Text>
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  block: { flexDirection: 'row', gap: spacing.xs },
  marker: { minWidth: 16 },
  text: { flexShrink: 1 },
  bold: { fontFamily: typography.button.fontFamily },
});
