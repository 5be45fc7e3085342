import type { ReactElement, ReactNode, Ref } from 'react';
import { TextInput, type TextInputProps, View } from 'react-native';

import { Card } from '@/components/card';
import { FieldError } from '@/components/field-error';
import { IconButton } from '@/components/icon-button';
import { Row } from '@/components/row';
import { COMPACT_FONT_SCALE, radii, spacing, typography } from '@/constants/theme';
import { createStylesHook, useTheme } from '@/hooks/use-theme';

type Props = TextInputProps & {
  label: string;
  sendLabel: string;
  value: string;
  error?: string;
  header?: ReactNode;
  leading?: ReactNode;
  trailing?: ReactNode;
  isSendDisabled?: boolean;
  onSend: () => void;
  ref?: Ref<TextInput>;
};

const MAX_LINE_COUNT = 4;

/** The bar at the bottom of a tab in which the user writes and sends text. */
export function Composer({
  label,
  sendLabel,
  error,
  header,
  leading,
  trailing,
  isSendDisabled,
  onSend,
  ...props
}: Props): ReactElement {
  const styles = useStyles();
  const { colors } = useTheme();
  return (
    <Card style={styles.bar}>
      {header}
      {error !== undefined && (
        <View style={styles.error}>
          <FieldError message={error} />
        </View>
      )}
      <Row style={styles.row}>
        {leading}
        <TextInput
          aria-label={label}
          multiline
          numberOfLines={MAX_LINE_COUNT}
          enterKeyHint="send"
          blurOnSubmit
          // iOS applies a pending correction after the field is cleared, which brings sent text back.
          autoCorrect={false}
          onSubmitEditing={isSendDisabled ? undefined : onSend}
          maxFontSizeMultiplier={COMPACT_FONT_SCALE}
          placeholderTextColor={colors.textMuted}
          cursorColor={colors.primary}
          style={[styles.input, !leading && styles.firstInput]}
          {...props}
        />
        {trailing}
        <IconButton
          icon="arrow-up"
          label={sendLabel}
          variant="primary"
          disabled={isSendDisabled}
          onPress={onSend}
        />
      </Row>
    </Card>
  );
}

const useStyles = createStylesHook(({ colors }) => ({
  bar: {
    gap: 6,
    marginHorizontal: spacing.md,
    marginBottom: spacing.sm,
    padding: 6,
    borderRadius: radii.mainCard,
  },
  error: { paddingHorizontal: spacing.md, paddingTop: spacing.xs },
  row: { gap: 6 },
  input: {
    ...typography.body,
    flex: 1,
    minWidth: 0,
    paddingHorizontal: 2,
    paddingTop: 11,
    paddingBottom: 11,
    color: colors.text,
    // The caret shows the focus.
    outlineStyle: 'solid',
    outlineWidth: 0,
  },
  firstInput: { marginLeft: spacing.md },
}));
