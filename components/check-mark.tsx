import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Icon } from '@/components/icon';
import { radii } from '@/constants/theme';
import { createStylesHook } from '@/hooks/use-theme';

type Props = { isChecked: boolean; radius?: number };

/** The visible state of a checkbox or a radio button. */
export function CheckMark({ isChecked, radius = radii.pill }: Props): ReactElement {
  const styles = useStyles();
  return (
    <View style={[styles.mark, { borderRadius: radius }, isChecked && styles.checked]}>
      {isChecked && <Icon name="checkmark" size={18} color="onPrimary" />}
    </View>
  );
}

const useStyles = createStylesHook(({ colors }) => ({
  mark: {
    width: 26,
    height: 26,
    alignItems: 'center',
    justifyContent: 'center',
    borderWidth: 1.5,
    borderColor: colors.borderStrong,
    backgroundColor: colors.card,
  },
  checked: { borderColor: colors.primary, backgroundColor: colors.primary },
}));
