import { useNavigation } from '@react-navigation/native';
import { useCallback } from 'react';

import { useServices } from '@/hooks/use-services';
import { getLocalDateTime } from '@/services/device/clock';

/** Returns the function that shows a date on the Today tab. */
export function useOpenDay(): (date: string) => void {
  const navigation = useNavigation();
  const { clock } = useServices();
  return useCallback(
    (date) => {
      // Today is "no date", so that the screen moves on at midnight.
      const params = { date: date === getLocalDateTime(clock).date ? undefined : date };
      navigation.navigate('Tabs', { screen: 'Today', params }, { pop: true });
    },
    [navigation, clock],
  );
}
