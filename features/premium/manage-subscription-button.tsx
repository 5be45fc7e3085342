import type { ReactElement } from 'react';
import { Linking, Platform } from 'react-native';

import { Button } from '@/components/button';

const SUBSCRIPTIONS_URL =
  Platform.OS === 'ios'
    ? 'https://apps.apple.com/account/subscriptions'
    : 'https://play.google.com/store/account/subscriptions';

export function ManageSubscriptionButton({
  variant,
}: {
  variant: 'secondary' | 'text';
}): ReactElement {
  return (
    <Button
      label="Manage or cancel subscription"
      variant={variant}
      onPress={() => Linking.openURL(SUBSCRIPTIONS_URL)}
    />
  );
}
