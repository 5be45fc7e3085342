import { Children, type PropsWithChildren, type ReactElement } from 'react';
import { View } from 'react-native';

import { Card } from '@/components/card';
import { createStylesHook } from '@/hooks/use-theme';

/** A card of rows with a hairline between them. */
export function ListGroup({ children }: PropsWithChildren): ReactElement {
  const styles = useStyles();
  return (
    <Card style={styles.group}>
      {Children.map(Children.toArray(children), (child, index) => (
        <View style={index > 0 && styles.separated}>{child}</View>
      ))}
    </Card>
  );
}

const useStyles = createStylesHook(({ colors }) => ({
  group: { paddingVertical: 2, paddingHorizontal: 14 },
  separated: { borderTopWidth: 1, borderTopColor: colors.border },
}));
