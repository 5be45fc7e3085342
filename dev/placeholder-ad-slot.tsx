import { IconTile } from '@/components/icon-tile';
import { MessageCard } from '@/components/message-card';
import type { AdSlot } from '@/services/device/ad-slot';
import type { ReactElement } from 'react';

function PlaceholderAdCard(): ReactElement {
  return (
    <MessageCard
      illustration={<IconTile icon="megaphone" accent="amber" size={60} />}
      title="An ad appears here"
      message="Ads keep week and month readings free. They never see your journal."
    />
  );
}

export const placeholderAdSlot: AdSlot = { AdCard: PlaceholderAdCard };
