import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';

import { Chip } from '@/components/chip';
import { Logo } from '@/components/logo';
import { MessageCard } from '@/components/message-card';
import type { AdSlot } from '@/services/device/ad-slot';

function PremiumAdCard(): ReactElement {
  const navigation = useNavigation();
  return (
    <MessageCard
      illustration={<Logo size={64} />}
      title="Dayleaf Premium"
      message="Readings without this card, higher daily limits, and an export of your journal."
    >
      <Chip label="See Premium" variant="tinted" onPress={() => navigation.navigate('Paywall')} />
    </MessageCard>
  );
}

export const premiumAdSlot: AdSlot = { AdCard: PremiumAdCard };
