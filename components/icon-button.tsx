import type { ReactElement } from 'react';

import { Icon, type IconName } from '@/components/icon';
import { Touchable, type TouchableProps } from '@/components/touchable';
import { radii, sizes } from '@/constants/theme';
import { createStylesHook } from '@/hooks/use-theme';

const ICON_COLORS = {
  outlined: 'text',
  plain: 'textMuted',
  primary: 'onPrimary',
  tinted: 'primary',
  blue: 'onPrimary',
  blueTinted: 'blue',
} as const;

type Props = TouchableProps & {
  icon: IconName;
  iconSize?: number;
  label: string;
  variant?: keyof typeof ICON_COLORS;
};

export function IconButton({
  icon,
  iconSize = 21,
  label,
  variant = 'outlined',
  style,
  ...props
}: Props): ReactElement {
  const styles = useStyles();
  return (
    <Touchable aria-label={label} style={[styles.button, styles[variant], style]} {...props}>
      <Icon name={icon} size={iconSize} color={ICON_COLORS[variant]} />
    </Touchable>
  );
}

const useStyles = createStylesHook(({ colors, accents }) => ({
  button: {
    width: sizes.touchTarget,
    height: sizes.touchTarget,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.pill,
  },
  outlined: { backgroundColor: colors.card, borderWidth: 1, borderColor: colors.border },
  plain: {},
  primary: { backgroundColor: colors.primary },
  tinted: { backgroundColor: colors.primaryTint },
  blue: { backgroundColor: accents.blue.text },
  blueTinted: { backgroundColor: accents.blue.tint },
}));
