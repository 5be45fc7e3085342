import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';

import { Avatar } from '@/components/avatar';
import { LinkCard } from '@/components/link-card';
import { Logo } from '@/components/logo';
import { useAccount } from '@/hooks/use-journal';

export function AccountCards(): ReactElement {
  const navigation = useNavigation();
  const { displayName, email, tier } = useAccount();
  return (
    <>
      <LinkCard
        leading={<Avatar name={displayName} />}
        title={displayName}
        description={email}
        onPress={() => navigation.navigate('Profile')}
      />
      <LinkCard
        variant="filled"
        leading={<Logo />}
        title="Dayleaf Premium"
        description={tier === 'premium' ? 'Active. Thank you!' : 'Higher limits, no ads, export'}
        onPress={() => navigation.navigate('Paywall')}
      />
    </>
  );
}
