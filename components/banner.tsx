import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { Icon, type IconName } from '@/components/icon';
import { IconButton } from '@/components/icon-button';
import { Row } from '@/components/row';
import { Text } from '@/components/text';
import { Touchable } from '@/components/touchable';
import { COMPACT_FONT_SCALE, type AccentName, radii, sizes, spacing } from '@/constants/theme';
import { useAnnouncement } from '@/hooks/use-announcement';
import { useTheme } from '@/hooks/use-theme';

type Props = {
  message: string;
  icon?: IconName;
  accent?: AccentName;
  action?: { label: string; onPress: () => void };
  onDismiss?: () => void;
};

export function Banner({
  message,
  icon = 'information-circle-outline',
  accent = 'blue',
  action,
  onDismiss,
}: Props): ReactElement {
  const { accents } = useTheme();
  useAnnouncement(message);
  return (
    <Row style={[styles.banner, { backgroundColor: accents[accent].tint }]}>
      <Icon name={icon} color={accent} />
      <Text
        variant="small"
        maxFontSizeMultiplier={COMPACT_FONT_SCALE}
        color={accent}
        style={styles.message}
      >
        {message}
      </Text>
      {action && (
        <Touchable onPress={action.onPress} style={styles.action}>
          <Text variant="smallStrong" maxFontSizeMultiplier={COMPACT_FONT_SCALE} color={accent}>
            {action.label}
          </Text>
        </Touchable>
      )}
      {onDismiss && (
        <IconButton
          icon="close"
          label="Dismiss"
          variant="plain"
          onPress={onDismiss}
          style={styles.dismiss}
        />
      )}
    </Row>
  );
}

const styles = StyleSheet.create({
  banner: { paddingHorizontal: spacing.md, borderRadius: radii.field },
  message: { flex: 1, paddingVertical: spacing.md },
  action: {
    minHeight: sizes.touchTarget,
    minWidth: sizes.touchTarget,
    alignItems: 'center',
    justifyContent: 'center',
  },
  dismiss: { marginHorizontal: -spacing.sm },
});
