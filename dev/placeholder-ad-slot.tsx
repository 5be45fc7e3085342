import { MessageCard, MessageIcon } from '@/components/message-card';
import type { AdSlot } from '@/services/device/ad-slot';
import type { ReactElement } from 'react';

function PlaceholderAdCard(): ReactElement {
  return (
    <MessageCard
      illustration={<MessageIcon icon="megaphone" accent="amber" />}
      title="An ad appears here"
      message="Ads keep week and month readings free. They never see your journal."
    />
  );
}

export const placeholderAdSlot: AdSlot = { AdCard: PlaceholderAdCard };
