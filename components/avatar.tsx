import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Text } from '@/components/text';
import { radii, sizes } from '@/constants/theme';
import { createStylesHook } from '@/hooks/use-theme';

type Props = { name: string };

export function Avatar({ name }: Props): ReactElement {
  const styles = useStyles();
  const [initial] = Array.from(name.toUpperCase());
  return (
    <View aria-hidden style={styles.avatar}>
      <Text variant="button" color="onPrimary" allowFontScaling={false}>
        {initial}
      </Text>
    </View>
  );
}

const useStyles = createStylesHook(({ colors }) => ({
  avatar: {
    width: sizes.touchTarget,
    height: sizes.touchTarget,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.pill,
    backgroundColor: colors.primary,
  },
}));
