import { Image, type ImageSource } from 'expo-image';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Icon } from '@/components/icon';
import { radii, sizes } from '@/constants/theme';
import { createStylesHook } from '@/hooks/use-theme';

export type PhotoVariant = 'thumbnail' | 'full';

type Props = { source: ImageSource; variant: PhotoVariant };

/** A photo over an icon, which shows while the photo loads or if it cannot. */
export function Photo({ source, variant }: Props): ReactElement {
  const styles = useStyles();
  return (
    <View style={[styles.frame, styles[variant]]}>
      <Icon name="image" size={variant === 'full' ? 44 : 22} color="green" />
      <Image
        accessible
        accessibilityLabel="Photo of the meal"
        source={source}
        style={StyleSheet.absoluteFill}
      />
    </View>
  );
}

const useStyles = createStylesHook(({ accents }) => ({
  frame: {
    alignItems: 'center',
    justifyContent: 'center',
    overflow: 'hidden',
    backgroundColor: accents.green.tint,
  },
  thumbnail: { width: sizes.touchTarget, height: 60, borderRadius: radii.tile },
  full: { width: '100%', aspectRatio: 16 / 9, borderRadius: radii.card },
}));
